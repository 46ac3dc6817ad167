import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import { formatDay } from '../../lib/format/dates.js';
import { formatDollars, formatNumber } from '../../lib/format/numbers.js';
import { Notice } from '../design-system/notice.js';
import { Footnote, Text } from '../design-system/text.js';

/** The market's low to high as a bar, with its mean and, if there is one, the asking price. */
export function ValueRange({ marketValue: { low, mean, high }, askingPrice }) {
    const margin = askingPrice ? (high - low) / 3 : 0;
    const percentAt = scaleLinear(
        [low - margin, high + margin],
        [0, 100],
    ).clamp(true);

    return (
        <View className="gap-1">
            <View aria-hidden className="h-6 justify-center">
                <View className="h-2 rounded-full bg-line" />
                <View
                    className="absolute h-2 rounded-full bg-brand"
                    style={{
                        left: `${percentAt(low)}%`,
                        right: `${100 - percentAt(high)}%`,
                    }}
                />
                <View
                    className="absolute -ml-1 h-5 w-2 rounded-full border-2 border-card bg-ink"
                    style={{ left: `${percentAt(mean)}%` }}
                />
                {askingPrice ? (
                    <View
                        className="absolute -ml-2.5 h-5 w-5 rounded-full border-4 border-ink bg-card"
                        style={{ left: `${percentAt(askingPrice)}%` }}
                    />
                ) : null}
            </View>
            <View
                className={`flex-row flex-wrap justify-between gap-x-3 ${askingPrice ? 'px-4' : ''}`}
            >
                <Text variant="code" tone="muted">
                    Low {formatDollars(low)}
                </Text>
                <Text variant="code" tone="muted">
                    High {formatDollars(high)}
                </Text>
            </View>
        </View>
    );
}

export function ValueSource({ marketValue: { mileageUsed }, fetchedAt }) {
    const mileage =
        mileageUsed === null
            ? 'an unstated mileage'
            : `${formatNumber(mileageUsed)} miles`;

    return (
        <Footnote>
            Estimated from listings of this model on {formatDay(fetchedAt)}, at{' '}
            {mileage}.
        </Footnote>
    );
}

export function NoMarketValue() {
    return (
        <Notice
            icon="unknown"
            title="No value for this car"
            text="The provider has too few listings of it to make an estimate."
        />
    );
}
