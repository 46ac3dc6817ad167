import Svg, { Path, Rect } from 'react-native-svg';
import { MARK_SHAPES } from './mark-shapes.js';
import { MARK_COLORS } from './tokens.js';

export function Mark({ size }) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
            <Rect width={100} height={100} rx={22} fill={MARK_COLORS.night} />
            {MARK_SHAPES.map(({ d, opacity }) => (
                <Path key={d} d={d} opacity={opacity} fill={MARK_COLORS.lamp} />
            ))}
        </Svg>
    );
}
