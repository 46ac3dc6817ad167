import { Pressable, View } from 'react-native';
import { Icon } from './icon.js';
import { Footnote, Text } from './text.js';

export function Checkbox({
    label,
    detail,
    isChecked,
    onChange,
    isDisabled = false,
}) {
    return (
        <Pressable
            role="checkbox"
            aria-checked={isChecked}
            disabled={isDisabled}
            onPress={() => onChange(!isChecked)}
            className={`min-h-12 flex-row items-center gap-3 py-3 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
        >
            <View
                className={`h-6 w-6 items-center justify-center rounded-md border-2 ${isChecked ? 'border-brand bg-brand' : 'border-outline bg-card'}`}
            >
                {isChecked ? (
                    <Icon name="check" tone="inverse" size={16} />
                ) : null}
            </View>
            <View className="flex-1">
                <Text>{label}</Text>
                {detail ? <Footnote>{detail}</Footnote> : null}
            </View>
        </Pressable>
    );
}
