import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_ANSWERS } from '@lotlamp/dev/sample-cars/answers.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { openPhoneStorage } from '../../../../test/support/phone-storage.mjs';
import { reportOf } from '../../../../test/support/sample-report.mjs';
import { normalizeDecode } from '../../nhtsa/normalize-decode.js';
import { checkPrice } from '../../pricing/price-check.js';
import { DAY_MS, isExpired } from '../cache-store.js';

const { civic, lexus } = SAMPLE_CARS;
const DIAGNOSIS = {
    kind: 'damage',
    image: 'jpeg',
    answer: SAMPLE_ANSWERS.damage,
};

async function storeEverything({ storage }, car) {
    const { vin } = car;

    await storage.cache.noteLookup(vin, normalizeDecode(car.decode));
    await storage.unlocks.record(vin, 'verified', { proof: 'proof' });
    await storage.reports.save(reportOf(car));
    await storage.reports.saveFinding(vin, {
        category: 'title',
        text: 'A finding',
        status: 'pass',
        included: false,
    });
    await storage.pricing.savePriceCheck(
        vin,
        checkPrice({ askingPrice: 9000, marketMean: 10_000 }),
    );
    await storage.pricing.saveCostEstimate(vin, {
        assumptions: {},
        estimate: {},
    });
    await storage.diagnoses.attach(vin, DIAGNOSIS);
    await storage.inspections.savePhoto(vin, {
        checkId: 'rust',
        image: 'jpeg',
    });
    await storage.inspections.saveAnswer(vin, {
        checkId: 'paint',
        note: 'A note',
    });
}

function tablesHolding({ sqlite }, vin) {
    const tables = sqlite
        .exec("SELECT name FROM sqlite_master WHERE type = 'table'")[0]
        .values.flat();

    return tables.filter((table) =>
        JSON.stringify(sqlite.exec(`SELECT * FROM ${table}`)).includes(vin),
    );
}

test('a car reads back with all that belongs to it', async () => {
    const phone = await openPhoneStorage();

    await storeEverything(phone, lexus);
    await storeEverything(phone, civic);

    const car = await phone.storage.garage.readCar(civic.vin);

    assert.deepEqual(
        [
            car.report,
            car.untickedFindings,
            car.costEstimate.estimate,
            car.unlock.proof,
        ],
        [reportOf(civic), ['A finding'], {}, 'proof'],
    );
    assert.deepEqual(
        [
            car.entry.askingPrice,
            car.priceChecks.length,
            car.diagnoses[0].costLow,
            car.answers.paint.note,
        ],
        [9000, 1, 450, 'A note'],
    );
});

test('deleting a car leaves only its unlock, and spares other cars', async () => {
    const phone = await openPhoneStorage();

    await storeEverything(phone, civic);
    await storeEverything(phone, lexus);
    await phone.storage.garage.remove(civic.vin);
    assert.deepEqual(tablesHolding(phone, civic.vin), ['unlocks']);
    assert.deepEqual(
        [tablesHolding(phone, lexus.vin).length, phone.photos.size],
        [9, 2],
    );

    await phone.storage.unlocks.record(civic.vin, 'verified');
    assert.deepEqual(tablesHolding(phone, civic.vin), ['unlocks']);
});

test('Clear cache spares the Garage, its names, reports, unlocks and settings', async () => {
    const phone = await openPhoneStorage();
    const { cache, garage, settings } = phone.storage;

    await storeEverything(phone, civic);
    await settings.setPhotoConsent(true);
    await cache.write(
        { subject: civic.vin, topic: 'recalls' },
        { value: [], fetchedAt: 5 },
    );
    assert.deepEqual(await cache.read(civic.vin), {
        recalls: { value: [], fetchedAt: 5 },
    });
    await cache.clear();

    const [{ model, report, unlockStatus }] = await garage.list();

    assert.deepEqual(
        [await cache.read(civic.vin), await cache.listRecentLookups()],
        [{}, []],
    );
    assert.deepEqual(
        [model, report, unlockStatus, await settings.hasPhotoConsent()],
        ['Civic', reportOf(civic), 'verified', true],
    );
});

test('a car saved twice at once is one entry, and gets its name when it is decoded', async () => {
    const { storage } = await openPhoneStorage();

    await Promise.all([
        storage.garage.save(civic.vin),
        storage.garage.save(civic.vin, { note: "'); DROP TABLE reports; --" }),
    ]);
    await storage.cache.noteLookup(civic.vin, normalizeDecode(civic.decode));
    await storage.cache.noteLookup(civic.vin, undefined);
    assert.deepEqual(
        (await storage.garage.list()).map(({ model, note }) => [model, note]),
        [['Civic', "'); DROP TABLE reports; --"]],
    );
});

test('a failed save leaves no row or file, and does not take a neighbour with it', async () => {
    const { storage, photos } = await openPhoneStorage();

    await Promise.all([
        assert.rejects(
            storage.diagnoses.attach(civic.vin, { ...DIAGNOSIS, answer: {} }),
            { code: 'save_failed' },
        ),
        storage.garage.save(lexus.vin),
    ]);
    assert.deepEqual(
        [(await storage.garage.list()).map(({ vin }) => vin), photos.size],
        [[lexus.vin], 0],
    );
});

test('an answer keeps its other fields, and a replaced photo loses its file', async () => {
    const {
        storage: { inspections, garage },
        photos,
    } = await openPhoneStorage();

    await inspections.savePhoto(civic.vin, { checkId: 'rust', image: 'first' });
    await inspections.saveAnswer(civic.vin, {
        checkId: 'rust',
        result: 'concern',
    });
    await inspections.savePhoto(civic.vin, {
        checkId: 'rust',
        image: 'second',
    });

    const { rust } = (await garage.readCar(civic.vin)).answers;

    assert.deepEqual(
        [rust.result, [...photos]],
        ['concern', [[rust.photoName, 'second']]],
    );
});

test('a verified unlock is never set back, and keeps its proof', async () => {
    const { unlocks } = (await openPhoneStorage()).storage;

    await unlocks.record(civic.vin, 'verified', { proof: 'first' });

    for (const status of ['awaitingApproval', 'pending', 'failed']) {
        await unlocks.record(civic.vin, status, { proof: 'second' });
    }

    await unlocks.record(civic.vin, 'verified');

    const { status, proof } = await unlocks.find(civic.vin);

    assert.deepEqual([status, proof], ['verified', 'first']);
});

test('a cache expires on time, and when the clock was set back', () => {
    const at = (now) =>
        isExpired({ fetchedAt: DAY_MS, lifetimeMs: DAY_MS, now });

    assert.deepEqual([2 * DAY_MS - 1, 2 * DAY_MS, 0].map(at), [
        false,
        true,
        true,
    ]);
});
