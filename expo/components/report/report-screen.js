import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { assessReport } from '../../lib/findings/assess-report.js';
import { formatDay } from '../../lib/format/dates.js';
import { AMOUNT_RULES } from '../../lib/pricing/read-amount.js';
import { useNoteLookup } from '../../queries/car.js';
import { useRecalls } from '../../queries/safety.js';
import { BelowTheFold } from '../design-system/below-the-fold.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Divided } from '../design-system/divided.js';
import { Grid } from '../design-system/grid.js';
import { LinkRow } from '../design-system/link-row.js';
import { Row } from '../design-system/row.js';
import { Footnote, Text } from '../design-system/text.js';
import { Screen } from '../root/screen.js';
import { CarAmountField } from '../vehicle/car-amount-field.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { DeleteCarButton } from '../vehicle/delete-car-button.js';
import { StatusBadge } from '../vehicle/status-badge.js';
import { UrgentRecallNotices } from '../vehicle/urgent-recall-notices.js';
import { INSPECTION_DISCLAIMER } from '../vehicle/wording.js';
import { MissingReportScreen } from './missing-report-screen.js';
import { OdometerReadings } from './odometer-readings.js';
import { OwnershipTimeline } from './ownership-timeline.js';
import { REPORT_SECTIONS } from './report-sections.js';
import { SectionCard } from './section-card.js';

const NMVTIS_DISCLAIMER_URL =
    'https://vehiclehistory.bja.ojp.gov/sites/vehiclehist/files/media/document/CAPDisclaimer_1_0.pdf';

function StatusChips({ sections }) {
    return (
        <Grid>
            {Object.entries(REPORT_SECTIONS).map(([name, { title, words }]) => (
                <View
                    key={name}
                    accessible
                    className="grow justify-between gap-1.5 rounded-2xl border border-line bg-card p-2.5"
                >
                    <Text variant="caption">{title}</Text>
                    <StatusBadge status={sections[name].status} words={words} />
                </View>
            ))}
        </Grid>
    );
}

function DisclaimerCard({ notice }) {
    return (
        <Card title="Limits of this report">
            <Text>{INSPECTION_DISCLAIMER}</Text>
            <Footnote>
                Federal title data holds what states, insurers and salvage yards
                send in. It can lag, has gaps before 2009, and has no repair or
                service history.
            </Footnote>
            {notice ? <Footnote>{notice}</Footnote> : null}
            <Divided>
                <LinkRow
                    title="Official NMVTIS disclaimer"
                    url={NMVTIS_DISCLAIMER_URL}
                />
            </Divided>
        </Card>
    );
}

export function ReportScreen({ car }) {
    const { navigate } = useNavigation();
    const { vin, report } = car;
    // A car with a report opens here, not on its Snapshot, so a do-not-drive recall has to show here too.
    const recalls = useRecalls(car);

    useNoteLookup(car);

    if (!report) {
        return <MissingReportScreen car={car} />;
    }

    const sections = assessReport(report, { dashMiles: car.entry.dashMiles });

    return (
        <Screen
            title="Report"
            footer={
                <Button onPress={() => navigate('SellerSummary', { vin })}>
                    Seller Summary
                </Button>
            }
        >
            <UrgentRecallNotices recalls={recalls} />
            <CarHeading car={car} />
            <Footnote>Records as of {formatDay(report.generatedAt)}</Footnote>
            <StatusChips sections={sections} />
            <SectionCard name="title" sections={sections} />
            <BelowTheFold>
                <SectionCard name="odometer" sections={sections}>
                    {report.odometerReadings?.length > 0 ? (
                        <OdometerReadings readings={report.odometerReadings} />
                    ) : null}
                    <CarAmountField
                        car={car}
                        name="dashMiles"
                        rule={AMOUNT_RULES.mileage}
                        label="What the dash shows"
                        unit="miles"
                        hint="Checked against the records. A higher figure doesn't prove the mileage."
                    />
                </SectionCard>
                <SectionCard name="accident" sections={sections} />
                <SectionCard name="ownership" sections={sections}>
                    {report.ownershipEvents?.length > 0 ? (
                        <OwnershipTimeline events={report.ownershipEvents} />
                    ) : null}
                </SectionCard>
                <Card>
                    <Divided>
                        <Row
                            icon="car"
                            title="Snapshot"
                            detail="Specs, recalls, value and your notes"
                            onPress={() => navigate('Snapshot', { vin })}
                        />
                        <Row
                            icon="walkAround"
                            title="Walk-around"
                            detail="Look for what no record holds"
                            onPress={() => navigate('WalkAround', { vin })}
                        />
                        <Row
                            icon="cost"
                            title="Cost to Own"
                            detail="Fuel, upkeep and resale, year by year"
                            onPress={() => navigate('CostToOwn', { vin })}
                        />
                    </Divided>
                </Card>
                <DeleteCarButton car={car} />
                <DisclaimerCard notice={report.notice} />
            </BelowTheFold>
        </Screen>
    );
}
