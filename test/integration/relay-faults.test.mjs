import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRelayClient } from '@lotlamp/app/lib/relay/client.js';
import { runSql, SERVER_URL } from '@lotlamp/dev/harness/scratch-database.js';
import { forkRelay } from '@lotlamp/dev/relay/relay-process.js';
import {
    numberedVin,
    useBackend,
    writeReceipt,
} from '../support/use-backend.mjs';

const { database, environment, client } = await useBackend();
const databaseName = new URL(database.url).pathname.slice(1);

/** What a restart looks like to a client: every connection is cut, and new ones are refused until it is over. */
async function whileDatabaseIsAway(meanwhile) {
    await runSql(
        SERVER_URL,
        `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`,
    );

    try {
        await runSql(
            SERVER_URL,
            'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
            [databaseName],
        );
        await meanwhile();
    } finally {
        await runSql(
            SERVER_URL,
            `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`,
        );
    }
}

async function until(isDone) {
    while (!isDone()) {
        await sleep(10);
    }
}

test(
    'with an instance killed and the database away under load, every verified purchase is still there',
    { timeout: 90_000 },
    async (t) => {
        const [doomed, survivor] = await Promise.all([
            forkRelay(environment),
            forkRelay(environment),
        ]);
        const verified = [];
        const outcomes = new Set();
        let sent = 0;

        async function keepBuying({ url }) {
            const relay = createRelayClient({ baseUrl: url });

            while (verified.length < 300 && sent < 20_000) {
                const receipt = writeReceipt(sent % 2 ? 'ios' : 'android', {
                    vin: numberedVin((sent += 1)),
                });
                const outcome = await relay.verifyReceipt(receipt).then(
                    ({ status }) => status,
                    ({ code }) => sleep(50, code),
                );

                outcomes.add(outcome);

                if (outcome === 'verified') {
                    verified.push(receipt);
                }
            }
        }

        t.after(() => Promise.all([doomed.kill(), survivor.kill()]));

        const load = Promise.all(
            [doomed, survivor].flatMap((instance) =>
                Array.from({ length: 12 }, () => keepBuying(instance)),
            ),
        );

        await until(() => verified.length >= 60);
        await doomed.kill();
        await until(() => verified.length >= 120);
        await whileDatabaseIsAway(async () => {
            assert.equal((await fetch(`${survivor.url}/health`)).status, 503);
            await until(() => outcomes.has('database_unavailable'));
        });
        await load;

        assert.equal((await fetch(`${survivor.url}/health`)).status, 200);
        assert.deepEqual([...outcomes].sort(), [
            'database_unavailable',
            'relay_unavailable',
            'verified',
        ]);
        assert.ok(verified.length >= 300);

        for (const receipt of verified) {
            assert.deepEqual(
                (await client.listUnlocks(receipt)).unlocks.map(
                    ({ vin }) => vin,
                ),
                [receipt.vin],
            );
        }
    },
);
