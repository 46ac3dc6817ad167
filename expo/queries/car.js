import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { ON_DEVICE, STORED } from './query-client.js';
import { useServices } from './services.js';
import { useAction } from './use-action.js';

export const GARAGE_KEY = [STORED, 'garage'];
export const carKey = (vin) => [STORED, 'car', vin];

/** Everything that the phone has stored about one car, in the Garage or not. */
export function useCar(vin) {
    const { storage } = useServices();

    async function readCar() {
        const [entry, unlock] = await Promise.all([
            storage.garage.find(vin),
            storage.unlocks.find(vin),
        ]);

        if (!entry) {
            return {
                vin,
                unlock,
                priceChecks: [],
                diagnoses: [],
                answers: {},
                untickedFindings: [],
            };
        }

        const [
            report,
            untickedFindings,
            priceChecks,
            costEstimate,
            diagnoses,
            answers,
        ] = await Promise.all([
            storage.reports.find(vin),
            storage.reports.listUntickedFindings(vin),
            storage.pricing.listPriceChecks(vin),
            storage.pricing.findCostEstimate(vin),
            storage.diagnoses.list(vin),
            storage.inspections.readAnswers(vin),
        ]);

        return {
            vin,
            entry,
            unlock,
            report,
            untickedFindings,
            priceChecks,
            costEstimate,
            diagnoses,
            answers,
        };
    }

    return useQuery({ queryKey: carKey(vin), queryFn: readCar, ...ON_DEVICE });
}

/** Mutation options for a change to a car, named here or in the input. It is done once the car's screens show it. */
function useCarChange(vin, change) {
    const { storage } = useServices();
    const queryClient = useQueryClient();

    return {
        mutationFn: (input) => change(storage, input),
        async onSuccess(_result, input) {
            await queryClient.invalidateQueries({
                queryKey: carKey(vin ?? input.vin),
            });
            queryClient.invalidateQueries({ queryKey: GARAGE_KEY });
        },
    };
}

// A change that overwrites takes every tap and keystroke. One that adds a row is an action, and ignores a double tap.

export function useSaveCar(vin) {
    return useMutation(
        useCarChange(vin, ({ garage }, details) => garage.save(vin, details)),
    );
}

export function useSaveFinding(vin) {
    return useMutation(
        useCarChange(vin, ({ reports }, finding) =>
            reports.saveFinding(vin, finding),
        ),
    );
}

export function useSaveAnswer(vin) {
    return useMutation(
        useCarChange(vin, ({ inspections }, answer) =>
            answer.image
                ? inspections.savePhoto(vin, answer)
                : inspections.saveAnswer(vin, answer),
        ),
    );
}

export function useSavePriceCheck(vin) {
    return useAction(
        useCarChange(vin, ({ pricing }, check) =>
            pricing.savePriceCheck(vin, check),
        ),
    );
}

export function useSaveCostEstimate(vin) {
    return useAction(
        useCarChange(vin, ({ pricing }, costEstimate) =>
            pricing.saveCostEstimate(vin, costEstimate),
        ),
    );
}

export function useAttachDiagnosis() {
    return useAction(
        useCarChange(null, ({ diagnoses }, { vin, diagnosis }) =>
            diagnoses.attach(vin, diagnosis),
        ),
    );
}

export function useRemoveDiagnosis(vin) {
    return useAction(
        useCarChange(vin, ({ diagnoses }, diagnosis) =>
            diagnoses.remove(diagnosis),
        ),
    );
}

/** Lists the car among the recent lookups whenever its screen comes to the front. */
export function useNoteLookup(vin, decoded) {
    const { mutate } = useMutation(
        useCarChange(vin, ({ cache }, vehicle) =>
            cache.noteLookup(vin, vehicle),
        ),
    );

    useFocusEffect(useCallback(() => mutate(decoded), [mutate, decoded]));
}
