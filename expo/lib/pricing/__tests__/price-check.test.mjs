import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/check-property.mjs';
import {
    checkPrice,
    findPriceWarning,
    formatDiffAmount,
    formatDiffPercent,
} from '../price-check.js';

const against10000 = (askingPrice) =>
    checkPrice({ askingPrice, marketMean: 10_000 });

for (const [asking, ...expected] of [
    [11_000, 'above', '+1,000', '+10%'],
    [10_501, 'above', '+501', '+5.1%'],
    [10_500, 'fair', '+500', '+5%'],
    [10_000, 'fair', '0', '0%'],
    [9999, 'fair', '−1', '0%'],
    [9500, 'fair', '−500', '−5%'],
    [9499, 'below', '−501', '−5.1%'],
]) {
    test(`${asking} against 10,000 is ${expected.join(' ')}`, () => {
        const check = against10000(asking);

        assert.deepEqual(
            [check.label, formatDiffAmount(check), formatDiffPercent(check)],
            expected,
        );
    });
}

test('a low price is warned of until the title is known, and any price when it is flagged', () => {
    const warns = ([asking, title]) =>
        findPriceWarning(against10000(asking), title) !== null;

    assert.deepEqual(
        [
            [8000, 'noData'],
            [8001, 'noData'],
            [8000, 'pass'],
            [10_000, 'flag'],
        ].map(warns),
        [true, false, false, true],
    );
});

test('the printed percentage never contradicts its label', () => {
    checkProperty(
        fc.integer({ min: 500, max: 200_000 }),
        fc.constantFrom(0.95, 1.05),
        fc.integer({ min: -9, max: 9 }),
        (marketMean, edge, nudge) => {
            const check = checkPrice({
                marketMean,
                askingPrice: Math.round(marketMean * edge) + nudge,
            });

            assert.equal(
                parseFloat(formatDiffPercent(check).slice(1)) <= 5,
                check.label === 'fair',
            );
        },
    );
});
