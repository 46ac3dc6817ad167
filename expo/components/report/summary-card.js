import { View } from 'react-native';
import { formatDay } from '../../lib/format/dates.js';
import { Card } from '../design-system/card.js';
import { Divided } from '../design-system/divided.js';
import { Icon } from '../design-system/icon.js';
import { Mark } from '../design-system/mark.js';
import { Footnote, Text } from '../design-system/text.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { STANDING_WORDS } from '../vehicle/standing-badge.js';
import { STATUS_STYLES } from '../vehicle/status-badge.js';

const CATEGORY_NAMES = {
    title: 'Title',
    odometer: 'Odometer',
    accident: 'Damage',
    recall: 'Recalls',
    ownership: 'Ownership',
};

/** The card that the seller sees. Its own page colour goes with it into the shared image. */
export function SummaryCard({ ref, car, findings }) {
    return (
        <View ref={ref} collapsable={false} className="-mx-2 bg-page p-2">
            <Card>
                <CarHeading car={car} />
                <Divided>
                    {findings.map(({ category, status, text }) => {
                        const { icon, tone } = STATUS_STYLES[status];

                        return (
                            <View key={text} accessible className="gap-1 py-3">
                                <View className="flex-row items-center gap-1.5">
                                    <Icon name={icon} tone={tone} size={18} />
                                    <Text
                                        variant="label"
                                        tone={tone}
                                        className="flex-1"
                                    >
                                        {CATEGORY_NAMES[category]} ·{' '}
                                        {STANDING_WORDS[status]}
                                    </Text>
                                </View>
                                <Text variant="headline">{text}</Text>
                            </View>
                        );
                    })}
                </Divided>
                <View className="flex-row items-center gap-3 border-t border-line pt-3">
                    <Mark size={40} />
                    <Footnote className="flex-1">
                        Lotlamp report of {formatDay(car.report.generatedAt)}.
                        These are selected findings, not the whole report.
                    </Footnote>
                </View>
            </Card>
        </View>
    );
}
