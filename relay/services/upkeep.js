export function createUpkeepService({ database }) {
    return {
        async checkHealth() {
            await database.ping();

            return { status: 'ok' };
        },

        prune: () =>
            Promise.all([
                database.budgets.prune(),
                database.valuations.prune(),
            ]),
    };
}
