import { Children } from 'react';
import { View } from 'react-native';
import { useIsTextLarge } from './use-is-text-large.js';

/** Two columns, or one when the system's text is large. */
export function Grid({ children }) {
    const width = useIsTextLarge() ? 'w-full' : 'w-1/2';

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
