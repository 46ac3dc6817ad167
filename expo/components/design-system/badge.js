import { View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { SOFT_BACKGROUNDS, TONE_ICONS } from './tones.js';

export function Badge({ tone = 'muted', icon = TONE_ICONS[tone], children }) {
    return (
        <View
            className={`max-w-full flex-row items-center gap-1.5 self-start rounded-2xl px-2.5 py-1 ${SOFT_BACKGROUNDS[tone]}`}
        >
            <Icon name={icon} tone={tone} size={14} />
            <Text variant="caption" tone={tone} className="shrink">
                {children}
            </Text>
        </View>
    );
}
