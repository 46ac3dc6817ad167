import { useColorScheme } from 'react-native';
import { MARK_COLORS, THEMES } from './tokens.js';

const LIGHT = { ...THEMES.light, ...MARK_COLORS };
const DARK = { ...THEMES.dark, ...MARK_COLORS };

/** Colours by role, for what cannot take a class name. */
export function useColors() {
    return useColorScheme() === 'dark' ? DARK : LIGHT;
}
