import { Pressable, View } from 'react-native';
import { Icon } from './icon.js';
import { Footnote, Text } from './text.js';

export function Row({
    icon,
    iconTone = 'brand',
    title,
    detail,
    onPress,
    endIcon = 'forward',
    isDisabled = false,
    ...props
}) {
    return (
        <Pressable
            role="button"
            disabled={isDisabled}
            onPress={() => onPress()}
            className="min-h-12 flex-row items-center gap-3 py-3 active:opacity-60"
            {...props}
        >
            {icon ? (
                <Icon name={icon} tone={isDisabled ? 'muted' : iconTone} />
            ) : null}
            <View className="flex-1">
                <Text variant="label" tone={isDisabled ? 'muted' : 'ink'}>
                    {title}
                </Text>
                {detail ? <Footnote>{detail}</Footnote> : null}
            </View>
            {isDisabled ? null : <Icon name={endIcon} tone="muted" size={18} />}
        </Pressable>
    );
}
