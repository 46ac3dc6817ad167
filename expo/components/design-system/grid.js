import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

const LARGE_TEXT_SCALE = 1.4;

/** Two columns, or one when the system's text is large. */
export function Grid({ children }) {
    const width =
        useWindowDimensions().fontScale >= LARGE_TEXT_SCALE
            ? 'w-full'
            : 'w-1/2';

    return (
        <View className="-m-1.5 flex-row flex-wrap">
            {Children.toArray(children).map((child) => (
                <View key={child.key} className={`p-1.5 ${width}`}>
                    {child}
                </View>
            ))}
        </View>
    );
}
