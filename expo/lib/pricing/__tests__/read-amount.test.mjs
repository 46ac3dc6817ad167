import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/check-property.mjs';
import { formatDollars } from '../../format/numbers.js';
import { AMOUNT_RULES, readAmount, writeAmount } from '../read-amount.js';

const { price, mileage, years, mpg, fuelPrice } = AMOUNT_RULES;

for (const [rule, value, texts] of [
    [
        price,
        11_000,
        [
            '11,000',
            '$11000',
            '11 000',
            '11\u202F000',
            ' $ 11,000.00 ',
            '11k',
            '11000 USD',
            '１１０００',
            '10,999.99',
        ],
    ],
    [mileage, 88_400, ['88,400 miles', '88.4K', '88400.2 mi']],
    [fuelPrice, 3.5, ['3.50', '$3.5', '3,50']],
    [fuelPrice, 3.499, ['3.499']],
]) {
    for (const text of texts) {
        test(`"${text}" is ${value}`, () =>
            assert.deepEqual(readAmount(text, rule), { value, problem: null }));
    }
}

for (const [rule, text, problem] of [
    [price, '', /Enter a number/],
    [price, '0', /greater than 0/],
    [price, '-$500', /greater than 0/],
    [price, '11.000', /thousands or a fraction/],
    [price, '11,00', /commas/],
    [price, '1.100,50', /commas/],
    [price, '1e5', /Enter a number/],
    [price, '99999999', /5,000,000 or less/],
    [price, '9'.repeat(1e6), /too long/],
    [years, '11', /1 to 10/],
    [years, '2.5', /whole number/],
    [mpg, '0.5', /1 to 150/],
    [mpg, '151', /1 to 150/],
]) {
    test(`"${text.slice(0, 12)}" is refused with its cause`, () => {
        assert.equal(readAmount(text, rule).value, null);
        assert.match(readAmount(text, rule).problem, problem);
    });
}

test('a blank optional amount is not zero', () =>
    assert.deepEqual(readAmount(' ', mileage, { isOptional: true }), {
        value: null,
        problem: null,
    }));

test('any price reads back from the ways it is written', () => {
    checkProperty(
        fc.integer({ min: 1, max: price.max }),
        fc.constantFrom(String, writeAmount, formatDollars),
        (dollars, write) => {
            assert.equal(readAmount(write(dollars), price).value, dollars);
        },
    );
});

test('any text gives an amount in range or a problem', () => {
    checkProperty(
        fc.stringMatching(/^[\d,. $k-]{0,9}$/),
        fc.constantFrom(...Object.values(AMOUNT_RULES)),
        (text, rule) => {
            const { value, problem } = readAmount(text, rule);

            assert.ok(
                problem ? value === null : value > 0 && value <= rule.max,
            );
        },
    );
});
