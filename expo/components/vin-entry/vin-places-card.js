import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { Card } from '../design-system/card.js';
import { Footnote } from '../design-system/text.js';
import { FONTS } from '../design-system/tokens.js';
import { useColors } from '../design-system/use-colors.js';

const BODY =
    'M10 84V68q0-9 14-12l62-9 36-28q6-4 16-4h62q11 0 19 6l31 24 30 4q10 2 10 12v23q0 6-6 6H16q-6 0-6-6z';
const WINDOWS = 'M102 48l26-22q4-3 10-3h30v25zM178 23h22q8 0 14 5l22 20h-58z';
const DOORS = 'M98 52v38M173 50v40';
const PLACES = [
    {
        x: 90,
        y: 38,
        text: "On the dash, at the foot of the windshield on the driver's side.",
    },
    {
        x: 173,
        y: 69,
        text: "On the label in the driver's door jamb, with a barcode.",
    },
];

export function VinPlacesCard() {
    const colors = useColors();

    return (
        <Card title="Where to find it">
            <Svg aria-hidden width="100%" height={112} viewBox="0 0 300 112">
                <G
                    stroke={colors.outline}
                    strokeWidth={1.5}
                    strokeLinejoin="round"
                    fill={colors.card}
                >
                    <Path d={BODY} fill={colors.sunken} />
                    <Path d={WINDOWS} />
                    <Path d={DOORS} />
                    {[62, 238].map((x) => (
                        <G key={x}>
                            <Circle cx={x} cy={89} r={19} />
                            <Circle cx={x} cy={89} r={8} fill={colors.sunken} />
                        </G>
                    ))}
                </G>
                {PLACES.map(({ x, y }, index) => (
                    <G key={x}>
                        <Circle cx={x} cy={y} r={12} fill={colors.brand} />
                        <SvgText
                            x={x}
                            y={y + 5}
                            textAnchor="middle"
                            fontSize={14}
                            fontFamily={FONTS.display}
                            fill={colors.inverse}
                        >
                            {index + 1}
                        </SvgText>
                    </G>
                ))}
            </Svg>
            {PLACES.map(({ text }, index) => (
                <Footnote key={text}>
                    {index + 1}. {text}
                </Footnote>
            ))}
        </Card>
    );
}
