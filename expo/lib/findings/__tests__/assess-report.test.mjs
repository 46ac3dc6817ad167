import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/check-property.mjs';
import { reportOf } from '../../../../test/support/sample-report.mjs';
import { assessReport, listFlags } from '../assess-report.js';

const { civic, lexus, f250, telluride, i4, wrangler } = SAMPLE_CARS;
const statuses = (report, options) =>
    Object.values(assessReport(report, options))
        .map(({ status }) => status)
        .join(' ');

for (const [car, expected] of [
    [civic, 'pass pass pass pass'],
    [lexus, 'flag pass flag pass'],
    [f250, 'pass flag pass pass'],
    [telluride, 'flag pass pass pass'],
    [i4, 'pass noData pass pass'],
    [wrangler, 'flag pass flag pass'],
]) {
    test(`${car.story}: title, odometer, damage and ownership are ${expected}`, () =>
        assert.equal(statuses(reportOf(car)), expected));
}

for (const [change, expected] of [
    [{ checks: [{ brand_code: '88' }] }, 'flag pass flag pass'],
    [{ checks: [{ brand_code: '69' }] }, 'flag flag pass pass'],
    [{ checks: [{ brand_code: '17' }] }, 'flag pass pass flag'],
    [
        { checks: [{ brand_code: '00' }, { brand_code: '68' }] },
        'pass pass pass pass',
    ],
    [{ checks: undefined }, 'noData noData noData noData'],
    [{ clean: false }, 'noData noData noData noData'],
    [{ jsi: [null] }, 'flag pass flag pass'],
    [{ thefts: 'unavailable' }, 'noData pass pass pass'],
    [{ accidents: undefined }, 'pass pass noData pass'],
    [{ titles: [] }, 'pass noData pass noData'],
]) {
    test(`${Object.keys(change)} of ${JSON.stringify(Object.values(change)[0])} gives ${expected}`, () =>
        assert.equal(statuses(reportOf(civic, change)), expected));
}

test('a drop is told in figures', () => {
    assert.equal(
        assessReport(reportOf(f250)).odometer.summary,
        'The reading fell from 142,310 to 88,020 miles between 2019 and 2021.',
    );
});

test('the dash can raise a flag but never earn a pass', () => {
    assert.equal(
        statuses(reportOf(civic), { dashMiles: 60_000 }),
        'pass flag pass pass',
    );
    assert.equal(
        statuses(reportOf(i4), { dashMiles: 60_000 }),
        'pass noData pass pass',
    );
});

test('a record that flags two sections counts once', () =>
    assert.equal(listFlags(assessReport(reportOf(wrangler))).length, 2));

test('losing part of a reply never turns a section into a pass', () => {
    checkProperty(
        fc.constantFrom(lexus, f250, telluride, i4, wrangler),
        fc.subarray(Object.keys(civic.history)),
        (car, lost) => {
            const whole = assessReport(reportOf(car));
            const partial = assessReport(
                reportOf(
                    car,
                    Object.fromEntries(lost.map((field) => [field, undefined])),
                ),
            );

            assert.deepEqual(
                Object.keys(whole).filter(
                    (name) =>
                        partial[name].status === 'pass' &&
                        whole[name].status !== 'pass',
                ),
                [],
            );
        },
    );
});
