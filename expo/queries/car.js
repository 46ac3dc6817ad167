import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { cacheQuery } from './cache.js';
import { ON_DEVICE, STORED } from './query-client.js';
import { useServices } from './services.js';
import { useAction } from './use-action.js';
import { useVehicle } from './vehicle.js';

export const GARAGE_KEY = [STORED, 'garage'];
export const carKey = (vin) => [STORED, 'car', vin];

// Long enough to skip the rows that only scroll or flicker past.
const PREFETCH_AFTER_MS = 150;

function carQuery({ storage }, vin) {
    return {
        queryKey: carKey(vin),
        queryFn: () => storage.garage.readCar(vin),
        ...ON_DEVICE,
    };
}

export function useCar(vin) {
    return useQuery(carQuery(useServices(), vin));
}

/** Reads a car that is one tap away, so that its screen opens in one frame. It makes no network call. */
export function usePrefetchCar(vin) {
    const services = useServices();
    const queryClient = useQueryClient();

    useEffect(() => {
        const prefetch = () =>
            [carQuery, cacheQuery].forEach((query) =>
                queryClient.prefetchQuery(query(services, vin)),
            );
        const timer = vin ? setTimeout(prefetch, PREFETCH_AFTER_MS) : undefined;

        return () => clearTimeout(timer);
    }, [services, queryClient, vin]);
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

/** When a car's screen comes to the front, lists it among the recent lookups and keeps its decoded name. */
export function useNoteLookup(car) {
    const { vin } = car;
    const decoded = useVehicle(car).value;
    const { mutate } = useMutation(
        useCarChange(vin, ({ cache }, vehicle) =>
            cache.noteLookup(vin, vehicle),
        ),
    );

    useFocusEffect(useCallback(() => mutate(decoded), [mutate, decoded]));
}
