import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { rethrowAs } from '../lib/errors/app-error.js';
import { GARAGE_KEY } from './car.js';
import { LOOKUP, ON_DEVICE, STORED } from './query-client.js';
import { useServices } from './services.js';
import { useAction } from './use-action.js';

const PHOTO_CONSENT_KEY = [STORED, 'photo-consent'];

export function usePhotoConsent() {
    const { storage } = useServices();
    const queryClient = useQueryClient();
    const { data } = useQuery({
        queryKey: PHOTO_CONSENT_KEY,
        queryFn: () => storage.settings.hasPhotoConsent(),
        ...ON_DEVICE,
    });
    const { mutate, error } = useMutation({
        mutationFn: (isGiven) =>
            storage.settings
                .setPhotoConsent(isGiven)
                .catch(rethrowAs('save_failed')),
        onSuccess: () =>
            queryClient.invalidateQueries({ queryKey: PHOTO_CONSENT_KEY }),
    });

    return { isGiven: data === true, set: mutate, error };
}

export function useClearCache() {
    const { storage } = useServices();
    const queryClient = useQueryClient();

    return useAction({
        mutationFn: () => storage.cache.clear(),
        onSuccess() {
            queryClient.resetQueries({ queryKey: [LOOKUP] });
            queryClient.resetQueries({ queryKey: GARAGE_KEY });
        },
    });
}
