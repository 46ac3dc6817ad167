import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { isExpired } from '../lib/storage/cache-store.js';
import { LOOKUP, ON_DEVICE } from './query-client.js';
import { useServices } from './services.js';
import { useNow } from './use-clock.js';
import { useIsOnline } from './use-is-online.js';

function newest(one, other) {
    return one && !(other?.fetchedAt > one.fetchedAt) ? one : other;
}

/** One entry of the phone's cache. An expired one is kept, and is no longer `isFresh`. */
export function useCacheEntry({ key, lifetimeMs }) {
    const { storage, crashReporter } = useServices();
    const queryClient = useQueryClient();
    const now = useNow();
    const queryKey = [LOOKUP, key, 'cached'];
    const { data: entry, isPending } = useQuery({
        queryKey,
        queryFn: () => storage.cache.read(key),
        ...ON_DEVICE,
    });

    function keep(fresh) {
        queryClient.setQueryData(queryKey, fresh);
        // A full disk must not hide an answer that has just arrived.
        storage.cache.write(key, fresh).catch(crashReporter.notify);
    }

    return {
        entry,
        keep,
        isRead: !isPending,
        isFresh: Boolean(entry) && !isExpired({ ...entry, lifetimeMs, now }),
    };
}

/**
 * Shows the cache at once and refreshes it when it has expired. `value` is undefined until something is known.
 * A value that is not `isComplete` is shown but not kept. The fetch waits while `input` is null.
 */
export function useCachedLookup({
    key,
    lifetimeMs,
    input = key,
    fetchValue,
    isComplete = () => true,
}) {
    const cache = useCacheEntry({ key, lifetimeMs });
    const isOnline = useIsOnline();
    // Screens stay mounted behind the one in front, and must not make billed calls from there.
    const needsFetch = useIsFocused() && cache.isRead && !cache.isFresh;

    const live = useQuery({
        queryKey: [LOOKUP, key, 'live', input],
        enabled: needsFetch && input !== null,
        async queryFn() {
            const fresh = {
                value: await fetchValue(cache.entry?.value),
                fetchedAt: Date.now(),
            };

            if (isComplete(fresh.value)) {
                cache.keep(fresh);
            }

            return fresh;
        },
    });
    const entry = cache.isFresh ? cache.entry : newest(live.data, cache.entry);
    const isOffline = cache.isRead && !cache.isFresh && !isOnline;
    const error =
        cache.isFresh || live.isFetching || isOffline ? null : live.error;

    return {
        value: entry?.value,
        fetchedAt: entry?.fetchedAt,
        isStale:
            Boolean(entry) &&
            !cache.isFresh &&
            entry.fetchedAt === cache.entry?.fetchedAt,
        isLoading: live.isFetching || (!entry && !error && !isOffline),
        isOffline,
        needsFetch,
        error,
        hasFailed: live.errorUpdateCount > 0,
        retry: () => live.refetch({ cancelRefetch: false }),
    };
}
