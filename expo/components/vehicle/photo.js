import { Image, View } from 'react-native';
import { usePhotoUri } from '../../queries/photos.js';
import { Icon } from '../design-system/icon.js';
import { Footnote } from '../design-system/text.js';

const FRAME = 'h-52 w-full overflow-hidden rounded-xl bg-sunken';

export function Photo({ uri, label }) {
    return (
        <View className={FRAME}>
            <Image
                source={{ uri }}
                accessible
                aria-label={label}
                resizeMode="contain"
                className="flex-1"
            />
        </View>
    );
}

export function SavedPhoto({ photoName, label }) {
    const { data: uri, isPending } = usePhotoUri(photoName);

    if (uri) {
        return <Photo uri={uri} label={label} />;
    }

    return (
        <View className={`items-center justify-center gap-2 ${FRAME}`}>
            {isPending ? null : (
                <>
                    <Icon name="photoMissing" tone="muted" size={28} />
                    <Footnote>This photo is no longer on this phone.</Footnote>
                </>
            )}
        </View>
    );
}
