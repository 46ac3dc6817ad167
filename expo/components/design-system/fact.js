import { View } from 'react-native';
import { Text } from './text.js';

/** A value under its name. An unknown value says so. */
export function Fact({
    name,
    value,
    unknown = 'Not reported',
    variant = 'body',
    tone = 'ink',
    className = '',
}) {
    return (
        <View accessible className={`max-w-full gap-0.5 ${className}`}>
            <Text variant="caption" tone="muted">
                {name}
            </Text>
            <Text variant={variant} tone={value ? tone : 'muted'}>
                {value ?? unknown}
            </Text>
        </View>
    );
}
