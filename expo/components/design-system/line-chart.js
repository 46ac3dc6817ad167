import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { Footnote } from './text.js';
import { FONTS } from './tokens.js';
import { useColors } from './use-colors.js';

export const CHART_HEIGHT = 190;
const MARGIN = { top: 10, right: 18, bottom: 26, left: 52 };
const DASHES = '6 5';

function createScales(series, width) {
    const points = series.flatMap((one) => one.points);
    const xs = points.map(([x]) => x);

    return {
        x: scaleLinear(
            [Math.floor(Math.min(...xs)), Math.ceil(Math.max(...xs))],
            [MARGIN.left, width - MARGIN.right],
        ),
        y: scaleLinear(
            [0, Math.max(...points.map(([, y]) => y))],
            [CHART_HEIGHT - MARGIN.bottom, MARGIN.top],
        ).nice(4),
    };
}

function Plot({ series, width, formatX, formatY }) {
    const colors = useColors();
    const { x, y } = createScales(series, width);
    const drawLine = line(
        (point) => x(point[0]),
        (point) => y(point[1]),
    );
    const tickType = {
        fill: colors.muted,
        fontFamily: FONTS.mono,
        fontSize: 13,
    };

    return (
        <Svg width={width} height={CHART_HEIGHT}>
            {y.ticks(4).map((tick) => (
                <G key={tick}>
                    <Line
                        x1={MARGIN.left}
                        x2={width - MARGIN.right}
                        y1={y(tick)}
                        y2={y(tick)}
                        stroke={colors.line}
                    />
                    <SvgText
                        x={MARGIN.left - 8}
                        y={y(tick) + 4}
                        textAnchor="end"
                        {...tickType}
                    >
                        {formatY(tick)}
                    </SvgText>
                </G>
            ))}
            {x
                .ticks(4)
                .filter(Number.isInteger)
                .map((tick) => (
                    <SvgText
                        key={tick}
                        x={x(tick)}
                        y={CHART_HEIGHT - 5}
                        textAnchor="middle"
                        {...tickType}
                    >
                        {formatX(tick)}
                    </SvgText>
                ))}
            {series.map(({ name, tone, points, isDashed }) => (
                <G key={name}>
                    <Path
                        d={drawLine(points)}
                        fill="none"
                        stroke={colors[tone]}
                        strokeWidth={2.5}
                        strokeLinejoin="round"
                        strokeDasharray={isDashed ? DASHES : undefined}
                    />
                    {points.map((point, index) => (
                        <Circle
                            key={index}
                            cx={x(point[0])}
                            cy={y(point[1])}
                            r={3.5}
                            fill={colors[tone]}
                        />
                    ))}
                </G>
            ))}
        </Svg>
    );
}

export function ChartLegend({ series }) {
    const colors = useColors();

    return (
        <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
            {series.map(({ name, tone, isDashed }) => (
                <View
                    key={name}
                    className="max-w-full flex-row items-center gap-1.5"
                >
                    <Svg width={18} height={4}>
                        <Line
                            x1={0}
                            x2={18}
                            y1={2}
                            y2={2}
                            stroke={colors[tone]}
                            strokeWidth={3}
                            strokeDasharray={isDashed ? DASHES : undefined}
                        />
                    </Svg>
                    <Footnote className="shrink">{name}</Footnote>
                </View>
            ))}
        </View>
    );
}

/** Each of `series` is `{ name, tone, points: [[x, y]], isDashed? }`. */
export function LineChart({ label, ...plot }) {
    const [width, setWidth] = useState(0);

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={{ height: CHART_HEIGHT }}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
            {width > 0 ? <Plot width={width} {...plot} /> : null}
        </View>
    );
}
