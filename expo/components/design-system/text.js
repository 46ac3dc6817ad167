import { Text as NativeText } from 'react-native';

const VARIANTS = {
    title: 'font-display text-[28px] leading-[34px]',
    headline: 'font-display text-[21px] leading-[28px]',
    heading: 'font-display text-[18px] leading-[24px]',
    label: 'font-strong text-[16px] leading-[22px]',
    body: 'font-regular text-[16px] leading-[23px]',
    small: 'font-regular text-[14px] leading-[20px]',
    caption: 'font-strong text-[13px] leading-[18px]',
    figure: 'font-mono-strong text-[28px] leading-[36px]',
    plate: 'font-mono-strong text-[18px] leading-[26px]',
    code: 'font-mono text-[14px] leading-[20px]',
};

// Type that is large already grows less with the system's text size, as the platforms' own does.
const MAX_SCALES = {
    title: 1.4,
    figure: 1.4,
    plate: 1.15,
    headline: 1.6,
    heading: 1.7,
};

const TONES = {
    ink: 'text-ink',
    muted: 'text-muted',
    inverse: 'text-inverse',
    brand: 'text-brand',
    flag: 'text-flag',
    caution: 'text-caution',
    pass: 'text-pass',
    lamp: 'text-lamp',
    night: 'text-night',
    'night-ink': 'text-night-ink',
    'night-muted': 'text-night-muted',
};

export function Text({
    variant = 'body',
    tone = 'ink',
    className = '',
    ...props
}) {
    return (
        <NativeText
            className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
            maxFontSizeMultiplier={MAX_SCALES[variant] ?? 2}
            {...props}
        />
    );
}

/** The quiet print that gives a limit, a date or a source. */
export function Footnote(props) {
    return <Text variant="small" tone="muted" {...props} />;
}
