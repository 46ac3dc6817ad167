import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { startStandIns } from '@lotlamp/dev/stand-ins/servers/start-stand-ins.js';
import { createNhtsa } from '../nhtsa.js';
import { normalizeDecode } from '../normalize-decode.js';

const { civic, f250, i4, eclipse } = SAMPLE_CARS;
const standIns = await startStandIns();
const connect = () =>
    createNhtsa({
        decoderUrl: `${standIns.url}/nhtsa`,
        safetyUrl: `${standIns.url}/nhtsa`,
        timeoutMs: 2000,
    });
const question = (topic, car) => ({
    topic,
    vehicle: normalizeDecode(car.decode),
});
const search = (topic, car, more) =>
    connect().search({ ...question(topic, car), ...more });
const campaignsOf = ({ recalls }) =>
    recalls.map(({ campaignNumber }) => campaignNumber);

afterEach(() => standIns.stopIntercepting());
after(() => standIns.close());

test('recalls filed under other names are found, merged and put newest first', async () => {
    standIns.answer('model=F-250&', 200, {
        Count: 1,
        results: [f250.recalls[0]],
    });
    const found = await search('recalls', f250);

    assert.deepEqual(
        [campaignsOf(found), found.gap],
        [['25V572000', '20E090000', '16V246000'], null],
    );
});

test('a do-not-drive recall comes before a newer one', async () => {
    assert.deepEqual(campaignsOf(await search('recalls', i4)), [
        '22V541000',
        '23V026000',
    ]);
});

test("NHTSA's 400 with an empty list is an answer", async () => {
    assert.deepEqual(await search('recalls', eclipse), {
        recalls: [],
        gap: null,
    });
});

for (const [fault, status, body, code] of [
    ['an HTML page', 200, '<html></html>', 'nhtsa_unreadable'],
    ['an HTML 400', 400, '<html></html>', 'nhtsa_unreadable'],
    ['a 403', 403, '', 'nhtsa_busy'],
    ['a 429', 429, '', 'nhtsa_busy'],
    ['a 504', 504, '<html></html>', 'nhtsa_unavailable'],
    [
        'a cut-off body',
        200,
        '{"Count":2,"results":[{"NHTSACamp',
        'nhtsa_unreadable',
    ],
    [
        'a missing list',
        200,
        { Count: 0, Message: 'Results returned successfully' },
        'nhtsa_unreadable',
    ],
    [
        'a count without its rows',
        200,
        { Count: 3, Message: 'Results returned successfully', results: [] },
        'nhtsa_unreadable',
    ],
    [
        'an empty list with a complaint',
        400,
        { Count: 0, Message: 'Invalid request', results: [] },
        'nhtsa_unreadable',
    ],
    [
        'a row without its key',
        200,
        { Count: 1, results: [{}] },
        'nhtsa_unreadable',
    ],
]) {
    test(`${fault} is a failure, never an empty list`, async () => {
        standIns.answer('/nhtsa', status, body);
        await assert.rejects(connect().decode(civic), { code });

        for (const topic of ['recalls', 'complaints', 'ratings']) {
            await assert.rejects(search(topic, civic), { code });
        }
    });
}

test('a timeout is a failure', async () => {
    standIns.intercept('/recalls', () => new Promise(() => {}));
    await assert.rejects(search('recalls', civic), {
        code: 'nhtsa_unreachable',
    });
});

test('one unanswered request marks the list partial, or fails an empty one', async () => {
    standIns.answer('/products', 504, '');
    assert.equal((await search('recalls', f250)).gap, 'unanswered');
    await assert.rejects(search('recalls', eclipse));
});

test('a partial list keeps the recalls that were known before', async () => {
    const known = await search('recalls', f250);

    standIns.answer('model=F-250&', 200, {
        Count: 1,
        results: [f250.recalls[0]],
    });
    standIns.answer('model=F-250%20SD', 504, '');
    assert.deepEqual(
        campaignsOf(await search('recalls', f250, { known })),
        campaignsOf(known),
    );
});

test("a search under the table's name alone is partial", async () => {
    assert.equal(
        (await search('recalls', eclipse, { isDecoded: false })).gap,
        'notDecoded',
    );
});

test('the model list is asked for once when the search was prepared, and again after a failure', async () => {
    const nhtsa = connect();
    const requests = standIns.record('/products');
    const recover = standIns.answer('/products', 504, '');

    await nhtsa.search(question('recalls', f250));
    recover();
    nhtsa.prepareSearch(question('recalls', f250));
    assert.equal((await nhtsa.search(question('recalls', f250))).gap, null);
    assert.equal(requests.length, 2);
});

test('the rated body that fits is picked, and "Not Rated" has no stars', async () => {
    const { variants, matchingId } = await search('ratings', civic);

    assert.equal(matchingId, 9002);
    assert.deepEqual(
        variants[0].tests.map(({ stars }) => stars),
        [4, 4, null, 4],
    );
    assert.equal(
        (await search('ratings', { decode: { ...civic.decode, Doors: '' } }))
            .matchingId,
        null,
    );
});
