import { Pressable, View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { SOFT_BACKGROUNDS } from './tones.js';

const CHOSEN_BORDERS = {
    brand: 'border-brand',
    pass: 'border-pass',
    flag: 'border-flag',
    muted: 'border-muted',
};

/** One of a few `options`, each `{ value, label, tone?, icon? }`. */
export function Choice({ label, options, value, onChange }) {
    return (
        <View
            role="radiogroup"
            aria-label={label}
            className="flex-row flex-wrap gap-2"
        >
            {options.map(({ tone = 'brand', icon = 'check', ...option }) => {
                const isChosen = option.value === value;
                const surface = isChosen
                    ? `${CHOSEN_BORDERS[tone]} ${SOFT_BACKGROUNDS[tone]}`
                    : 'border-outline bg-card';

                return (
                    <Pressable
                        key={option.value}
                        role="radio"
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        className={`min-h-12 min-w-20 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-3xl border px-3 py-2 active:opacity-70 ${surface}`}
                    >
                        {isChosen ? (
                            <Icon name={icon} tone={tone} size={16} />
                        ) : null}
                        <Text
                            variant="label"
                            tone={isChosen ? tone : 'ink'}
                            className="shrink"
                        >
                            {option.label}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}
