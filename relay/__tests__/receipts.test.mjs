import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createRelayClient } from '@lotlamp/app/lib/relay/client.js';
import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { createAppStoreSigner } from '@lotlamp/dev/stand-ins/app-store-signer.js';
import {
    numberedVin,
    useBackend,
    writeReceipt,
} from '../../test/support/use-backend.mjs';

const { civic, lexus } = SAMPLE_CARS;
const {
    standIns,
    database,
    client,
    startRelay: startInstance,
} = await useBackend();
const connect = async (settings) =>
    createRelayClient({ baseUrl: (await startInstance(settings)).url });
const vinsOf = async (install) =>
    (await client.listUnlocks(install)).unlocks.map(({ vin }) => vin);
const VERIFIED = { status: 'verified', vin: civic.vin };

async function assertUnlocksNothing(receipt, reason) {
    assert.deepEqual(
        [await client.verifyReceipt(receipt), await vinsOf(receipt)],
        [{ status: 'failed', reason }, []],
    );
}

for (const platform of ['ios', 'android']) {
    const receiptOf = (order) =>
        writeReceipt(platform, { vin: civic.vin, ...order });

    test(`${platform}: a made-up proof, another app's, another product's or a refunded one unlocks nothing`, async () => {
        await assertUnlocksNothing(
            { ...receiptOf(), proof: 'made.up.proof' },
            'rejected',
        );
        await assertUnlocksNothing(
            receiptOf({ packageName: 'com.other.app' }),
            'rejected',
        );
        await assertUnlocksNothing(
            receiptOf({ productId: 'other.product' }),
            'rejected',
        );
        await assertUnlocksNothing(
            receiptOf({ state: 'refunded' }),
            'refunded',
        );
    });

    test(`${platform}: one proof, sent 50 times at once with different VINs to two instances, unlocks one VIN`, async () => {
        const clients = [client, await connect()];
        const receipt = receiptOf();
        const replies = await Promise.all(
            Array.from({ length: 50 }, (_, index) =>
                clients[index % 2].verifyReceipt({
                    ...receipt,
                    vin: numberedVin(index),
                    transactionId: `claimed-${index}`,
                }),
            ),
        );
        const vins = await vinsOf(receipt);

        assert.deepEqual(
            [vins.length, [...new Set(replies.map(({ vin }) => vin))]],
            [1, vins],
        );
    });

    test(`${platform}: test purchases are capped by day, and real ones are not`, async () => {
        const capped = await connect({ DAILY_TEST_PURCHASES: '1' });
        const first = receiptOf({ state: 'test' });

        await capped.verifyReceipt(first);
        await assert.rejects(
            capped.verifyReceipt(receiptOf({ state: 'test' })),
            { code: 'budget_spent' },
        );
        assert.deepEqual(
            [
                await capped.verifyReceipt(first),
                await capped.verifyReceipt(receiptOf()),
            ],
            [VERIFIED, VERIFIED],
        );
    });
}

test("Apple: another chain, a changed payload, Xcode's environment and a subscription are rejected", async () => {
    const receipt = writeReceipt('ios', { vin: civic.vin });
    const [header, , signature] = receipt.proof.split('.');
    const otherPayload = writeReceipt('ios', {}).proof.split('.')[1];

    await assertUnlocksNothing(
        {
            ...receipt,
            proof: createAppStoreSigner().writeProof({
                orderId: '1',
                productId: REPORT_PRODUCT_ID,
            }),
        },
        'rejected',
    );
    await assertUnlocksNothing(
        { ...receipt, proof: [header, otherPayload, signature].join('.') },
        'rejected',
    );
    await assertUnlocksNothing(
        writeReceipt('ios', { vin: civic.vin, environment: 'Xcode' }),
        'rejected',
    );
    await assertUnlocksNothing(
        writeReceipt('ios', {
            vin: civic.vin,
            type: 'Auto-Renewable Subscription',
        }),
        'rejected',
    );
});

test("Google: an outage or the relay's own refused credentials never fail a payment", async () => {
    const receipt = writeReceipt('android', { vin: civic.vin });
    const fresh = await connect();

    for (const [path, status, body] of [
        ['/google/token', 400, { error: 'invalid_grant' }],
        ['/androidpublisher', 401, {}],
        ['/androidpublisher', 503, {}],
        ['/androidpublisher', 200, '<html>'],
        [':acknowledge', 400, {}],
    ]) {
        const recover = standIns.answer(path, status, body);

        await assert.rejects(fresh.verifyReceipt(receipt), {
            code: 'store_unavailable',
        });
        recover();
    }

    assert.deepEqual(await fresh.verifyReceipt(receipt), VERIFIED);
});

test('Google: only a paid token is acknowledged, and it still verifies once Google has forgotten it', async () => {
    const [paid, pending] = ['purchased', 'pending'].map((state) =>
        writeReceipt('android', { vin: civic.vin, state }),
    );

    await Promise.all([paid, pending].map(client.verifyReceipt));
    assert.deepEqual(
        [paid, pending].map(({ proof }) =>
            standIns.acknowledgedTokens.has(proof),
        ),
        [true, false],
    );
    standIns.answer('/androidpublisher', 404, {});
    assert.deepEqual(
        await client.verifyReceipt({
            ...paid,
            installId: randomUUID(),
            vin: lexus.vin,
        }),
        VERIFIED,
    );
});

test('a purchase opens on ten installs at most, whose IDs are stored only as hashes', async () => {
    const receipt = writeReceipt('android', { vin: civic.vin });

    for (const installId of [
        receipt.installId,
        ...Array.from({ length: 9 }, () => randomUUID()),
    ]) {
        await client.verifyReceipt({ ...receipt, installId });
    }

    await assertUnlocksNothing(
        { ...receipt, installId: randomUUID() },
        'install_limit',
    );
    assert.deepEqual(await client.verifyReceipt(receipt), VERIFIED);

    const stored = JSON.stringify(
        await database.query(
            'SELECT * FROM grants JOIN purchases ON id = purchase_id',
        ),
    );

    assert.ok(
        !stored.includes(receipt.installId) && !stored.includes(receipt.proof),
    );
});
