import { View } from 'react-native';
import { assessReport } from '../../lib/findings/assess-report.js';
import {
    findPriceWarning,
    formatDiffAmount,
    formatDiffPercent,
    PRICE_LABELS,
} from '../../lib/pricing/price-check.js';
import { Fact } from '../design-system/fact.js';
import { Icon } from '../design-system/icon.js';
import { Notice } from '../design-system/notice.js';
import { Text } from '../design-system/text.js';

// Below market is not coloured as good news.
const LABEL_STYLES = {
    below: { tone: 'caution', icon: 'caution' },
    fair: { tone: 'brand', icon: 'price' },
    above: { tone: 'flag', icon: 'flag' },
};

export function PriceResult({ check, report }) {
    const { tone, icon } = LABEL_STYLES[check.label];
    const warning = findPriceWarning(
        check,
        report ? assessReport(report).title.status : 'noData',
    );

    return (
        <View aria-live="polite" className="gap-3">
            <View className="flex-row items-center gap-2">
                <Icon name={icon} tone={tone} size={26} />
                <Text variant="title" tone={tone} className="flex-1">
                    {PRICE_LABELS[check.label]}
                </Text>
            </View>
            <View className="flex-row flex-wrap gap-x-8 gap-y-2">
                <Fact
                    name="Difference in dollars"
                    variant="figure"
                    value={formatDiffAmount(check)}
                />
                <Fact
                    name="In percent"
                    variant="figure"
                    value={formatDiffPercent(check)}
                />
            </View>
            {warning ? <Notice tone="caution" text={warning} /> : null}
        </View>
    );
}
