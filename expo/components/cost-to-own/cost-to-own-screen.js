import { useSaveCostEstimate } from '../../queries/car.js';
import { useDepreciation, useMarketValue } from '../../queries/valuations.js';
import { useVehicle } from '../../queries/vehicle.js';
import { Button } from '../design-system/button.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Screen } from '../root/screen.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { AssumptionsCard, CostResultCard, YearsCard } from './cost-cards.js';
import { useCostForm } from './use-cost-form.js';

function CostCards({ form, depreciation }) {
    return (
        <>
            <CostResultCard form={form} />
            <AssumptionsCard form={form} />
            {form.estimate ? (
                <YearsCard
                    estimate={form.estimate}
                    depreciation={depreciation}
                />
            ) : null}
        </>
    );
}

export function CostWithoutCarScreen() {
    return (
        <Screen title="Cost to Own">
            <CostCards form={useCostForm({})} />
        </Screen>
    );
}

export function CostToOwnScreen({ car }) {
    const depreciation = useDepreciation(car.vin);
    const save = useSaveCostEstimate(car.vin);
    const form = useCostForm({
        car,
        vehicle: useVehicle(car).value,
        marketMean: useMarketValue(car.vin).value?.marketValue?.mean,
        yearlyDepreciation: depreciation.value?.yearlyDepreciation,
    });
    const { assumptions, estimate } = form;
    const fingerprint = (costs) =>
        JSON.stringify([costs.assumptions, costs.estimate]);
    const isSaved =
        Boolean(car.costEstimate) &&
        fingerprint(car.costEstimate) === fingerprint(form);

    const footer = (
        <>
            <ErrorNotice error={save.error} />
            <Button
                icon={isSaved ? 'check' : undefined}
                isDisabled={!estimate || isSaved}
                isBusy={save.isPending}
                onPress={() => save.run({ assumptions, estimate })}
            >
                {isSaved ? 'Saved with this car' : 'Save estimate'}
            </Button>
        </>
    );

    return (
        <Screen title="Cost to Own" footer={footer}>
            <CarHeading car={car} isCompact />
            <CostCards form={form} depreciation={depreciation} />
        </Screen>
    );
}
