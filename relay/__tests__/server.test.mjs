import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { useBackend } from '../../test/support/use-backend.mjs';

const { standIns, environment } = await useBackend();
const startServer = (env) =>
    spawn(
        process.execPath,
        [fileURLToPath(new URL('../server.js', import.meta.url))],
        { env },
    );

test('the relay refuses to start without its settings, and says which', async () => {
    const server = startServer({ ...environment, MODEL_URL: '' });
    const [said, [status]] = await Promise.all([
        server.stderr.toArray(),
        once(server, 'exit'),
    ]);

    assert.equal(status, 1);
    assert.match(said.join(''), /MODEL_URL: must be an http\(s\) address/);
});

test('on SIGTERM it finishes the request in hand, writes out its log and exits', async (t) => {
    const server = startServer({ ...environment, LOG_LEVEL: 'info' });
    const closed = once(server, 'close');
    let log = '';

    t.after(() => server.kill('SIGKILL'));
    server.stdout.on('data', (chunk) => (log += chunk));
    await once(server.stdout, 'data');
    standIns.intercept(
        '/marketvalue',
        () => server.kill('SIGTERM') && sleep(300),
    );

    const reply = await fetch(
        `${log.match(/http:[^"]+/)}/valuations/${SAMPLE_CARS.civic.vin}`,
    );

    assert.equal((await reply.json()).marketValue.mean, 10_000);
    assert.deepEqual(await closed, [0, null]);
    assert.match(log, /"status":200/);
});
