import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../test/support/check-property.mjs';
import { findMileageDrop } from '../odometer.js';

const readingsOf = (mileages) =>
    mileages.map((miles, index) => ({ date: `${2000 + index}-06-01`, miles }));

test('the drop runs from the highest earlier reading, in any input order', () => {
    const drop = findMileageDrop(readingsOf([40, 142, 120, 88, 95]).reverse());

    assert.deepEqual([drop.from.miles, drop.to.miles], [142, 88]);
});

test('equal, same-day and undated readings are no drop', () => {
    assert.equal(
        findMileageDrop([
            ...readingsOf([8, 8]),
            { date: '2001-06-01', miles: 20 },
            { date: null, miles: 1 },
        ]),
        null,
    );
});

test('there is a drop exactly when the mileages are out of order', () => {
    checkProperty(fc.array(fc.nat(20), { maxLength: 5 }), (mileages) => {
        const isOutOfOrder = mileages.some(
            (miles, index) => miles < mileages[index - 1],
        );

        assert.equal(
            findMileageDrop(readingsOf(mileages)) !== null,
            isOutOfOrder,
        );
    });
});
