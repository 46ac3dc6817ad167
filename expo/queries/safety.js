import { useEffect } from 'react';
import { PASSING_GAPS } from '../lib/nhtsa/ask-under-every-name.js';
import { isFullyNamed } from '../lib/nhtsa/normalize-decode.js';
import { DAY_MS } from '../lib/storage/cache-store.js';
import { useServices } from './services.js';
import { useCachedLookup } from './use-cached-lookup.js';
import { useVehicle } from './vehicle.js';

/** Something that NHTSA files by year, make and model. `isUnnamed` means that the decode gave too little to ask. */
function useModelSearch(car, { topic, lifetimeMs }) {
    const { nhtsa } = useServices();
    const { vin } = car;
    const decode = useVehicle(car);
    const { year, make, model } = { ...decode.identity };
    const vehicle = decode.value ?? { year, make, model };
    const isDecoded = Boolean(decode.value);
    const isSettled = isDecoded || decode.hasFailed;
    const isNamed = isFullyNamed(vehicle);

    const lookup = useCachedLookup({
        vin,
        topic,
        lifetimeMs,
        input: isSettled && isNamed ? vehicle : null,
        isComplete: ({ gap }) => !PASSING_GAPS.includes(gap),
        fetchValue: (known) =>
            nhtsa.search({ vin, topic, vehicle, isDecoded, known }),
    });
    const canPrepare =
        lookup.needsFetch && !lookup.isOffline && isNamed && !isSettled;

    useEffect(() => {
        if (canPrepare) {
            nhtsa.prepareSearch({ vin, topic, vehicle: { year, make, model } });
        }
    }, [canPrepare, nhtsa, vin, topic, year, make, model]);

    return {
        ...lookup,
        ...(isSettled &&
            !isNamed && {
                isLoading: decode.isLoading,
                isUnnamed: isDecoded,
                error: decode.error,
            }),
        retry() {
            if (decode.error) {
                decode.retry();
            }

            if (isNamed) {
                lookup.retry();
            }
        },
    };
}

export function useRecalls(car) {
    return useModelSearch(car, { topic: 'recalls', lifetimeMs: DAY_MS });
}

export function useComplaints(car) {
    return useModelSearch(car, { topic: 'complaints', lifetimeMs: 7 * DAY_MS });
}

export function useRatings(car) {
    return useModelSearch(car, { topic: 'ratings', lifetimeMs: 7 * DAY_MS });
}
