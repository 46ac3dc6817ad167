import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { reportOf } from '../../../../test/support/sample-report.mjs';
import { checkPrice } from '../../pricing/price-check.js';
import { assessRecalls } from '../assess-recalls.js';
import { assessStanding } from '../assess-standing.js';
import { listSellerFindings } from '../seller-findings.js';

const { civic, lexus, f250, telluride, wrangler } = SAMPLE_CARS;
const NO_RECALLS = { value: { recalls: [], gap: null } };
const outline = (findings) =>
    findings.map(({ category, status }) => `${category} ${status}`);

test('"No open recalls found." needs a fresh, complete and empty list', () => {
    assert.equal(assessRecalls(NO_RECALLS).summary, 'No open recalls found.');
    assert.equal(
        assessRecalls({
            ...NO_RECALLS,
            isStale: true,
            fetchedAt: new Date(2027, 0, 2),
        }).summary,
        'Not checked since Jan 2, 2027.',
    );
    assert.equal(
        assessRecalls({ value: { recalls: [], gap: 'notDecoded' } }).summary,
        "Couldn't check recalls.",
    );
    assert.equal(
        assessRecalls({ value: { recalls: [{}], gap: 'unanswered' } }).summary,
        'At least 1 recall for this model year.',
    );
    assert.equal(assessRecalls({}).status, 'noData');
});

test('a do-not-drive recall is named wherever recalls are counted', () => {
    assert.match(
        assessRecalls({ value: { recalls: [{}, { doNotDrive: true }] } })
            .summary,
        /^2 recalls.*do-not-drive/,
    );
});

test("the seller's findings are flagged first, then in order", () => {
    assert.deepEqual(
        outline(listSellerFindings({ report: reportOf(f250), recalls: {} })),
        [
            'odometer flag',
            'title pass',
            'accident pass',
            'recall noData',
            'ownership pass',
        ],
    );
});

test('six findings have room for every kind of flag', () => {
    const report = reportOf(lexus, {
        titles: f250.history.titles,
        thefts: [...wrangler.history.thefts, {}],
        lie: telluride.history.lie,
        checks: [{ brand_code: '17' }],
    });
    const findings = listSellerFindings({
        report,
        recalls: { value: { recalls: [{}] } },
    });

    assert.deepEqual(outline(findings), [
        'title flag',
        'title flag',
        'odometer flag',
        'accident flag',
        'recall flag',
        'ownership flag',
    ]);
    assert.match(findings[1].text, /stolen.*\nLien/);
});

test("a dash that flags removes the odometer's pass, and is not shown", () => {
    const findings = listSellerFindings({
        report: reportOf(civic),
        recalls: NO_RECALLS,
        dashMiles: 61_234,
    });

    assert.deepEqual(outline(findings), [
        'title pass',
        'accident pass',
        'recall pass',
        'ownership pass',
    ]);
});

test('a car of which nothing is known stands unchecked on every topic', () => {
    const standing = assessStanding({
        car: { priceChecks: [], diagnoses: [], answers: {} },
        recalls: {},
    });

    assert.deepEqual(
        Object.values(standing).map(({ status }) => status),
        Array(6).fill('noData'),
    );
});

test('a price check stops counting once the asking price changes', () => {
    const priceChecks = [
        checkPrice({ askingPrice: 10_000, marketMean: 10_000 }),
    ];
    const statusAt = (askingPrice) =>
        assessStanding({
            car: {
                entry: { askingPrice },
                priceChecks,
                diagnoses: [],
                answers: {},
            },
            recalls: {},
        }).price.status;

    assert.deepEqual([10_000, 14_000].map(statusAt), ['pass', 'noData']);
});
