import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { createCarSearch } from '../search-cars.js';

const truck = {
    vin: SAMPLE_CARS.f250.vin,
    askingPrice: 31_500,
    note: 'Seller’s café',
};
const sedan = {
    vin: SAMPLE_CARS.civic.vin,
    year: 2015,
    make: 'HONDA',
    model: 'Civic',
    note: null,
};
const search = createCarSearch([truck, sedan]);

for (const query of [
    'f250',
    'FORD 2016',
    'z99003',
    '$31,500',
    "seller's cafe",
]) {
    test(`"${query}" finds a truck that was never decoded`, () =>
        assert.deepEqual(search(query), [truck]));
}

test('a query is plain text', () =>
    assert.deepEqual(
        ['%', 'null', '(', ' '].map((query) => search(query).length),
        [0, 0, 0, 2],
    ));
