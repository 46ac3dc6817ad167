import { View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { SOFT_BACKGROUNDS, TONE_ICONS } from './tones.js';

export function Notice({
    tone = 'muted',
    icon = TONE_ICONS[tone],
    title,
    text,
    children,
}) {
    return (
        <View
            aria-live="polite"
            className={`gap-3 rounded-xl p-3 ${SOFT_BACKGROUNDS[tone]}`}
        >
            <View className="flex-row gap-2.5">
                <Icon name={icon} tone={tone} />
                <View className="flex-1 gap-0.5">
                    {title ? (
                        <Text
                            variant="label"
                            tone={tone === 'muted' ? 'ink' : tone}
                        >
                            {title}
                        </Text>
                    ) : null}
                    {text ? <Text variant="small">{text}</Text> : null}
                </View>
            </View>
            {children}
        </View>
    );
}
