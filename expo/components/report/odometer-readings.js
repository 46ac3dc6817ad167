import { findMileageDrop } from '@lotlamp/common/odometer.js';
import { View } from 'react-native';
import { formatCalendarDate } from '../../lib/format/dates.js';
import { formatNumber, formatThousands } from '../../lib/format/numbers.js';
import { Badge } from '../design-system/badge.js';
import { Divided } from '../design-system/divided.js';
import { ChartLegend, LineChart } from '../design-system/line-chart.js';
import { Text } from '../design-system/text.js';

const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;

function toPoint({ date, miles }) {
    return [1970 + Date.parse(date) / YEAR_MS, miles];
}

function MileageChart({ readings }) {
    const drop = findMileageDrop(readings);
    const series = [
        {
            name: 'Miles recorded, by year',
            tone: 'brand',
            points: readings.map(toPoint),
        },
        ...(drop
            ? [
                  {
                      name: 'Drop',
                      tone: 'flag',
                      points: [drop.from, drop.to].map(toPoint),
                  },
              ]
            : []),
    ];

    return (
        <>
            <LineChart
                label="Chart of the odometer readings listed below"
                series={series}
                formatX={String}
                formatY={formatThousands}
            />
            <ChartLegend series={series} />
        </>
    );
}

export function OdometerReadings({ readings }) {
    const dated = readings.filter(({ date }) => date);
    const isDrop = (reading) =>
        dated.filter(({ date }) => date < reading.date).at(-1)?.miles >
        reading.miles;

    return (
        <>
            {dated.length > 1 ? <MileageChart readings={dated} /> : null}
            <Divided>
                {readings.map((reading, index) => (
                    <View
                        key={index}
                        accessible
                        className="flex-row flex-wrap items-center gap-2 py-2"
                    >
                        <Text variant="small" className="grow">
                            {formatCalendarDate(reading.date)} ·{' '}
                            {reading.source}
                        </Text>
                        {isDrop(reading) ? (
                            <Badge tone="flag">Lower</Badge>
                        ) : null}
                        <Text variant="code">
                            {formatNumber(reading.miles)} mi
                        </Text>
                    </View>
                ))}
            </Divided>
        </>
    );
}
