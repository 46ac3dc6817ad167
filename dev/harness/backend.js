import { createRelayEnvironment } from '../relay/environment.js';
import { startRelay } from '../relay/start-relay.js';
import { startStandIns } from '../stand-ins/servers/start-stand-ins.js';
import { createScratchDatabase } from './scratch-database.js';

/** Stand-ins and a database of its own, on which any number of real relays can be started. */
export async function startBackend() {
    const [standIns, database] = await Promise.all([
        startStandIns(),
        createScratchDatabase(),
    ]);
    const environment = {
        ...createRelayEnvironment({
            databaseUrl: database.url,
            standInsUrl: standIns.url,
        }),
        LOG_LEVEL: 'silent',
    };
    const relays = [];

    return {
        standIns,
        database,
        environment,

        async startRelay(settings, options) {
            const relay = await startRelay(
                { ...environment, ...settings },
                options,
            );

            relays.push(relay);

            return relay;
        },

        /** Forgets what one test could leave behind for the next. */
        async reset() {
            standIns.stopIntercepting();
            standIns.billedIds.clear();
            await database.query(
                'DELETE FROM valuations; DELETE FROM budget_spend',
            );
        },

        async close() {
            await standIns.close();
            await Promise.all(relays.map((relay) => relay.close()));
            await database.drop();
        },
    };
}
