import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { createPhone } from '../support/buyers-phone.mjs';
import { useBackend } from '../support/use-backend.mjs';

const { civic, lexus } = SAMPLE_CARS;
const { standIns, client: relay } = await useBackend();

const STEPS = [
    'createIntent',
    'saveIntent',
    'purchase',
    'record',
    'verifyReceipt',
    'record',
    'finish',
    'getReport',
    'save',
];

/** Launches the app so that it dies once `stepCount` steps have taken effect: the last one's answer never arrives. */
function buyAndDie(phone, stepCount) {
    return new Promise((resolve, reject) => {
        const taken = [];
        const mortal = (service) =>
            Object.fromEntries(
                Object.entries(service).map(([name, method]) => [
                    name,
                    async (...args) => {
                        const result = await method(...args);

                        return STEPS.includes(name) &&
                            taken.push(name) === stepCount
                            ? new Promise(() => resolve(taken))
                            : result;
                    },
                ]),
            );
        const { billing, storage } = phone;
        const app = phone.launch({
            relay: mortal(relay),
            billing: mortal(billing),
            storage: {
                unlocks: mortal(storage.unlocks),
                reports: mortal(storage.reports),
            },
        });

        unlock(app, lexus).then(() => resolve(taken), reject);
    });
}

async function unlock(app, { vin }) {
    assert.deepEqual(await app.buy(vin), { outcome: 'verified' });
    await app.downloadReport(vin);
}

// What the buyer does next, and the cars that they then own.
const SEQUELS = {
    'relaunches and taps Buy again': [
        [lexus],
        (phone) => phone.launch().drain(),
    ],
    'buys for another car first': [
        [civic, lexus],
        (phone) => unlock(phone.launch(), civic),
    ],
    'reinstalls the app': [[lexus], (phone) => phone.reinstall()],
};

for (const platform of ['ios', 'android']) {
    for (const [index, step] of STEPS.entries()) {
        for (const [sequel, [cars, carryOn]] of Object.entries(SEQUELS)) {
            test(`${platform}: the app dies after step ${index + 1}, ${step}, and the buyer ${sequel}`, async () => {
                const phone = await createPhone({ platform, relay });

                assert.deepEqual(
                    await buyAndDie(phone, index + 1),
                    STEPS.slice(0, index + 1),
                );
                await carryOn(phone);
                await unlock(phone.launch(), lexus);

                assert.deepEqual(
                    [
                        await phone.billing.countCharges(),
                        standIns.billedIds.size,
                    ],
                    [cars.length, cars.length],
                );
                assert.deepEqual(
                    await phone.listReportVins(),
                    cars.map(({ vin }) => vin),
                );
                assert.deepEqual(
                    (await phone.storage.reports.find(lexus.vin)).titleBrands,
                    ['Salvage', 'Rebuilt'],
                );
                assert.deepEqual(await phone.billing.listUnfinished(), []);
            });
        }
    }
}
