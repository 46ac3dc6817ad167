import { View } from 'react-native';

/** A share from 0 to 1. It is decoration: the figure it shows is always written beside it. */
export function Bar({ share }) {
    return (
        <View aria-hidden className="h-2 overflow-hidden rounded-full bg-line">
            <View
                className="h-2 rounded-full bg-brand"
                style={{ width: `${share * 100}%` }}
            />
        </View>
    );
}
