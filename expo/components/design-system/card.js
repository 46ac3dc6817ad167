import { View } from 'react-native';
import { Text } from './text.js';

export function Card({ title, aside, children, className = '' }) {
    return (
        <View
            role={title ? 'region' : undefined}
            aria-label={title}
            className={`gap-3 rounded-card border border-line bg-card p-4 ${className}`}
        >
            {title ? (
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <Text
                        role="heading"
                        aria-level={2}
                        variant="heading"
                        className="shrink"
                    >
                        {title}
                    </Text>
                    {aside}
                </View>
            ) : null}
            {children}
        </View>
    );
}
