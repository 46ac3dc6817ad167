import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TROUBLE_CODE_PATTERN } from '@lotlamp/common/contract/assessments.js';
import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/check-property.mjs';
import { listTroubleCodes } from '../code-table.js';
import { lookUpCode } from '../look-up-code.js';
import { readCodes } from '../read-codes.js';

for (const [code, definition] of Object.entries({
    P0301: 'Cylinder 1 misfire',
    P0310: 'Cylinder 10 misfire',
    P0174: 'Fuel mixture (bank 2): too lean',
    P0158: 'Oxygen sensor (bank 2, sensor 2): circuit reads high',
    P0420: 'Catalytic converter (bank 1): efficiency below its limit',
    P0A80: 'Drive battery: needs replacing',
    P2763: 'Torque converter clutch pressure solenoid: circuit reads high',
    U0121: 'Anti-lock brake (ABS) module: contact lost',
    U0200: 'Door module B: contact lost',
})) {
    test(`${code} is ${definition}`, () =>
        assert.equal(lookUpCode(code).definition, definition));
}

test('the table has over 2,400 well-formed codes, and no two families overlap', () => {
    const codes = listTroubleCodes().map(({ code }) => code);

    assert.ok(codes.length > 2400);
    assert.equal(
        new Set(codes.filter((code) => TROUBLE_CODE_PATTERN.test(code))).size,
        codes.length,
    );
});

test("a maker's own code says so, and still names its system", () => {
    for (const [code, system] of [
        ['P1456', 'Powertrain'],
        ['P3100', 'Powertrain'],
        ['B1342', 'Body'],
        ['C1201', 'Chassis'],
        ['U2100', 'Network'],
    ]) {
        assert.deepEqual(
            [lookUpCode(code).definition, lookUpCode(code).system.name],
            [null, system],
        );
        assert.match(lookUpCode(code).absence, /maker's own/);
    }
});

test('codes are read as people and readers write them', () => {
    assert.deepEqual(readCodes(' p0301 ').codes, ['P0301']);
    assert.deepEqual(
        readCodes(
            'Stored: P0420 (B1S2, B1 bad), p 0171\nPending: U-0100; P030100, P0420',
        ),
        {
            codes: ['P0420', 'P0171', 'U0100', 'P0301'],
            mistyped: [],
            problem: null,
        },
    );
});

test('a mistyped code is reported beside the good ones, never corrected', () => {
    assert.deepEqual(readCodes('P0171 PO3O1 POA80 P04'), {
        codes: ['P0171'],
        mistyped: [
            { word: 'PO3O1', suggestion: 'P0301' },
            { word: 'POA80', suggestion: 'P0A80' },
            { word: 'P04', suggestion: null },
        ],
        problem: 'malformed',
    });
});

test('other text is refused with its cause', () => {
    const many = listTroubleCodes()
        .slice(0, 51)
        .map(({ code }) => code)
        .join();

    assert.deepEqual(
        ['P4301', 'XP0301', 'hello', 'x'.repeat(10_001), many].map(
            (text) => readCodes(text).problem,
        ),
        [
            'malformed',
            'malformed',
            'malformed',
            'too-much-text',
            'too-many-codes',
        ],
    );
});

test('any list of codes is read back whole', () => {
    checkProperty(
        fc.uniqueArray(fc.stringMatching(TROUBLE_CODE_PATTERN)),
        fc.constantFrom(' ', ',', '\n', ' / '),
        (codes, separator) => {
            assert.deepEqual(
                readCodes(codes.join(separator).toLowerCase()).codes,
                codes,
            );
        },
    );
});
