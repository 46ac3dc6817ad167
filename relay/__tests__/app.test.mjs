import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { createScratchDatabase } from '@lotlamp/dev/harness/scratch-database.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { useBackend, writeReceipt } from '../../test/support/use-backend.mjs';
import { migrateDatabase } from '../db/migrate.js';
import { readSettings } from '../settings.js';

const { civic } = SAMPLE_CARS;
const {
    standIns,
    environment,
    relay,
    startRelay: startInstance,
} = await useBackend();
const post = (url, payload, type = 'application/json') => ({
    method: 'POST',
    url,
    payload,
    headers: { 'content-type': type },
});

for (const [what, request, status, code] of [
    ['a short VIN', '/valuations/19XFB2F54', 400, 'invalid_request'],
    [
        'a negative mileage',
        `/valuations/${civic.vin}?mileage=-1`,
        400,
        'invalid_request',
    ],
    [
        'two mileages',
        `/valuations/${civic.vin}?mileage=1&mileage=2`,
        400,
        'invalid_request',
    ],
    ['a broken escape', '/valuations/%E0%A4%A', 400, 'invalid_request'],
    ['no install ID', `/reports/${civic.vin}`, 400, 'invalid_request'],
    ['an unknown path', '/admin', 404, 'not_found'],
    [
        'broken JSON',
        post('/receipts/verify', '{"installId":'),
        400,
        'invalid_request',
    ],
    [
        'no body',
        { method: 'POST', url: '/purchases/intents' },
        400,
        'invalid_request',
    ],
    [
        'XML',
        post('/purchases/intents', '<a/>', 'text/xml'),
        400,
        'invalid_request',
    ],
    [
        'a proof that is a path',
        post('/receipts/verify', {
            ...writeReceipt('android', {}),
            proof: '..',
        }),
        400,
        'invalid_request',
    ],
    [
        'a huge body',
        post('/receipts/verify', { proof: 'a'.repeat(40_000) }),
        413,
        'too_large',
    ],
]) {
    test(`${what} gets ${status} ${code}`, async () => {
        const reply = await relay.app.inject(request);

        assert.deepEqual([reply.statusCode, reply.json()], [status, { code }]);
    });
}

test('rate limits follow the caller behind a trusted proxy, and ignore a forged header', async () => {
    const { app } = await startInstance({
        REQUESTS_PER_MINUTE: '1',
        TRUSTED_PROXIES: '127.0.0.0/8',
    });
    const ask = async (remoteAddress, forwardedFor) =>
        (
            await app.inject({
                url: `/valuations/${civic.vin}`,
                remoteAddress,
                headers: { 'x-forwarded-for': forwardedFor },
            })
        ).statusCode;

    assert.deepEqual(
        [
            await ask('127.0.0.1', '192.0.2.1'),
            await ask('127.0.0.1', '192.0.2.2'),
            await ask('127.0.0.1', '192.0.2.7, 192.0.2.1'),
        ],
        [200, 200, 429],
    );
    assert.deepEqual(
        [
            await ask('192.0.2.9', '192.0.2.3'),
            await ask('192.0.2.9', '192.0.2.4'),
        ],
        [200, 429],
    );
});

test('logs hold no VIN, ID, proof or key, even when a provider quotes them', async () => {
    let log = '';
    const { app } = await startInstance(
        { LOG_LEVEL: 'debug' },
        { logStream: { write: (line) => (log += line) } },
    );
    const receipt = writeReceipt('android', { vin: civic.vin });

    standIns.answer('/vinaudit', 200, {
        success: false,
        error: 'failed_request',
        error_message: `No ${civic.vin} for ${environment.VINAUDIT_KEY}`,
    });
    standIns.answer('/androidpublisher', 500, {
        error: { message: receipt.proof },
    });

    for (const request of [
        `/valuations/${civic.vin}`,
        `/nowhere/${civic.vin}`,
        `/reports/${civic.vin}%`,
        post('/purchases/intents', receipt),
        post('/receipts/verify', receipt),
    ]) {
        await app.inject(request);
    }

    assert.match(
        log,
        /"route":"\/valuations\/:vin".*failed_request.*store_unavailable/s,
    );
    assert.deepEqual(
        [
            civic.vin,
            receipt.installId,
            receipt.transactionId,
            environment.VINAUDIT_KEY,
            environment.VINAUDIT_PASSWORD,
        ].filter((secret) => log.includes(secret)),
        [],
    );
});

test('several instances can migrate an empty database at the same moment', async (t) => {
    const empty = await createScratchDatabase();

    t.after(empty.drop);
    await Promise.all([1, 2, 3, 4].map(() => migrateDatabase(empty.url)));
    assert.deepEqual(await empty.query('SELECT * FROM purchases'), []);
});

test('every wrong setting is named, and its value is not', () => {
    const { problems } = readSettings({
        ...environment,
        DATABASE_URL: 'mysql://secret',
        VINAUDIT_KEY: '',
        DAILY_VALUATIONS: 'many',
        TRUSTED_PROXIES: 'true',
    });

    assert.deepEqual(
        problems.map((problem) => problem.split(':')[0]),
        ['DATABASE_URL', 'TRUSTED_PROXIES', 'DAILY_VALUATIONS', 'VINAUDIT_KEY'],
    );
    assert.doesNotMatch(problems.join(), /secret/);
});

test('.env.example lists every setting', () => {
    const example = parseEnv(
        readFileSync(new URL('../.env.example', import.meta.url), 'utf8'),
    );

    assert.deepEqual(
        Object.keys(example).sort(),
        Object.keys(
            readSettings({ ...example, ...environment }).settings,
        ).sort(),
    );
});
