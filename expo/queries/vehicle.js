import { useMemo } from 'react';
import { formatCarName } from '../lib/format/car-name.js';
import { DAY_MS } from '../lib/storage/cache-store.js';
import { identifyVin } from '../lib/vin/identify-vin.js';
import { useServices } from './services.js';
import { useCachedLookup } from './use-cached-lookup.js';

/** The decode of a VIN. `identity` is the best name there is: decoded, else saved with the car, else the table's. */
export function useVehicle({ vin, entry }) {
    const { nhtsa } = useServices();
    const decode = useCachedLookup({
        vin,
        topic: 'decode',
        lifetimeMs: 7 * DAY_MS,
        fetchValue: () => nhtsa.decode({ vin }),
    });
    const identity = useMemo(
        () => decode.value ?? (entry?.make ? entry : identifyVin(vin)),
        [decode.value, entry, vin],
    );

    return { ...decode, identity, name: formatCarName(identity) };
}
