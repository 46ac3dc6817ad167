import { parseArgs } from 'node:util';
import { createRelayEnvironment } from '../relay/environment.js';
import { startRelay } from '../relay/start-relay.js';
import { startStandIns } from '../stand-ins/servers/start-stand-ins.js';
import { spawnExpo } from './run-expo.mjs';

const PORT = '8081';

const {
    values: { offline },
} = parseArgs({ options: { offline: { type: 'boolean', default: false } } });
const databaseUrl = process.env.DATABASE_URL;
const standIns = await startStandIns();

async function startRealRelay() {
    const environment = createRelayEnvironment({
        databaseUrl,
        standInsUrl: standIns.url,
    });

    try {
        return await startRelay({
            ...environment,
            BROWSER_ORIGINS: `http://localhost:${PORT},http://127.0.0.1:${PORT}`,
        });
    } catch (error) {
        console.error(
            `Couldn't use the database at DATABASE_URL: ${error.message || error.code}`,
        );
        process.exit(1);
    }
}

const relay = databaseUrl ? await startRealRelay() : null;

console.log(
    relay
        ? `Relay: the real one, on DATABASE_URL, at ${relay.url}`
        : 'Relay: the canned stand-in. Set DATABASE_URL to run the real one.',
);
console.log(
    offline
        ? 'NHTSA: sample cars only.'
        : 'NHTSA: sample cars are answered here, any other VIN by the real service.',
);
console.log(`Lotlamp: http://localhost:${PORT}`);

const expo = spawnExpo(['start', '--localhost', '--port', PORT], {
    env: {
        EXPO_PUBLIC_DEV_SETTINGS: JSON.stringify({
            standInsUrl: standIns.url,
            relayUrl: relay?.url,
            isLoopbackOnly: offline,
        }),
    },
});

for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => expo.kill(signal));
}

expo.on('exit', (status) => process.exit(status ?? 0));
