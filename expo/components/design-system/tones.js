export const SOFT_BACKGROUNDS = {
    muted: 'bg-sunken',
    brand: 'bg-brand-soft',
    flag: 'bg-flag-soft',
    caution: 'bg-caution-soft',
    pass: 'bg-pass-soft',
};

export const TONE_ICONS = {
    muted: 'info',
    brand: 'info',
    flag: 'flag',
    caution: 'caution',
    pass: 'pass',
};
