import { View } from 'react-native';
import { formatDollars } from '../../lib/format/numbers.js';
import { Card } from '../design-system/card.js';
import { Text } from '../design-system/text.js';
import { LookupState } from '../vehicle/lookup-state.js';
import {
    NoMarketValue,
    ValueRange,
    ValueSource,
} from '../vehicle/value-range.js';

export function MarketValueCard({ valuation }) {
    return (
        <Card title="Market value">
            <LookupState
                lookup={valuation}
                subject="market value"
                failure="Couldn't get a market value"
                shape="figure"
            >
                {(reply) =>
                    reply.marketValue ? (
                        <View className="gap-1">
                            <Text variant="figure">
                                {formatDollars(reply.marketValue.mean)}
                            </Text>
                            <ValueRange marketValue={reply.marketValue} />
                            <ValueSource {...reply} />
                        </View>
                    ) : (
                        <NoMarketValue />
                    )
                }
            </LookupState>
        </Card>
    );
}
