import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Footnote, Text } from './text.js';

const CHARACTERS_AS_TYPED = {
    autoCapitalize: 'characters',
    autoCorrect: false,
    spellCheck: false,
    autoComplete: 'off',
};

const VARIANTS = {
    text: { typeface: 'font-regular text-[16px]' },
    number: {
        typeface: 'font-mono text-[17px]',
        inputMode: 'decimal',
        returnKeyType: 'done',
    },
    code: {
        typeface: 'font-mono-strong text-[22px] web:uppercase',
        maxFontSizeMultiplier: 1.1,
        ...CHARACTERS_AS_TYPED,
    },
};

export function Field({
    label,
    aside,
    prefix,
    unit,
    accessory,
    hint,
    problem,
    variant = 'text',
    className = '',
    onBlur,
    ...props
}) {
    const [isFocused, setIsFocused] = useState(false);

    const { typeface, ...keyboard } = VARIANTS[variant];
    const restingBorder = isFocused
        ? 'border-brand bg-brand-soft'
        : 'border-outline bg-card';

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <View className={`gap-1.5 ${className}`}>
            <View className="flex-row items-end justify-between gap-2">
                <Text variant="caption" tone="muted" className="shrink">
                    {label}
                </Text>
                {aside}
            </View>
            <View
                className={`flex-row items-center gap-1.5 rounded-xl border pl-3 ${accessory ? '' : 'pr-3'} ${problem ? 'border-flag bg-card' : restingBorder}`}
            >
                {prefix ? <Text tone="muted">{prefix}</Text> : null}
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(problem)}
                    accessibilityHint={problem ?? hint}
                    className={`min-w-0 flex-1 py-3 text-ink placeholder:text-muted web:outline-none ${props.multiline ? 'min-h-20' : 'min-h-12'} ${typeface}`}
                    maxFontSizeMultiplier={2}
                    textAlignVertical={props.multiline ? 'top' : 'center'}

                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    {...keyboard}
                    {...props}
                />
                {unit ? <Footnote>{unit}</Footnote> : null}
                {accessory}
            </View>
            {problem ? (
                <Text aria-live="polite" variant="small" tone="flag">
                    {problem}
                </Text>
            ) : null}
            {hint && !problem ? <Footnote>{hint}</Footnote> : null}
        </View>
    );
}
