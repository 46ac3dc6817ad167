const path = require('node:path');
const {
    CARD_RADIUS,
    COLUMN_WIDTH,
    FONTS,
    MARK_COLORS,
    THEMES,
} = require('./components/design-system/tokens.js');

function mapEntries(object, mapEntry) {
    return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function rootVariables(theme) {
    return {
        ':root': mapEntries(theme, ([role, color]) => [
            `--color-${role}`,
            color,
        ]),
    };
}

module.exports = {
    // The theme follows the system through the variables below. With 'media', NativeWind throws in a dev browser.
    darkMode: 'class',
    content: [path.join(__dirname, '{app,components}/**/*.js')],
    presets: [require('nativewind/preset')],
    theme: {
        colors: {
            transparent: 'transparent',
            // Tailwind's base styles colour an empty field with this.
            gray: { 400: 'var(--color-muted)' },
            ...MARK_COLORS,
            ...mapEntries(THEMES.light, ([role]) => [
                role,
                `var(--color-${role})`,
            ]),
        },
        extend: {
            // Under `extend`, or NativeWind's own `mono` would win on a phone.
            fontFamily: FONTS,
            borderRadius: { card: `${CARD_RADIUS}px` },
            maxWidth: { column: `${COLUMN_WIDTH}px` },
        },
    },
    plugins: [
        ({ addBase }) =>
            addBase({
                ...rootVariables(THEMES.light),
                '@media (prefers-color-scheme: dark)': rootVariables(
                    THEMES.dark,
                ),
            }),
    ],
};
