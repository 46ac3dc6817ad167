import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { carKey, GARAGE_KEY } from './car.js';
import { ON_DEVICE } from './query-client.js';
import { useServices } from './services.js';
import { useAction } from './use-action.js';

// The lists are read only by the screen in front, so that a tap in a walk-around does not reload 1,000 cars.
function useGarageList(name, read) {
    const { storage } = useServices();

    return useQuery({
        queryKey: [...GARAGE_KEY, name],
        queryFn: () => read(storage),
        enabled: useIsFocused(),
        ...ON_DEVICE,
    });
}

export function useGarage() {
    return useGarageList('cars', ({ garage }) => garage.list());
}

export function useRecentLookups() {
    return useGarageList('recent-lookups', ({ cache }) =>
        cache.listRecentLookups(),
    );
}

/** The Garage's cars, then those that were only looked up. */
export function useKnownCars() {
    const { data: saved, error, refetch } = useGarage();
    const { data: recent } = useRecentLookups();
    const data = useMemo(
        () =>
            saved && recent
                ? [
                      ...saved,
                      ...recent.filter(({ vin }) =>
                          saved.every((car) => car.vin !== vin),
                      ),
                  ]
                : saved,
        [saved, recent],
    );

    return { data, error, refetch };
}

/** `onDeleted` runs first, so that a screen can leave before it is redrawn without its car. */
export function useDeleteCar(vin, { onDeleted }) {
    const { storage } = useServices();
    const queryClient = useQueryClient();

    return useAction({
        mutationFn: () => storage.garage.remove(vin),
        onSuccess() {
            onDeleted();
            queryClient.setQueriesData({ queryKey: GARAGE_KEY }, (cars) =>
                cars?.filter((car) => car.vin !== vin),
            );
            queryClient.invalidateQueries({ queryKey: GARAGE_KEY });
            // A reset also remounts the car's hidden screens, which drops what was typed in them.
            queryClient.resetQueries({ queryKey: carKey(vin) });
        },
    });
}
