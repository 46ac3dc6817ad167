import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anyVin, checkProperty } from '../../test/support/check-property.mjs';
import { computeCheckDigit, hasValidCheckDigit, isVin } from '../vin.js';

test('the check digit follows the federal rule, X included', () => {
    assert.equal(computeCheckDigit('1M8GDM9AXKP042788'), 'X');
    assert.equal(hasValidCheckDigit('19XFB2F54FE999001'), true);
    assert.equal(hasValidCheckDigit('WVGZZZ5NZJM999008'), false);
});

test('a VIN is 17 capitals and digits without I, O or Q', () => {
    for (const text of [
        '19XFB2F54FE99900',
        '19XFB2F54FE9990O1',
        '19xfb2f54fe999001',
        '19XFB2F54FE999001\n',
        ['19XFB2F54FE999001'],
        undefined,
    ]) {
        assert.equal(isVin(text), false);
    }
});

test('changing one digit of the serial always changes the check digit', () => {
    checkProperty(anyVin, fc.integer({ min: 1, max: 9 }), (vin, step) => {
        const changed = vin.slice(0, 16) + ((Number(vin[16]) + step) % 10);

        assert.notEqual(computeCheckDigit(changed), computeCheckDigit(vin));
    });
});
