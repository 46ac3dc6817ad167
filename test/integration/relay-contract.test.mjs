import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startAssessment } from '@lotlamp/app/lib/relay/start-assessment.js';
import { reportReply } from '@lotlamp/common/contract/reports.js';
import { drawDentedDoor } from '@lotlamp/dev/harness/pictures.js';
import {
    SAMPLE_ANSWERS,
    SAMPLE_NOTICE,
} from '@lotlamp/dev/sample-cars/answers.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { createCannedRelay } from '@lotlamp/dev/stand-ins/canned-relay.js';
import { createMemoryKeyValue } from '../support/phone-storage.mjs';
import {
    numberedVin,
    useBackend,
    writeReceipt,
} from '../support/use-backend.mjs';

const { civic, lexus, telluride, eclipse, wrangler } = SAMPLE_CARS;
const { client } = await useBackend();
const canned = createCannedRelay({
    keyValue: createMemoryKeyValue(),
    createId: randomUUID,
});
const image = (await drawDentedDoor()).toString('base64');

async function pay(relay, { installId, vin }) {
    const { intentId } = await relay.createIntent({ installId, vin });
    const receipt = writeReceipt('android', {
        installId,
        intentId,
        vin: telluride.vin,
    });

    assert.deepEqual(await relay.verifyReceipt(receipt), {
        status: 'verified',
        vin,
    });

    return receipt;
}

const CONTRACT = {
    async 'values a sample car, and no other'(relay) {
        assert.deepEqual(
            (await relay.getMarketValue({ vin: civic.vin })).marketValue,
            { low: 8600, mean: 10_000, high: 11_400, mileageUsed: 96_000 },
        );
        assert.equal(
            (await relay.getMarketValue({ vin: civic.vin, mileage: 60_400 }))
                .marketValue.mileageUsed,
            60_000,
        );
        assert.equal(
            (await relay.getMarketValue({ vin: numberedVin(1) })).marketValue,
            null,
        );
        assert.deepEqual(
            (await relay.getDepreciation(telluride)).yearlyDepreciation,
            telluride.depreciation,
        );
        assert.equal(
            (await relay.getDepreciation(civic)).yearlyDepreciation,
            null,
        );
    },

    async 'reuses an intent, and sells nothing without records'(
        relay,
        installId,
    ) {
        assert.deepEqual(
            await relay.createIntent({ installId, vin: civic.vin }),
            await relay.createIntent({ installId, vin: civic.vin }),
        );
        assert.deepEqual(
            await relay.createIntent({ installId, vin: eclipse.vin }),
            { status: 'noRecords' },
        );
    },

    async "binds a payment to its intent's car for good"(relay, installId) {
        const receipt = await pay(relay, { installId, vin: lexus.vin });

        assert.equal(
            (await relay.verifyReceipt({ ...receipt, vin: civic.vin })).vin,
            lexus.vin,
        );
        assert.deepEqual(
            (await relay.listUnlocks({ installId })).unlocks.map(
                ({ vin }) => vin,
            ),
            [lexus.vin],
        );
        assert.deepEqual(
            await relay.createIntent({ installId, vin: lexus.vin }),
            { status: 'alreadyUnlocked' },
        );
        await assert.rejects(relay.getReport({ installId, vin: civic.vin }), {
            code: 'not_unlocked',
        });
    },

    async 'answers each state of a payment'(relay) {
        for (const [order, reason] of [
            [{ state: 'pending' }, 'awaiting_payment'],
            [{ state: 'refunded' }, 'refunded'],
            [{ productId: 'other' }, 'rejected'],
            [{}, 'needs_vin'],
        ]) {
            assert.equal(
                (await relay.verifyReceipt(writeReceipt('android', order)))
                    .reason,
                reason,
            );
        }
    },

    async 'serves a report on Retry, with its notice'(relay, installId) {
        const request = { installId, vin: wrangler.vin };

        await pay(relay, request);
        await assert.rejects(relay.getReport(request), {
            code: 'provider_unavailable',
        });

        const { titleBrands, notice } = reportReply.parse(
            await relay.getReport(request),
        );

        assert.deepEqual([titleBrands, notice], [['Flood'], SAMPLE_NOTICE]);
    },

    async 'answers each kind of assessment'(relay) {
        for (const [kind, answer] of Object.entries(SAMPLE_ANSWERS)) {
            assert.deepEqual(
                await relay.assess({ kind, image, code: 'P0301' }),
                { outcome: 'answered', ...answer },
            );
        }
    },
};

for (const [name, relay] of Object.entries({ real: client, canned })) {
    for (const [promise, check] of Object.entries(CONTRACT)) {
        test(`the ${name} relay ${promise}`, () => check(relay, randomUUID()));
    }
}

test('the app gives up at 30 s on a relay that takes 31', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    canned.setModelBehaviour('hang');

    const { result } = startAssessment(canned, { kind: 'damage', image });

    t.mock.timers.tick(30_000);
    await assert.rejects(result, { code: 'assessment_unavailable' });
});
