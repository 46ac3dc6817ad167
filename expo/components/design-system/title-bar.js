import { View } from 'react-native';
import { IconButton } from './icon-button.js';
import { Text } from './text.js';

export function TitleBar({ title, tone, button, aside }) {
    return (
        <View className="min-h-14 flex-row items-center gap-1 px-1">
            <IconButton tone={tone} {...button} />
            <Text
                role="heading"
                aria-level={1}
                variant="heading"
                tone={tone}
                className="flex-1"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
            >
                {title}
            </Text>
            {aside}
        </View>
    );
}
