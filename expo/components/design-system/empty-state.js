import { View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';

export function EmptyState({ icon, title, text, children }) {
    return (
        <View className="gap-3 px-2 py-6">
            <View className="h-14 w-14 items-center justify-center self-center rounded-full bg-brand-soft">
                <Icon name={icon} tone="brand" size={26} />
            </View>
            {title ? (
                <Text
                    role="heading"
                    aria-level={2}
                    variant="headline"
                    className="text-center"
                >
                    {title}
                </Text>
            ) : null}
            <Text tone="muted" className="text-center">
                {text}
            </Text>
            {children ? <View className="mt-2 gap-2">{children}</View> : null}
        </View>
    );
}
