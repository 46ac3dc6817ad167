import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCacheEntry } from './cache.js';
import { LOOKUP } from './query-client.js';
import { useIsOnline } from './use-is-online.js';

function newest(one, other) {
    return one && !(other?.fetchedAt > one.fetchedAt) ? one : other;
}

/**
 * Shows the cache at once and refreshes it when it has expired. `value` is undefined until something is known.
 * A value that is not `isComplete` is shown but not kept. The fetch waits while `input` is null.
 */
export function useCachedLookup({
    vin,
    topic,
    lifetimeMs,
    input = topic,
    fetchValue,
    isComplete = () => true,
}) {
    const cache = useCacheEntry({ subject: vin, topic, lifetimeMs });
    const isOnline = useIsOnline();
    // Screens stay mounted behind the one in front, and must not make billed calls from there.
    const needsFetch = useIsFocused() && cache.isRead && !cache.isFresh;

    const live = useQuery({
        queryKey: [LOOKUP, vin, topic, input],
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
