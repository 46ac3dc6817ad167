import { choosePhoto } from '../../lib/device/choose-photo.js';
import { ButtonRow } from '../design-system/button-row.js';
import { Button } from '../design-system/button.js';

/** `photo` is from `usePreparedPhoto`. `onPhoto` gets the image in base64. */
export function PhotoButtons({ photo, isPrimary = false, onPhoto }) {
    const choose = (source) =>
        photo.run(
            () => choosePhoto(source),
            (image) => image && onPhoto(image),
        );

    return (
        <ButtonRow>
            <Button
                variant="secondary"
                icon="photo"
                isBusy={photo.isPending}
                onPress={() => choose('library')}
            >
                Pick photo
            </Button>
            <Button
                variant={isPrimary ? 'primary' : 'secondary'}
                icon="camera"
                isBusy={photo.isPending}
                onPress={() => choose('camera')}
            >
                Take photo
            </Button>
        </ButtonRow>
    );
}
