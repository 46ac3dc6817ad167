import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.3;

/** Columns give way to a stack when the system's text is large. */
export function useIsTextLarge() {
    return useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
}
