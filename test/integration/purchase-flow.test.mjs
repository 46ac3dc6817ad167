import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { AppError } from '@lotlamp/app/lib/errors/app-error.js';
import { describeRestore } from '@lotlamp/app/lib/purchases/describe-restore.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { createPhone } from '../support/buyers-phone.mjs';
import { PROOF_WRITERS, useBackend } from '../support/use-backend.mjs';

const { civic, lexus, eclipse, wrangler } = SAMPLE_CARS;
const { client: relay } = await useBackend();
const down = () => Promise.reject(new AppError('relay_unavailable'));
const restore = async (app) =>
    describeRestore(await app.restore(() => {})).text;

for (const platform of ['ios', 'android']) {
    const onPhone = (name, check) =>
        test(`${platform}: ${name}`, async () => {
            const phone = await createPhone({ platform, relay });

            await check(phone, phone.launch());
        });

    onPhone(
        'cancel, failure and no records charge nothing and add nothing',
        async (phone, app) => {
            assert.equal((await app.buy(eclipse.vin)).outcome, 'noRecords');
            phone.choice = 'cancel';
            assert.equal((await app.buy(civic.vin)).outcome, 'cancelled');
            phone.choice = 'fail';
            assert.match((await app.buy(civic.vin)).message, /declined/);
            assert.deepEqual(
                [
                    await phone.billing.countCharges(),
                    await phone.storage.garage.list(),
                ],
                [0, []],
            );
        },
    );

    onPhone('two Buys at once charge once', async (phone, app) => {
        await Promise.all([
            app.buy(civic.vin),
            app.drain(),
            app.buy(civic.vin),
        ]);
        assert.equal(await phone.billing.countCharges(), 1);
    });

    onPhone(
        'an outage leaves the car paid for, blocks a second charge, and mends at the next launch',
        async (phone) => {
            const cutOff = phone.launch({
                relay: { ...relay, verifyReceipt: down },
            });

            await assert.rejects(cutOff.buy(civic.vin));
            await assert.rejects(cutOff.buy(lexus.vin));
            assert.equal(await phone.statusOf(civic), 'pending');
            await phone.launch().drain();
            assert.deepEqual(
                [
                    await phone.billing.countCharges(),
                    await phone.listReportVins(),
                ],
                [1, [civic.vin]],
            );
        },
    );

    onPhone(
        'a rejected proof is kept, and is not paid for again even after a reinstall',
        async (phone, app) => {
            phone.writeProof = () => 'unreadable';
            assert.equal((await app.buy(civic.vin)).outcome, 'failed');
            await assert.rejects(app.buy(lexus.vin), {
                code: 'earlier_purchase_open',
            });
            await phone.reinstall();
            assert.equal(
                (await phone.launch().buy(civic.vin)).outcome,
                'failed',
            );
            phone.writeProof = PROOF_WRITERS[platform];
            assert.equal(
                (await phone.launch().checkPayment(civic.vin)).outcome,
                'verified',
            );
            assert.equal(await phone.billing.countCharges(), 1);
        },
    );

    onPhone('a refund frees the car to be bought again', async (phone, app) => {
        await assert.rejects(
            phone
                .launch({ relay: { ...relay, verifyReceipt: down } })
                .buy(civic.vin),
        );
        phone.writeProof = (order) =>
            PROOF_WRITERS[platform]({ ...order, state: 'refunded' });
        assert.equal((await app.checkPayment(civic.vin)).outcome, 'refunded');
        assert.deepEqual(
            [await phone.statusOf(civic), await phone.billing.listUnfinished()],
            [undefined, []],
        );
    });

    onPhone(
        'a purchase that waits for approval unlocks once it is approved',
        async (phone, app) => {
            phone.choice = 'pend';
            assert.equal(
                (await app.buy(civic.vin)).outcome,
                'awaitingApproval',
            );
            await phone.billing.approvePending();
            await app.drain();
            assert.deepEqual(await phone.listReportVins(), [civic.vin]);
        },
    );

    onPhone(
        'Restore counts what came back and what did not, with or without the store',
        async (phone, app) => {
            assert.equal(
                await restore(app),
                'No purchases found for this phone or store account.',
            );
            await app.buy(civic.vin);
            await app.buy(wrangler.vin);
            await phone.reinstall();
            assert.match(
                await restore(phone.launch({ billing: { restore: down } })),
                /^1 report restored. 1 report couldn't be downloaded. The app store didn't answer/,
            );
            assert.equal(
                await restore(phone.launch()),
                '1 report restored. 1 report was already on this phone.',
            );
            assert.equal(await phone.billing.countCharges(), 2);
        },
    );

    onPhone(
        'a backup on a new phone downloads a report by its saved proof',
        async (phone, app) => {
            await app.buy(civic.vin);
            phone.installId = randomUUID();
            await app.downloadReport(civic.vin);
            assert.deepEqual(await phone.listReportVins(), [civic.vin]);
        },
    );
}

test('a second approval for one car pays for the next car', async () => {
    const phone = await createPhone({ platform: 'ios', relay });
    const app = phone.launch();

    phone.choice = 'pend';
    await app.buy(civic.vin);
    await app.buy(civic.vin);
    await phone.billing.approvePending();
    assert.match(await restore(app), /1 purchase is unused/);
    assert.equal((await app.buy(eclipse.vin)).outcome, 'noRecords');
    assert.equal((await app.buy(lexus.vin)).outcome, 'verified');
    await app.downloadReport(lexus.vin);
    assert.deepEqual(
        [await phone.billing.countCharges(), await phone.listReportVins()],
        [2, [civic.vin, lexus.vin]],
    );
});
