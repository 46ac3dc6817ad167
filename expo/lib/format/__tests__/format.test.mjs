import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMake } from '../car-name.js';
import { formatCostRange } from '../numbers.js';
import { toSentenceCase } from '../text.js';

test("NHTSA's capitals become readable", () => {
    assert.deepEqual(
        [
            'HONDA',
            'BMW',
            'GMC',
            'KIA',
            'MERCEDES-BENZ',
            'LAND ROVER',
            'MCLAREN',
        ].map(formatMake),
        [
            'Honda',
            'BMW',
            'GMC',
            'Kia',
            'Mercedes-Benz',
            'Land Rover',
            'McLaren',
        ],
    );
    assert.equal(
        toSentenceCase('ELECTRONIC STABILITY CONTROL (ESC)'),
        'Electronic stability control (ESC)',
    );
});

test('an unknown repair cost is never $0', () => {
    const ranges = [
        [null, null],
        [0, 0],
        [null, 300],
        [200, null],
        [200, 300],
    ].map(([costLow, costHigh]) => formatCostRange({ costLow, costHigh }));

    assert.deepEqual(ranges, [
        'Not estimated',
        'Not estimated',
        'Up to $300',
        'From $200',
        '$200 to $300',
    ]);
});
