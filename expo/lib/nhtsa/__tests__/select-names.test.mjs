import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkProperty } from '../../../../test/support/check-property.mjs';
import { listMakeNames } from '../name-parts.js';
import { selectNames } from '../select-names.js';

function select(vehicle, listed) {
    return selectNames(
        { make: 'ANY', ...vehicle },
        listed.map((model) => ({ make: 'ANY', model })),
    );
}

const asked = (vehicle, listed) =>
    select(vehicle, listed).names.map(({ model }) => model);

// The decoded car, the listed names that are this car, and those that are another.
const CASES = [
    [
        { model: 'F-250', cab: 'Crew/Super Crew' },
        ['F-250', 'F-250 SD', 'F-250 SUPER CREW'],
        ['F-250 SUPERCAB', 'F-350 SD'],
    ],
    [
        { model: 'F-150' },
        ['F-150 (SUPER CREW) GAS', 'F-150 REGULAR CAB'],
        ['F-150 LIGHTNING BEV', 'F-150 HYBRID'],
    ],
    [
        { model: 'Silverado', series: '3/4 Ton' },
        ['SILVERADO 2500'],
        ['SILVERADO 1500', 'SILVERADO EV'],
    ],
    [{ model: 'Sierra HD', series: '3500' }, ['SIERRA 3500'], ['SIERRA 2500']],
    [{ model: 'Ram Chassis Cab', series: '4500' }, ['RAM 4500'], ['RAM 5500']],
    [{ model: 'ProMaster 2500' }, ['PROMASTER'], ['PROMASTER CITY']],
    [
        { model: '535i', series: '5-Series', trim: 'xDrive' },
        ['535XI', '535I XDRIVE', '5 SERIES'],
        ['528I', '3 SERIES'],
    ],
    [
        { model: 'E-Class', trim: 'E350 4MATIC', bodyClass: 'Convertible' },
        ['E350', 'E 350', 'E-CLASS  CABRIO'],
        ['E550', 'AMG E63', 'GLE350'],
    ],
    [
        { model: 'AMG GT', trim: 'AMG GT63 S' },
        ['AMG GT63S'],
        ['AMG GT S', 'AMG GT53'],
    ],
    [{ model: 'GX', trim: '460 Premium' }, ['GX', 'GX460'], ['GX550', 'LX570']],
    [
        { model: 'Tucson', powertrain: 'plugInHybrid' },
        ['TUCSON PLUG-IN HYBRID', 'TUCSON PHEV'],
        ['TUCSON FUEL CELL'],
    ],
    [{ model: 'RAV4 Prime (PHEV)' }, ['RAV4 PRIME'], ['RAV4 HYBRID']],
    [{ model: 'Caravan/Grand Caravan' }, ['GRAND CARAVAN'], []],
    [{ model: 'Mustang Mach-E' }, ['MUSTANG MACH E'], ['MUSTANG']],
    [{ model: 'Mustang', trim: 'Mach 1' }, ['MUSTANG'], ['MUSTANG MACH E']],
    [{ model: 'Golf GTI' }, ['GTI'], ['GOLF R']],
    [
        { model: 'Hardtop', series: 'Cooper S' },
        ['COOPER S'],
        ['COOPER S CLUBMAN'],
    ],
    [{ model: 'Macan', trim: 'GTS' }, ['MACAN GTS'], ['MACAN TURBO']],
    [
        { model: 'Panamera', trim: '4S Sport Turismo' },
        ['PANAMERA 4S SPORT TURISMO'],
        ['PANAMERA GTS SPORT TURISM'],
    ],
    [{ model: 'V90 Cross Country' }, ['V90CC'], ['V60CC']],
    [
        { model: 'Explorer', trim: 'Police' },
        ['EXPLORER POLICE INTERCEPT'],
        ['EXPLORER SPORT TRAC'],
    ],
    [{ model: 'Camaro' }, ['CAMARO WITHOUT RECARO', 'REDUNDANT CAMARO'], []],
    [{ model: 'Transit' }, ['TRANSIT HIGH ROOF'], ['TRANSIT CONNECT']],
    [{ model: 'Bronco', trim: 'Sport' }, ['BRONCO'], ['BRONCO SPORT']],
    [{ model: 'Bronco Sport' }, ['BRONCO SPORT'], ['BRONCO']],
    [{ model: 'Blazer' }, ['BLAZER'], ['BLAZER EV', 'TRAILBLAZER']],
    [{ model: 'CX-5', trim: '2.0' }, ['CX-5'], ['CX-50']],
];

for (const [vehicle, own, others] of CASES) {
    test(`${Object.values(vehicle).join(' ')} is asked for as ${own.join(', ')}`, () => {
        const names = asked(vehicle, [...others, ...own]);

        assert.deepEqual(
            [...own, ...others].filter((name) => names.includes(name)),
            own,
        );
    });
}

test('likely spellings are asked for even when the list lacks them', () => {
    assert.deepEqual(
        asked({ make: 'PORSCHE', model: 'Cayenne', trim: 'S' }, []),
        ['CAYENNE', 'CAYENNE S'],
    );
    assert.deepEqual(asked({ model: 'F-350' }, []), [
        'F-350',
        'F-350 SD',
        'F-350 SUPER DUTY',
    ]);
    assert.deepEqual(asked({ model: 'C-Class', series: 'C300' }, []), [
        'C-CLASS',
        'C300',
        'C 300',
    ]);
});

test('a second spelling of the make is searched too', () => {
    assert.deepEqual(
        listMakeNames({ make: 'MERCEDES-BENZ', model: 'R-Class' }),
        ['MERCEDES-BENZ', 'MERCEDES BENZ'],
    );
});

test('a version that the decode does not settle leaves the search in doubt', () => {
    assert.equal(
        select({ model: 'C-Class' }, ['C-CLASS', 'C 300']).isExhaustive,
        false,
    );
    assert.equal(
        select({ model: 'Ioniq' }, ['IONIQ HYBRID']).isExhaustive,
        false,
    );
    assert.equal(select({ model: 'Blazer' }, ['BLAZER EV']).isExhaustive, true);
});

test('past eight names the search stops, and says that it did', () => {
    const { names, isExhaustive } = select(
        { model: 'Transit' },
        [...'123456789'].map((seats) => `TRANSIT (${seats})`),
    );

    assert.deepEqual([names.length, isExhaustive], [8, false]);
});

test("a provider's text is never read as a pattern", () => {
    checkProperty(
        fc.record({
            model: fc.string({ minLength: 1 }),
            trim: fc.string(),
            series: fc.string(),
        }),
        (vehicle) => {
            assert.ok(asked(vehicle, []).includes(vehicle.model.toUpperCase()));
        },
    );
});
