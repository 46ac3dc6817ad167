import { Children } from 'react';
import { View } from 'react-native';

/** Stacks its children with a hairline between each two. */
export function Divided({ children }) {
    return (
        <View className="-my-2">
            {Children.toArray(children).map((child, index) => (
                <View
                    key={child.key}
                    className={index > 0 ? 'border-t border-line' : ''}
                >
                    {child}
                </View>
            ))}
        </View>
    );
}
