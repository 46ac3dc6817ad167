import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { reportOf } from '../../../../test/support/sample-report.mjs';
import {
    assessWalkAround,
    writeNoteForMechanic,
} from '../assess-walk-around.js';
import { STAGES } from '../checks.js';
import { planWalkAround, VIN_MATCH_STAGE } from '../plan-walk-around.js';

const plan = ({ report, answers = {}, vehicle, recalls = {} } = {}) =>
    planWalkAround({ car: { report, answers }, vehicle, recalls });
const idsOf = (stages) =>
    stages.flatMap(({ checks }) => checks.map(({ id }) => id));
const BASIC = idsOf(plan());
const added = (options) =>
    idsOf(plan(options)).filter((id) => !BASIC.includes(id));
const ALL_FINE = Object.fromEntries(
    BASIC.map((id) => [id, { result: 'fine' }]),
);

test('it starts with the VIN match, and no id is used twice', () => {
    const all = idsOf([VIN_MATCH_STAGE, ...STAGES]);

    assert.deepEqual(
        [BASIC[0], BASIC.length, new Set(all).size],
        ['vin-dash', 26, all.length],
    );
});

test('an electric car gets battery checks and no oil check', () => {
    const vehicle = { powertrain: 'electric' };

    assert.deepEqual(added({ vehicle }), [
        'battery-case',
        'battery-range',
        'charging',
    ]);
    assert.ok(!idsOf(plan({ vehicle })).includes('oil'));
});

test('a flood, a rollback and a recall each add checks', () => {
    assert.deepEqual(added({ report: reportOf(SAMPLE_CARS.wrangler) }), [
        'silt',
        'seat-rails',
    ]);
    assert.deepEqual(added({ report: reportOf(SAMPLE_CARS.f250) }), [
        'mileage-trail',
        'cluster',
    ]);
    assert.deepEqual(added({ recalls: { value: { recalls: [{}] } } }), [
        'recall-repairs',
    ]);
});

test('a concern stays when the reason for its check is no longer known', () => {
    assert.deepEqual(added({ answers: { charging: { result: 'concern' } } }), [
        'charging',
    ]);
});

test('a skipped check is never fine', () => {
    const statusWith = (result) =>
        assessWalkAround(plan(), { ...ALL_FINE, rust: { result } }).status;

    assert.deepEqual(['fine', 'skip', null, 'concern'].map(statusWith), [
        'pass',
        'noData',
        'noData',
        'flag',
    ]);
});

test("the mechanic's note gives the concerns and what was not checked", () => {
    const answers = {
        ...ALL_FINE,
        rust: { result: 'concern', note: 'Left sill' },
        brakes: { result: 'skip' },
    };

    assert.match(
        writeNoteForMechanic({
            carName: 'Car',
            vin: 'V',
            stages: plan(),
            answers,
        }),
        /Concerns\n- Rust: Left sill\n\nNot checked: Brakes\./,
    );
});
