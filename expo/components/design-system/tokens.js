export const THEMES = {
    light: {
        page: '#F4F6F7',
        card: '#FFFFFF',
        sunken: '#E8EDEF',
        line: '#D3DCE0',
        outline: '#74868F',
        ink: '#0F1B21',
        muted: '#42535C',
        inverse: '#FFFFFF',
        brand: '#07566F',
        'brand-soft': '#E0F0F5',
        flag: '#A81E14',
        'flag-soft': '#FCEBE9',
        caution: '#7A4A00',
        'caution-soft': '#FDF2DA',
        pass: '#14603A',
        'pass-soft': '#E3F3EA',
    },
    dark: {
        page: '#0A1216',
        card: '#142027',
        sunken: '#1F2F38',
        line: '#2A3C46',
        outline: '#6D828D',
        ink: '#F1F5F6',
        muted: '#A9BAC2',
        inverse: '#0A1216',
        brand: '#6CCBE8',
        'brand-soft': '#11323E',
        flag: '#FF9A8F',
        'flag-soft': '#3A1C1A',
        caution: '#F5C15C',
        'caution-soft': '#332810',
        pass: '#74D6A0',
        'pass-soft': '#123023',
    },
};

/** The same in both themes: the mark's colours, and the shade behind a sheet or around the scanner's frame. */
export const MARK_COLORS = {
    shade: '#03080A',
    lamp: '#FFC53D',
    night: '#0A2A36',
    'night-ink': '#FFFFFF',
    'night-muted': '#B9CDD5',
};

export const FONTS = {
    regular: 'HankenGrotesk_400Regular',
    strong: 'HankenGrotesk_600SemiBold',
    display: 'HankenGrotesk_700Bold',
    mono: 'JetBrainsMono_500Medium',
    'mono-strong': 'JetBrainsMono_700Bold',
};

export const CARD_RADIUS = 18;
export const COLUMN_WIDTH = 480;
