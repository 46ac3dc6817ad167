import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeCheckDigit, hasValidCheckDigit } from '@lotlamp/common/vin.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import fc from 'fast-check';
import {
    anyVin,
    checkProperty,
} from '../../../../test/support/check-property.mjs';
import { formatCarName } from '../../format/car-name.js';
import {
    findDifferingIndexes,
    findVinWarning,
    suggestRepairs,
} from '../doubt-vin.js';
import { identifyVin } from '../identify-vin.js';
import { loadVinTable } from '../vin-table.generated.js';

const { civic, f250, telluride, i4, eclipse, wrangler, european } = SAMPLE_CARS;

for (const { vin, name } of [civic, f250, telluride, i4, eclipse, wrangler]) {
    test(`names the ${name} on the device`, () =>
        assert.equal(formatCarName(identifyVin(vin)), name));
}

test('position 7 tells 1993 from 2023', () =>
    assert.equal(identifyVin('JT2AE09W4P0099001').year, 1993));

test("no year is read from a European VIN's tenth character", () => {
    assert.equal(identifyVin(european.vin), null);
    assert.equal(identifyVin('WDD2470031J099001'), null);
});

test('when two models fit, only the make is named', () => {
    assert.deepEqual(identifyVin('1GTW7FCA4E1999001'), {
        year: null,
        make: 'GMC',
        model: null,
    });
});

test('doubts are warnings, strongest first', () => {
    const withCheckDigit = (vin) =>
        vin.slice(0, 8) + computeCheckDigit(vin) + vin.slice(9);

    assert.deepEqual(
        [
            civic.vin,
            european.vin,
            withCheckDigit('WBAUD91000P999001'),
            '1'.repeat(17),
        ].map(findVinWarning),
        [null, 'check-digit', 'no-year', 'unknown-maker'],
    );
});

test('a look-alike misread is offered its original first', () => {
    for (const misread of [
        'L9XFB2F54FE999001',
        '19XF82F54FE999001',
        '19XFB2FS4FE999001',
        '19XFB2F54FE999D01',
    ]) {
        assert.equal(suggestRepairs(misread)[0], civic.vin);
    }
});

test('nothing is offered for a sound VIN, or one that the table cannot name', () => {
    assert.deepEqual([civic.vin, european.vin].map(suggestRepairs), [[], []]);
});

test('whatever follows a real maker code, a repair is one character away and passes the check', () => {
    checkProperty(
        fc.constantFrom(...Object.keys(loadVinTable().makers)),
        anyVin,
        (maker, rest) => {
            const vin = maker.slice(0, 3) + rest.slice(3);
            const repairs = suggestRepairs(vin);

            assert.ok(
                repairs.length <= 3 &&
                    repairs.every(
                        (repair) =>
                            hasValidCheckDigit(repair) &&
                            findDifferingIndexes(vin, repair).length === 1,
                    ),
            );
        },
    );
});

test('every maker in the table can be looked up in every year', () => {
    for (const maker of Object.keys(loadVinTable().makers)) {
        for (const yearCode of 'ABCDEFGHJKLMNPRSTVWXY123456789') {
            for (const descriptor of ['AAA1A', 'AAAAA']) {
                assert.doesNotThrow(() =>
                    identifyVin(
                        `${maker.slice(0, 3)}${descriptor}0${yearCode}A${maker.slice(3).padEnd(6, '0')}`,
                    ),
                );
            }
        }
    }
});
