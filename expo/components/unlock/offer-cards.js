import { Platform, View } from 'react-native';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Card } from '../design-system/card.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Icon } from '../design-system/icon.js';
import { Notice } from '../design-system/notice.js';
import { Skeleton } from '../design-system/skeleton.js';
import { Footnote, Text } from '../design-system/text.js';
import { RetryButton } from '../vehicle/lookup-state.js';

const CONTENTS = [
    [
        'report',
        'Title',
        'Salvage, flood and other brands, total loss, theft and liens',
    ],
    ['odometer', 'Odometer', 'Recorded readings, checked for a rollback'],
    ['damage', 'Accidents and damage', 'Reported crashes and salvage auctions'],
    ['recent', 'Ownership timeline', 'When and where each title was issued'],
];

export function ContentsCard() {
    return (
        <Card title="What the report holds">
            {CONTENTS.map(([icon, name, detail]) => (
                <View key={name} className="flex-row gap-3">
                    <Icon name={icon} tone="brand" />
                    <View className="flex-1">
                        <Text variant="label">{name}</Text>
                        <Footnote>{detail}</Footnote>
                    </View>
                </View>
            ))}
        </Card>
    );
}

export function LimitsCard() {
    return (
        <Card title="What it cannot know">
            <Text>
                Crashes that were never reported, repairs and servicing, or the
                car's condition today. Some sections may have no data.
            </Text>
            {Platform.OS === 'android' ? (
                <Footnote>
                    Reports survive a reinstall on this phone. On a new or reset
                    phone they come back only through Android's backup.
                </Footnote>
            ) : null}
        </Card>
    );
}

export function PriceCard({ price }) {
    return (
        <Card>
            <View className="gap-1">
                {price.data ? <Text variant="figure">{price.data}</Text> : null}
                {price.isLoading ? (
                    <Skeleton label="Loading the price" shape="line" />
                ) : null}
                <Text tone="muted">One-time purchase. No subscription.</Text>
            </View>
            {useIsOnline() ? (
                <ErrorNotice
                    title="Couldn't get the price"
                    error={price.data ? null : price.error}
                >
                    <RetryButton onPress={price.refetch} />
                </ErrorNotice>
            ) : (
                <Notice icon="offline" text="Connect to buy this report." />
            )}
        </Card>
    );
}
