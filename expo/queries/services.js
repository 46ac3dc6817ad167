import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { openStorage } from '../lib/device/open-storage.js';
import { createPurchaseFlow } from '../lib/purchases/purchase-flow.js';
import { ON_DEVICE, STORED } from './query-client.js';

export const ServicesContext = createContext(null);

export function useServices() {
    return use(ServicesContext);
}

/** Completes the services that were handed in with those that need the database open. */
export function useOpenedServices(services) {
    const queryClient = useQueryClient();

    async function open() {
        const storage = await openStorage(services);
        const onChange = () =>
            queryClient.invalidateQueries({ queryKey: [STORED] });

        return {
            ...services,
            storage,
            purchases: createPurchaseFlow({ ...services, storage, onChange }),
        };
    }

    return useQuery({
        queryKey: ['services'],
        queryFn: open,
        ...ON_DEVICE,
        structuralSharing: false,
    });
}
