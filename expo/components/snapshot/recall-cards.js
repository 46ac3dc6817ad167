import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { checkRecallsAtNhtsa } from '../../lib/device/check-recalls-at-nhtsa.js';
import { assessRecalls } from '../../lib/findings/assess-recalls.js';
import { formatCalendarDate } from '../../lib/format/dates.js';
import { joinKnown } from '../../lib/format/text.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Disclosure } from '../design-system/disclosure.js';
import { Divided } from '../design-system/divided.js';
import { Fact } from '../design-system/fact.js';
import { Icon } from '../design-system/icon.js';
import { Footnote, Text } from '../design-system/text.js';
import { LookupState } from '../vehicle/lookup-state.js';
import { STATUS_STYLES } from '../vehicle/status-badge.js';

const RECALLS_SHOWN_AT_FIRST = 5;

export function RecallCountCard({ vin, recalls }) {
    const { status, summary } = assessRecalls(recalls);
    const { icon, tone } = STATUS_STYLES[status];

    return (
        <Card title="Recalls">
            <LookupState
                lookup={recalls}
                subject="recalls"
                failure="Couldn't check recalls"
                shape="line"
            >
                {() => (
                    <View className="flex-row items-center gap-2">
                        <Icon name={icon} tone={tone} size={22} />
                        <Text variant="heading" tone={tone} className="flex-1">
                            {summary}
                        </Text>
                    </View>
                )}
            </LookupState>
            <Pressable
                role="link"
                onPress={() => checkRecallsAtNhtsa(vin)}
                className="min-h-12 flex-row items-center gap-3 active:opacity-60"
            >
                <Footnote className="flex-1">
                    This covers the model year, not this car's repairs.{' '}
                    <Text variant="small" tone="brand" className="underline">
                        Copy the VIN and check at nhtsa.gov/recalls
                    </Text>
                </Footnote>
                <Icon name="external" tone="brand" size={18} />
            </Pressable>
        </Card>
    );
}

function RecallRow({ recall }) {
    const urgency = joinKnown(
        [
            recall.doNotDrive && 'Do not drive',
            recall.parkOutside && 'Park outside',
        ],
        ' · ',
    );

    return (
        <Disclosure
            icon={urgency && 'caution'}
            iconTone="flag"
            title={recall.component ?? 'Component not given'}
            detail={joinKnown(
                [
                    urgency,
                    recall.isForAddOnPart && 'Add-on part',
                    recall.campaignNumber,
                    formatCalendarDate(recall.reportDate),
                ],
                ' · ',
            )}
        >
            <Fact name="Summary" value={recall.summary} />
            <Fact name="Consequence" value={recall.consequence} />
            <Fact name="Remedy" value={recall.remedy} />
        </Disclosure>
    );
}

export function RecallListCard({ recalls }) {
    const [showsAll, setShowsAll] = useState(false);
    const shown = showsAll ? recalls : recalls.slice(0, RECALLS_SHOWN_AT_FIRST);

    return (
        <Card title="What was recalled">
            <Divided>
                {shown.map((recall) => (
                    <RecallRow key={recall.campaignNumber} recall={recall} />
                ))}
            </Divided>
            {shown.length < recalls.length ? (
                <Button variant="secondary" onPress={() => setShowsAll(true)}>
                    Show all {recalls.length}
                </Button>
            ) : null}
        </Card>
    );
}
