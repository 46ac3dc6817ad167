import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { numberedVin, useBackend } from '../../test/support/use-backend.mjs';

const { civic, eclipse } = SAMPLE_CARS;
const {
    standIns,
    database,
    client,
    startRelay: startInstance,
} = await useBackend();
const times = (count, run) =>
    Promise.all(Array.from({ length: count }, (_, index) => run(index)));

test('50 requests at once for one car make one call to each API', async () => {
    const calls = standIns.record('/vinaudit');

    await times(50, () =>
        Promise.all([
            client.getMarketValue(civic),
            client.getDepreciation(civic),
        ]),
    );
    assert.deepEqual(calls.map(({ url }) => url).sort(), [
        '/vinaudit/marketvalue',
        '/vinaudit/ownershipcost',
    ]);
});

test('mileages share a call by the nearest thousand, for seven days', async () => {
    const calls = standIns.record('/vinaudit');

    for (const mileage of [87_600, 88_499, 88_500]) {
        await client.getMarketValue({ vin: civic.vin, mileage });
    }

    await database.query(
        "UPDATE valuations SET fetched_at = now() - interval '7 days'",
    );
    await client.getMarketValue({ vin: civic.vin, mileage: 88_000 });
    assert.deepEqual(
        calls.map(({ body }) => body.mileage),
        ['88000', '89000', '88000'],
    );
});

test('"no value" is cached, and an outage is not', async () => {
    for (const [status, body] of [
        [500, 'Down'],
        [200, '<html>'],
        [200, { success: true }],
        [200, { success: false, error: 'invalid_key' }],
    ]) {
        const recover = standIns.answer('/marketvalue', status, body);

        await assert.rejects(client.getMarketValue(eclipse), {
            code: 'provider_unavailable',
        });
        recover();
    }

    const calls = standIns.record('/marketvalue');

    await client.getMarketValue(eclipse);
    assert.deepEqual(
        [(await client.getMarketValue(eclipse)).marketValue, calls.length],
        [null, 1],
    );
});

test('two instances together never pass the budget', async () => {
    const instances = await times(2, () =>
        startInstance({ DAILY_VALUATIONS: '7' }),
    );
    const calls = standIns.record('/marketvalue');
    const replies = await times(50, (index) =>
        instances[index % 2].app.inject(`/valuations/${numberedVin(index)}`),
    );

    assert.deepEqual(
        [
            calls.length,
            replies.filter((reply) => reply.json().code === 'budget_spent')
                .length,
        ],
        [7, 43],
    );
});

test('one address, or one IPv6 network, spends only its share', async () => {
    const { app } = await startInstance({
        DAILY_VALUATIONS: '4',
        ADDRESS_SHARE_PERCENT: '50',
    });
    const statuses = [];

    for (const [index, remoteAddress] of [
        '2001:db8::1',
        '2001:db8::2',
        '2001:db8::3',
        '192.0.2.1',
        '192.0.2.2',
        '192.0.2.3',
    ].entries()) {
        statuses.push(
            (
                await app.inject({
                    url: `/valuations/${numberedVin(index)}`,
                    remoteAddress,
                })
            ).statusCode,
        );
    }

    assert.deepEqual(statuses, [200, 200, 429, 200, 200, 429]);
});
