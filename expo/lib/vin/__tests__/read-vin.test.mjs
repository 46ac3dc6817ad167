import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isVin } from '@lotlamp/common/vin.js';
import fc from 'fast-check';
import {
    anyVin,
    checkProperty,
} from '../../../../test/support/check-property.mjs';
import {
    findBarcodeVins,
    MAX_PASTE_LENGTH,
    readRecognisedVin,
    readTypedVin,
} from '../read-vin.js';

const VIN = '19XFB2F54FE999001';
const OTHER = '5XYP3DHC7NG999004';

const AS_PEOPLE_GIVE_IT = {
    'lower case': VIN.toLowerCase(),
    'spaces and dashes': ' 19X FB2F54-FE–999001\r\n',
    'a label': `Vin#${VIN}.`,
    'a label and spaces': 'VIN: 19X FB2F54 FE999001',
    'a label run into it': `VIN${VIN}`,
    'invisible marks inside': '\u200E19XFB2\u200BF54FE999001\uFEFF',
    'an invisible mark as its only edge': `stock\u200B${VIN}\u200Bsedan`,
    'full-width characters': '１９ＸFB2F54FE999００１',
    'a link': `https://cars.example/used/${VIN.toLowerCase()}/?ad=12345678901234567`,
    'a link inside a link': `https://go.example/?to=cars.example%2F${VIN}%3Fref%3D1`,
    'the same VIN twice': `${VIN} (VIN ${VIN})`,
    '100 KB of text': `${'One owner, new tires. '.repeat(4700)}${VIN}`,
};

for (const [form, text] of Object.entries(AS_PEOPLE_GIVE_IT)) {
    test(`finds the VIN despite ${form}`, () =>
        assert.equal(readTypedVin(text).vin, VIN));
}

for (const [text, problem, choices] of [
    ['', 'empty', []],
    [VIN.slice(1), 'too-short', []],
    [`${VIN}7`, 'too-long', []],
    ['19XFB2F54FE9990O1', 'illegal-character', [VIN]],
    ['19XFВ2F54FE999001', 'illegal-character', [VIN]],
    ['Selling 19XFB2F54FE999Q0I today', 'illegal-character', [VIN]],
    ['19XFB2F54FE9990?1', 'illegal-character', []],
    [`${VIN}, or else ${OTHER}`, 'several-vins', [VIN, OTHER]],
    [VIN.padEnd(MAX_PASTE_LENGTH + 1), 'too-much-text', []],
]) {
    test(`"${text.slice(0, 45).trim()}" is ${problem}`, () => {
        const reading = readTypedVin(text);

        assert.deepEqual(
            [reading.vin, reading.problem, reading.choices],
            [null, problem, choices],
        );
    });
}

test('an O is marked before the VIN is complete', () =>
    assert.deepEqual(readTypedVin('19o').illegalIndexes, [2]));

test('a barcode loses its padding, and a long number yields nothing', () => {
    for (const payload of [
        `I${VIN}`,
        `I${VIN}I`,
        `*${VIN}*`,
        `${VIN}\0`,
        `${VIN},2015,AB1`,
    ]) {
        assert.deepEqual(findBarcodeVins(payload), [VIN]);
    }

    for (const payload of [
        `7${VIN}`,
        '12345678901234567',
        `I${VIN.slice(1)}`,
        'https://cars.example',
    ]) {
        assert.deepEqual(findBarcodeVins(payload), []);
    }
});

test('text from a photo maps O and I, but not Q', () => {
    assert.equal(readRecognisedVin('V.I.N. I9XFB2F54FE999OO1 SEDAN').vin, VIN);
    assert.deepEqual(readRecognisedVin('19XFB2F54FE999QO1').choices, [VIN]);
});

test('any VIN is found between any words', () => {
    checkProperty(
        anyVin,
        fc.lorem(),
        fc.constantFrom(' ', '\n', '/', '=', '"', ', '),
        (vin, words, edge) => {
            assert.equal(
                readTypedVin([words, vin.toLowerCase(), words].join(edge)).vin,
                vin,
            );
        },
    );
});

test('any text gives either a VIN or a problem', () => {
    checkProperty(
        fc.fullUnicodeString({ minLength: 15, maxLength: 19 }),
        (text) => {
            const { vin, problem } = readTypedVin(text);

            assert.equal(isVin(vin), problem === null);
        },
    );
});
