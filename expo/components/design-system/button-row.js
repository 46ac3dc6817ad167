import { Children } from 'react';
import { View } from 'react-native';

/** Buttons that share a line, and take one each when they no longer fit. */
export function ButtonRow({ children }) {
    return (
        <View className="flex-row flex-wrap gap-2">
            {Children.toArray(children).map((child) => (
                <View key={child.key} className="max-w-full grow">
                    {child}
                </View>
            ))}
        </View>
    );
}
