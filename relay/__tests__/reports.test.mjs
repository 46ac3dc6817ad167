import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { INSTALL_ID_HEADER } from '@lotlamp/common/contract/purchases.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { useBackend, writeReceipt } from '../../test/support/use-backend.mjs';

const { civic, lexus } = SAMPLE_CARS;
const {
    standIns,
    database,
    relay,
    client,
    startRelay: startInstance,
} = await useBackend();

async function payFor({ vin }) {
    const installId = randomUUID();
    const { intentId } = await client.createIntent({ installId, vin });

    await client.verifyReceipt(writeReceipt('ios', { installId, intentId }));

    return { installId, vin };
}

const fetchReport = ({ app }, { installId, vin }) =>
    app.inject({
        url: `/reports/${vin}`,
        headers: { [INSTALL_ID_HEADER]: installId },
    });

test("another install's report is 402, and a failed pull is 502", async () => {
    const owner = await payFor(civic);

    assert.equal(
        (await fetchReport(relay, { ...owner, installId: randomUUID() }))
            .statusCode,
        402,
    );

    for (const body of [
        '<html>',
        {},
        { success: false, error: 'incomplete_report' },
        { success: true, vin: lexus.vin },
    ]) {
        const recover = standIns.answer('/pullreport', 200, body);

        assert.equal((await fetchReport(relay, owner)).statusCode, 502);
        recover();
    }

    const { statusCode, headers } = await fetchReport(relay, owner);

    assert.deepEqual([statusCode, headers['cache-control']], [200, 'no-store']);
});

test('two instances racing on a stale report id are billed once, and never ask again', async () => {
    const instances = [relay, await startInstance()];
    const owner = await payFor(civic);

    await database.query("UPDATE purchases SET reseller_report_id = 'expired'");

    const replies = await Promise.all(
        Array.from({ length: 20 }, (_, index) =>
            fetchReport(instances[index % 2], owner),
        ),
    );

    standIns.answer('/vinaudit', 500, '');
    assert.deepEqual(
        [...new Set(replies.map(({ body }) => body))],
        [(await fetchReport(relay, owner)).body],
    );
    assert.deepEqual([...standIns.billedIds], [replies[0].json().reportId]);
});

test("a private seller's name is never stored", async () => {
    await client.getReport(await payFor(lexus));

    const stored = JSON.stringify(
        await database.query('SELECT report FROM purchases'),
    );

    assert.match(stored, /Rebuilt/);
    assert.ok(!stored.includes(lexus.history.sales[0].seller_name));
});

test('nothing is sold while the reseller is down, even on an open intent', async () => {
    const request = { installId: randomUUID(), vin: civic.vin };

    await client.createIntent(request);
    standIns.answer('/query', 500, { success: false, error: '' });
    await assert.rejects(client.createIntent(request), {
        code: 'provider_unavailable',
    });
});
