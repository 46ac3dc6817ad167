import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { useColors } from './use-colors.js';

const VARIANTS = {
    primary: { surface: 'bg-brand', tone: 'inverse' },
    secondary: { surface: 'border border-outline bg-card', tone: 'ink' },
    ghost: { surface: '', tone: 'brand' },
    danger: { surface: 'bg-flag', tone: 'inverse' },
    dangerGhost: { surface: '', tone: 'flag' },
    lamp: { surface: 'bg-lamp', tone: 'night' },
    night: { surface: 'border border-night-muted', tone: 'night-ink' },
};

export function Button({
    children,
    onPress,
    icon,
    variant = 'primary',
    isDisabled = false,
    isBusy = false,
    className = '',
    ...props
}) {
    const { surface, tone } = VARIANTS[variant];
    const colors = useColors();

    return (
        <Pressable
            role="button"
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-full px-4 py-3 active:opacity-70 ${surface} ${isDisabled ? 'opacity-40' : ''} ${className}`}
            {...props}
        >
            {isBusy ? (
                <ActivityIndicator aria-hidden color={colors[tone]} />
            ) : null}
            {icon && !isBusy ? <Icon name={icon} tone={tone} /> : null}
            <Text variant="label" tone={tone} className="shrink text-center">
                {children}
            </Text>
        </Pressable>
    );
}
