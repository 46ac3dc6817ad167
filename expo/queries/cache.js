import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isExpired } from '../lib/storage/cache-store.js';
import { LOOKUP, ON_DEVICE } from './query-client.js';
import { useServices } from './services.js';
import { useNow } from './use-clock.js';

const cacheKey = (subject) => [LOOKUP, subject, 'cached'];

/** All that the phone has cached about a subject, read at once so that a screen is drawn whole. */
export function cacheQuery({ storage }, subject) {
    return {
        queryKey: cacheKey(subject),
        queryFn: () => storage.cache.read(subject),
        retryOnMount: false,
        ...ON_DEVICE,
    };
}

export function useCache(subject) {
    return useQuery(cacheQuery(useServices(), subject));
}

/** An expired entry is kept, and is no longer `isFresh`. */
export function useCacheEntry({ subject, topic, lifetimeMs }) {
    const { storage, crashReporter } = useServices();
    const queryClient = useQueryClient();
    const now = useNow();
    const { data, isPending } = useCache(subject);
    const entry = data?.[topic];

    function keep(fresh) {
        queryClient.setQueryData(cacheKey(subject), (entries) => ({
            ...entries,
            [topic]: fresh,
        }));
        // A full disk must not hide an answer that has just arrived.
        storage.cache
            .write({ subject, topic }, fresh)
            .catch(crashReporter.notify);
    }

    return {
        entry,
        keep,
        isRead: !isPending,
        isFresh: Boolean(entry) && !isExpired({ ...entry, lifetimeMs, now }),
    };
}
