import { View } from 'react-native';
import {
    formatDollars,
    formatDollarsAndCents,
    formatNumber,
} from '../../lib/format/numbers.js';
import { describeCostEstimate } from '../../lib/pricing/cost-to-own.js';
import {
    checkPrice,
    findPriceWarning,
    formatDiffPercent,
    PRICE_LABELS,
} from '../../lib/pricing/price-check.js';
import { useStanding } from '../../queries/standing.js';
import { useMarketValue } from '../../queries/valuations.js';
import { Fact } from '../design-system/fact.js';
import { Icon } from '../design-system/icon.js';
import { Footnote, Text } from '../design-system/text.js';
import { STANDING_TONES, STANDING_WORDS } from '../vehicle/standing-badge.js';
import { STATUS_STYLES } from '../vehicle/status-badge.js';

function Cell({ status, children }) {
    const { icon } = { ...STATUS_STYLES[status] };

    return (
        <>
            {status ? (
                <View className="flex-row flex-wrap items-center gap-x-1">
                    <Icon name={icon} tone={STANDING_TONES[status]} size={14} />
                    <Text
                        variant="caption"
                        tone={STANDING_TONES[status]}
                        className="shrink"
                    >
                        {STANDING_WORDS[status]}
                    </Text>
                </View>
            ) : null}
            {children}
        </>
    );
}

export function StandingCell({ car, topic }) {
    const { status, summary, flags } = useStanding(car)[topic];

    return (
        <Cell status={status}>
            <Text variant="small">{summary}</Text>
            {flags?.length > 1 ? (
                <Footnote>And {flags.length - 1} more.</Footnote>
            ) : null}
        </Cell>
    );
}

export function PriceCell({ car }) {
    const { askingPrice } = car.entry;
    const valuation = useMarketValue(car.vin, car.priceChecks[0]?.mileage);
    const marketMean = valuation.value?.marketValue?.mean;
    const check =
        askingPrice && marketMean
            ? checkPrice({ askingPrice, marketMean })
            : null;
    const titleStatus = useStanding(car).title.status;

    return (
        <Cell status={check ? null : 'noData'}>
            {check ? (
                <Text variant="label">
                    {PRICE_LABELS[check.label]} ({formatDiffPercent(check)})
                </Text>
            ) : null}
            <Fact
                name="Asking"
                variant="code"
                unknown="Not entered"
                value={askingPrice && formatDollars(askingPrice)}
            />
            <Fact
                name="Value"
                variant="code"
                unknown={valuation.isLoading ? 'Loading…' : 'Unknown'}
                value={marketMean && formatDollars(marketMean)}
            />
            {check && findPriceWarning(check, titleStatus) ? (
                <Text variant="small" tone="caution">
                    {titleStatus === 'flag'
                        ? 'Value ignores its flagged title.'
                        : 'Low, and the title is not checked.'}
                </Text>
            ) : null}
        </Cell>
    );
}

export function CostCell({ car: { costEstimate } }) {
    return costEstimate ? (
        <Cell>
            <Text variant="label">
                {formatDollarsAndCents(costEstimate.estimate.costPerMile)} a
                mile
            </Text>
            <Text variant="small">{describeCostEstimate(costEstimate)}</Text>
        </Cell>
    ) : (
        <Cell status="noData">
            <Text variant="small">No estimate saved.</Text>
        </Cell>
    );
}

export function MileageCell({ car }) {
    const entered = car.entry.dashMiles ?? car.priceChecks[0]?.mileage;
    const recorded = car.report?.odometerReadings?.at(-1)?.miles;

    return (
        <Cell status={entered || recorded ? null : 'noData'}>
            {entered ? (
                <Fact
                    name="You entered"
                    variant="code"
                    value={formatNumber(entered)}
                />
            ) : null}
            {recorded ? (
                <Fact
                    name="Last record"
                    variant="code"
                    value={formatNumber(recorded)}
                />
            ) : null}
        </Cell>
    );
}
