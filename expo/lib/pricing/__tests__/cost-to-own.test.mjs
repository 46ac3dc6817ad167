import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/check-property.mjs';
import { formatDollarsAndCents } from '../../format/numbers.js';
import { readCostTexts, suggestCostTexts } from '../cost-assumptions.js';
import { estimateCostToOwn } from '../cost-to-own.js';

const ASSUMPTIONS = {
    price: 20_000,
    years: 3,
    milesPerYear: 10_000,
    mpg: 25,
    fuelPrice: 3.5,
    insurance: 1200,
    maintenance: 500,
};
const resalesOf = ({ yearly }) => yearly.map(({ resale }) => resale);

test('resale is the exact product, truncated to dollars', () => {
    const estimate = estimateCostToOwn(ASSUMPTIONS);

    assert.deepEqual(resalesOf(estimate), [17_000, 14_450, 12_282]);
    assert.deepEqual(
        [
            estimate.fuelPerYear,
            estimate.totalCost,
            formatDollarsAndCents(estimate.costPerMile),
        ],
        [1400, 17_018, '$0.57'],
    );
});

test("the provider's series comes first, then 15% a year", () => {
    assert.deepEqual(
        resalesOf(estimateCostToOwn(ASSUMPTIONS, [6000, 4000])),
        [14_000, 10_000, 8500],
    );
});

test('a series that would use up the whole price is set aside', () => {
    assert.deepEqual(
        estimateCostToOwn(ASSUMPTIONS, [15_000, 5000]),
        estimateCostToOwn(ASSUMPTIONS),
    );
});

test('an electric car pays for 33.7 kWh a gallon', () => {
    assert.equal(
        estimateCostToOwn({
            ...ASSUMPTIONS,
            isElectric: true,
            mpg: 100,
            fuelPrice: 0.2,
        }).fuelPerYear,
        674,
    );
});

test('a saved estimate comes back as it was typed', () => {
    const saved = {
        ...ASSUMPTIONS,
        mpg: 27.5,
        fuelPrice: 3.499,
        isElectric: false,
    };

    assert.deepEqual(
        readCostTexts(suggestCostTexts({ saved, isElectric: false }), saved)
            .assumptions,
        saved,
    );
});

test('resale follows the formula to the dollar, and cost only grows', () => {
    checkProperty(
        fc.integer({ min: 1, max: 5_000_000 }),
        fc.integer({ min: 1, max: 10 }),
        (price, years) => {
            const { yearly } = estimateCostToOwn({
                ...ASSUMPTIONS,
                price,
                years,
            });

            assert.equal(yearly.length, years);

            for (const { year, resale, cumulativeCost } of yearly) {
                assert.ok(
                    Math.abs(price * 0.85 ** year - resale - 0.5) < 0.501,
                );
                assert.ok(
                    cumulativeCost > (yearly[year - 2]?.cumulativeCost ?? 0),
                );
            }
        },
    );
});
