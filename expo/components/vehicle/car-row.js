import { Pressable, View } from 'react-native';
import { assessReport, listFlags } from '../../lib/findings/assess-report.js';
import { formatVinEnding } from '../../lib/format/car-name.js';
import { formatDay } from '../../lib/format/dates.js';
import { formatCount, formatDollars } from '../../lib/format/numbers.js';
import { joinKnown } from '../../lib/format/text.js';
import { nameCar } from '../../lib/garage/search-cars.js';
import { usePrefetchCar } from '../../queries/car.js';
import { Badge } from '../design-system/badge.js';
import { Icon } from '../design-system/icon.js';
import { Footnote, Text } from '../design-system/text.js';

const PAYMENT_BADGES = {
    awaitingApproval: 'Awaiting approval',
    pending: 'Check payment',
    failed: 'Check payment',
    verified: 'Paid, not downloaded',
};

/** A car with a report opens on it, and any other on its Snapshot. */
export function openCar(navigation, { vin, report }) {
    navigation.navigate(report ? 'Report' : 'Snapshot', { vin });
}

function ReportBadges({ car: { report, dashMiles, unlockStatus } }) {
    if (!report) {
        return unlockStatus ? (
            <Badge tone="caution">{PAYMENT_BADGES[unlockStatus]}</Badge>
        ) : (
            <Badge icon="unknown">History not checked</Badge>
        );
    }

    const flags = listFlags(assessReport(report, { dashMiles }));

    return (
        <>
            <Badge tone="brand" icon="report">
                Report
            </Badge>
            {flags.length > 0 ? (
                <Badge tone="flag">{formatCount(flags.length, 'flag')}</Badge>
            ) : null}
        </>
    );
}

/** One car of the Garage's list. */
export function CarRow({ car, onPress, ...props }) {
    usePrefetchCar(car.vin);

    return (
        <Pressable
            role="button"
            onPress={onPress}
            className="flex-row items-center gap-2 rounded-card border border-line bg-card p-4 active:bg-sunken"
            {...props}
        >
            <View className="flex-1 gap-1">
                <Text variant="heading">{nameCar(car)}</Text>
                <Text variant="code" tone="muted">
                    {joinKnown(
                        [
                            formatVinEnding(car.vin),
                            car.askingPrice && formatDollars(car.askingPrice),
                        ],
                        ' · ',
                    )}
                </Text>
                <View className="mt-1 flex-row flex-wrap items-center gap-2">
                    <ReportBadges car={car} />
                    <Footnote>{formatDay(car.savedAt)}</Footnote>
                </View>
            </View>
            <Icon name="forward" tone="muted" size={18} />
        </Pressable>
    );
}
