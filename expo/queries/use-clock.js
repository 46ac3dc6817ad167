import { useEffect, useState, useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const SLOW_AFTER_MS = 5000;

function subscribeToMinutes(onTick) {
    const timer = setInterval(onTick, MINUTE_MS);

    return () => clearInterval(timer);
}

/** The time, rounded up to the minute, so that a cache expires on a screen that stays open. */
export function useNow() {
    return useSyncExternalStore(
        subscribeToMinutes,
        () => Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS,
    );
}

export function useIsSlow(isWaiting) {
    const [isSlow, setIsSlow] = useState(false);

    useEffect(() => {
        const timer = isWaiting
            ? setTimeout(() => setIsSlow(true), SLOW_AFTER_MS)
            : undefined;

        return () => {
            clearTimeout(timer);
            setIsSlow(false);
        };
    }, [isWaiting]);

    return isWaiting && isSlow;
}
