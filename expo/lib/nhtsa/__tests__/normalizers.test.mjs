import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/check-property.mjs';
import { summarizeComplaints } from '../complaints.js';
import { normalizeDecode } from '../normalize-decode.js';
import { readDayFirstDate, readMonthFirstDate } from '../wire-values.js';

const { civic, f250, i4, telluride } = SAMPLE_CARS;

test('specs are made readable', () => {
    const read = ({ decode }) => {
        const { engine, bodyClass, driveType, plantCountry } =
            normalizeDecode(decode);

        return [engine, bodyClass, driveType, plantCountry];
    };

    assert.deepEqual(read(f250), [
        '6.7 L V8, 440 hp',
        'Pickup',
        '4WD',
        'United States',
    ]);
    assert.deepEqual(read(i4), [
        'Electric, single motor',
        'Hatchback',
        'RWD',
        'Germany',
    ]);
    assert.equal(read(telluride)[1], 'SUV');
    assert.deepEqual(
        read({
            decode: {
                DisplacementL: '2.998832712',
                Turbo: 'Yes',
                DriveType: 'Not Applicable',
                PlantCountry: '',
            },
        }),
        ['3.0 L turbo', null, null, null],
    );
});

test('a decode is clean only with exactly code 0 and a full name', () => {
    const isPartial = (changes) =>
        normalizeDecode({ ...civic.decode, ...changes }).isPartial;

    assert.deepEqual(
        [{}, { ErrorCode: '0,14' }, { ErrorCode: '1' }, { Model: '' }].map(
            isPartial,
        ),
        [false, true, true, true],
    );
});

test('a hybrid is known by its second fuel, and is not taken for electric', () => {
    assert.equal(
        normalizeDecode({
            FuelTypePrimary: 'Gasoline',
            FuelTypeSecondary: 'Electric',
        }).fuelType,
        'Gasoline, hybrid',
    );
    assert.equal(
        normalizeDecode({ FuelTypePrimary: 'Electric', DisplacementL: '1.4' })
            .powertrain,
        'hybrid',
    );
});

test('whatever a field holds, no spec prints as junk', () => {
    checkProperty(
        fc.dictionary(
            fc.constantFrom(...Object.keys({ ...f250.decode, ...i4.decode })),
            fc.jsonValue({ maxDepth: 1 }),
        ),
        (row) => {
            assert.doesNotMatch(
                JSON.stringify(normalizeDecode(row)),
                /NaN|undefined|\[object/,
            );
        },
    );
});

test('recall dates are day first, and complaint dates month first', () => {
    assert.deepEqual(
        ['04/09/2025', '31/02/2025', undefined].map(readDayFirstDate),
        ['2025-09-04', null, null],
    );
    assert.equal(readMonthFirstDate('04/09/2025'), '2025-04-09');
});

test('complaints are counted by component, newest examples first', () => {
    const summary = summarizeComplaints([
        {
            odiNumber: 1,
            components: 'FUEL SYSTEM, GASOLINE,ENGINE',
            crash: true,
            fire: false,
            numberOfInjuries: 2,
            dateComplaintFiled: '12/01/2020',
            summary: 'Older',
        },
        {
            odiNumber: 2,
            components: 'ENGINE',
            crash: false,
            fire: false,
            numberOfInjuries: 1,
            dateComplaintFiled: '01/02/2021',
            summary: 'Newer',
        },
    ]);

    assert.deepEqual(summary.components, [
        { name: 'Engine', count: 2 },
        { name: 'Fuel system, gasoline', count: 1 },
    ]);
    assert.deepEqual(
        [summary.crashes, summary.fires, summary.injuries, summary.deaths],
        [1, 0, 3, null],
    );
    assert.deepEqual(
        summary.recent.map((complaint) => complaint.summary),
        ['Newer', 'Older'],
    );
});
