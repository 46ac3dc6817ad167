import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import fc from 'fast-check';
import { checkProperty } from '../../test/support/check-property.mjs';
import { reportOf } from '../../test/support/sample-report.mjs';
import { normalizeReport } from '../providers/vinaudit/normalize-report.js';
import {
    normalizeDepreciation,
    normalizeMarketValue,
} from '../providers/vinaudit/normalize-valuation.js';

const milesOf = (reply) =>
    normalizeReport(reply).odometerReadings.map(({ miles }) => miles);

test('placeholders are not odometer readings', () => {
    const titles = ['', '0', '999999', 'EXEMPT', null, '8', '59,396'].map(
        (meter) => ({ meter, meter_unit: 'M' }),
    );

    assert.deepEqual(
        milesOf({
            titles: [
                ...titles,
                { meter: '100000', meter_unit: 'K' },
                { meter: '70', meter_unit: 'H' },
            ],
        }),
        [8, 59_396, 62_137],
    );
});

test('auction readings keep their decimal point, and are skipped unless actual', () => {
    assert.deepEqual(
        milesOf({
            salvage: [
                { odometer: '31200.0 mi (ACTUAL)' },
                { milage: '45100 mi' },
                { odometer: '12 mi (NOT ACTUAL)' },
            ],
        }),
        [31_200, 45_100],
    );
});

test('both spellings of the lien list are read, and an event reported twice is one', () => {
    const jsi = ['SOLD', 'TO BE DETERMINED'].map((disposition) => ({
        date: '2020-01-02',
        vehicle_disposition: disposition,
    }));
    const report = normalizeReport({ lien: [{ record_type: 'Lien' }], jsi });

    assert.deepEqual(
        [
            report.lienRecords.length,
            report.totalLossRecords.length,
            report.salvage,
        ],
        [1, 1, true],
    );
});

test('a reply with no sections knows nothing', () =>
    assert.deepEqual([...new Set(Object.values(normalizeReport({})))], [null]));

test('any reply becomes a report that the app accepts, with no adverse row lost', () => {
    const row = fc.oneof(
        fc.jsonValue({ maxDepth: 1 }),
        fc.dictionary(
            fc.constantFrom(
                'date',
                'meter',
                'meter_unit',
                'brand_code',
                'milage',
                'state',
            ),
            fc.jsonValue({ maxDepth: 0 }),
        ),
    );

    checkProperty(
        fc.dictionary(
            fc.constantFrom(...Object.keys(SAMPLE_CARS.civic.history)),
            fc.array(row, { maxLength: 3 }),
        ),
        (history) => {
            const report = reportOf({ vin: SAMPLE_CARS.civic.vin, history });

            assert.deepEqual(
                [
                    report.theftRecords,
                    report.totalLossRecords,
                    report.accidentRecords,
                ].map((rows) => rows?.length > 0),
                [history.thefts, history.jsi, history.accidents].map(
                    (rows) => rows?.length > 0,
                ),
            );
        },
    );
});

test('a market value is whole dollars, and a broken one is an error', () => {
    assert.deepEqual(
        normalizeMarketValue({
            prices: { below: -20.2, average: '900.5', above: 1820.7 },
        }),
        { low: 0, mean: 901, high: 1821, mileageUsed: null },
    );

    for (const prices of [
        undefined,
        { below: 0, average: 0, above: 0 },
        { below: null, average: 5, above: 9 },
    ]) {
        assert.throws(() => normalizeMarketValue({ prices }));
    }
});

test('a missing or all-zero depreciation series is none', () => {
    assert.deepEqual(
        [undefined, [0, 0], [900.4, 700]].map((series) =>
            normalizeDepreciation({ depreciation_cost: series }),
        ),
        [null, null, [900, 700]],
    );
});
