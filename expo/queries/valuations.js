import { roundMileage } from '@lotlamp/common/contract/valuations.js';
import { DAY_MS } from '../lib/storage/cache-store.js';
import { useCacheEntry } from './cache.js';
import { useServices } from './services.js';
import { useCachedLookup } from './use-cached-lookup.js';

const LIFETIME_MS = 7 * DAY_MS;

/** Without a mileage, the value is for the model's average one. */
export function useMarketValue(vin, exactMileage = null) {
    const { relay } = useServices();
    const mileage = exactMileage ? roundMileage(exactMileage) : undefined;

    return useCachedLookup({
        vin,
        topic: `value:${mileage ?? 'average'}`,
        lifetimeMs: LIFETIME_MS,
        fetchValue: () => relay.getMarketValue({ vin, mileage }),
    });
}

export function useDepreciation(vin) {
    const { relay } = useServices();

    return useCachedLookup({
        vin,
        topic: 'depreciation',
        lifetimeMs: LIFETIME_MS,
        fetchValue: () => relay.getDepreciation({ vin }),
    });
}

/** No service supplies a fuel price, so the last one typed is offered for a week. */
export function useLastFuelPrice({ isElectric }) {
    const cache = useCacheEntry({
        subject: 'fuel-price',
        topic: isElectric ? 'kwh' : 'gallon',
        lifetimeMs: LIFETIME_MS,
    });

    return {
        price: cache.isFresh ? cache.entry.value : null,
        remember: (value) => cache.keep({ value, fetchedAt: Date.now() }),
    };
}
