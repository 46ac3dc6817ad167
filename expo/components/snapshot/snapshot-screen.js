import { hasValidCheckDigit } from '@lotlamp/common/vin.js';
import { View } from 'react-native';
import { useNoteLookup, useSaveCar } from '../../queries/car.js';
import { useRecalls } from '../../queries/safety.js';
import { useMarketValue } from '../../queries/valuations.js';
import { useVehicle } from '../../queries/vehicle.js';
import { Badge } from '../design-system/badge.js';
import { BelowTheFold } from '../design-system/below-the-fold.js';
import { ButtonRow } from '../design-system/button-row.js';
import { Button } from '../design-system/button.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Notice } from '../design-system/notice.js';
import { Footnote } from '../design-system/text.js';
import { Screen } from '../root/screen.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { PaymentNotice } from '../vehicle/payment-notice.js';
import { ReportButton } from '../vehicle/report-button.js';
import { UrgentRecallNotices } from '../vehicle/urgent-recall-notices.js';
import { VinWarning } from '../vehicle/vin-warning.js';
import { INSPECTION_DISCLAIMER } from '../vehicle/wording.js';
import { MarketValueCard } from './market-value-card.js';
import { RecallCountCard, RecallListCard } from './recall-cards.js';
import { SavedCards } from './saved-cards.js';
import { SafetyEquipmentCard, SpecsCard } from './spec-cards.js';
import { StandingCard } from './standing-card.js';
import { findPriceObstacle, ToolsCard } from './tools-card.js';

function Actions({ car }) {
    const save = useSaveCar(car.vin);

    return (
        <>
            <ErrorNotice error={save.error} />
            <ButtonRow>
                {car.entry ? null : (
                    <Button variant="secondary" onPress={() => save.mutate()}>
                        Save to Garage
                    </Button>
                )}
                <ReportButton car={car} />
            </ButtonRow>
        </>
    );
}

export function SnapshotScreen({ car }) {
    const decode = useVehicle(car);
    const recalls = useRecalls(car);
    const valuation = useMarketValue(car.vin);
    const vehicle = decode.value;
    const priceObstacle = findPriceObstacle(valuation);

    useNoteLookup(car);

    return (
        <Screen
            title="Snapshot"
            footer={<Actions car={car} />}
            aside={
                car.entry ? (
                    <View className="pr-3">
                        <Badge tone="brand" icon="garage">
                            In Garage
                        </Badge>
                    </View>
                ) : null
            }
        >
            <UrgentRecallNotices recalls={recalls} />
            <CarHeading car={car} />
            {hasValidCheckDigit(car.vin) ? null : <VinWarning vin={car.vin} />}
            {vehicle?.isPartial ? (
                <Notice
                    tone="caution"
                    text="Some details could not be decoded."
                />
            ) : null}
            <PaymentNotice car={car} />
            <RecallCountCard vin={car.vin} recalls={recalls} />
            <MarketValueCard valuation={valuation} />
            {recalls.value?.recalls.length > 0 ? (
                <RecallListCard recalls={recalls.value.recalls} />
            ) : null}
            <BelowTheFold>
                <StandingCard
                    car={car}
                    vehicle={vehicle}
                    recalls={recalls}
                    priceObstacle={priceObstacle}
                />
                <ToolsCard car={car} priceObstacle={priceObstacle} />
                <SpecsCard decode={decode} />
                {vehicle ? (
                    <SafetyEquipmentCard equipment={vehicle.safetyEquipment} />
                ) : null}
                {car.entry ? <SavedCards car={car} /> : null}
                <Footnote className="text-center">
                    {INSPECTION_DISCLAIMER}
                </Footnote>
            </BelowTheFold>
        </Screen>
    );
}
