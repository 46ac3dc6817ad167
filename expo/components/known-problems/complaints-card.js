import { View } from 'react-native';
import { formatCalendarDate } from '../../lib/format/dates.js';
import { formatCount, formatNumber } from '../../lib/format/numbers.js';
import { useComplaints } from '../../queries/safety.js';
import { Bar } from '../design-system/bar.js';
import { Card } from '../design-system/card.js';
import { Disclosure } from '../design-system/disclosure.js';
import { Divided } from '../design-system/divided.js';
import { Fact } from '../design-system/fact.js';
import { Footnote, Text } from '../design-system/text.js';
import { LookupState } from '../vehicle/lookup-state.js';

const COMPONENTS_CHARTED = 8;
const HARMS = {
    crashes: 'Crashes',
    fires: 'Fires',
    injuries: 'Injuries',
    deaths: 'Deaths',
};

function ComponentChart({ components }) {
    return components.slice(0, COMPONENTS_CHARTED).map(({ name, count }) => (
        <View key={name} accessible className="gap-1">
            <View className="flex-row gap-2">
                <Text variant="small" className="flex-1">
                    {name}
                </Text>
                <Text variant="code">{formatNumber(count)}</Text>
            </View>
            <Bar share={count / components[0].count} />
        </View>
    ));
}

function Complaints({ summary }) {
    const { total, gap, components, recent } = summary;

    if (total === 0) {
        return (
            <Text>
                {gap
                    ? "Couldn't check complaints."
                    : "No complaints found under this model's names. Most faults are never reported to NHTSA."}
            </Text>
        );
    }

    return (
        <>
            <Text variant="headline">
                {gap ? 'At least ' : null}
                {formatCount(total, 'complaint')}
            </Text>
            <View className="flex-row flex-wrap justify-between gap-3">
                {Object.entries(HARMS).map(([harm, name]) => (
                    <Fact
                        key={harm}
                        name={name}
                        variant="plate"
                        unknown="Unknown"
                        value={
                            summary[harm] === null
                                ? null
                                : formatNumber(summary[harm])
                        }
                    />
                ))}
            </View>
            <Text role="heading" aria-level={3} variant="label">
                Most named components
            </Text>
            <ComponentChart components={components} />
            <Text
                role="heading"
                aria-level={3}
                variant="label"
                className="mt-2"
            >
                Most recent
            </Text>
            <Divided>
                {recent.map((complaint) => (
                    <Disclosure
                        key={complaint.id}
                        title={complaint.components}
                        detail={formatCalendarDate(complaint.filedOn)}
                    >
                        <Text>{complaint.summary}</Text>
                    </Disclosure>
                ))}
            </Divided>
        </>
    );
}

export function ComplaintsCard({ car }) {
    return (
        <Card title="Owners' complaints">
            <LookupState
                lookup={useComplaints(car)}
                subject="complaints"
                failure="Couldn't check complaints"
            >
                {(summary) => <Complaints summary={summary} />}
            </LookupState>
            <Footnote>
                Counts grow with sales, so a popular model has more. They are
                owners' own accounts, as sent to NHTSA.
            </Footnote>
        </Card>
    );
}
