/** Callers that ask for one key at the same time share one run. */
export function createSingleFlight() {
    const running = new Map();

    return (key, run) => {
        if (!running.has(key)) {
            running.set(
                key,
                run().finally(() => running.delete(key)),
            );
        }

        return running.get(key);
    };
}
