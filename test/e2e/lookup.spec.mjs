import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { expect, test } from './fixtures.mjs';

const { civic, f250, i4, eclipse, european } = SAMPLE_CARS;

test('acceptance 1: a fresh install is empty and asks for no sign-in', async ({
    buyer,
}) => {
    await buyer.open('/');
    await expect(
        buyer.text('No vehicles yet — scan a VIN to start.'),
    ).toBeVisible();
    await buyer.openTab('Garage');
    await expect(buyer.page).toHaveURL(/garage$/);
    await expect(
        buyer.text('No vehicles yet — scan a VIN to start.'),
    ).toBeVisible();
    await expect(buyer.text(/sign in|log in/i)).toBeHidden();
});

test('acceptance 2: 16 characters or an O keep Confirm disabled', async ({
    buyer,
}) => {
    await buyer.open('/');
    await buyer.tap('Enter VIN');
    await expect(buyer.field('VIN')).toBeFocused();
    await buyer.page.keyboard.type(civic.vin.slice(0, 16));
    await expect(
        buyer.text('A VIN has 17 characters. This has 16.'),
    ).toBeVisible();
    await expect(buyer.button('Confirm')).toBeDisabled();
    await buyer.page.keyboard.type('O');
    await expect(buyer.text('never has the letters I, O or Q')).toBeVisible();
    await expect(buyer.button('Confirm')).toBeDisabled();
    await expect(buyer.field('VIN')).toHaveValue('19XFB2F54FE99900O');
});

test('acceptance 3: a valid VIN shows the car and its recall count, and is kept in the Garage', async ({
    buyer,
}) => {
    await buyer.open('/enter-vin');
    await buyer.field('VIN').fill(f250.vin);
    await buyer.tap('Confirm');
    await expect(buyer.card('Recalls')).toContainText('3 recalls', {
        timeout: 5000,
    });
    await expect(buyer.card('Specifications')).toContainText(
        /2016.*Ford.*F-250.*6\.7 L V8/,
    );
    await buyer.tap(/^Tires: sidewall/);
    await expect(buyer.card('What was recalled')).toContainText(
        /16V246000.*Summary.*Consequence.*Remedy/,
    );
    await buyer.tap('Save to Garage');
    await buyer.see('In Garage');
    await buyer.open('/garage');
    await expect(
        buyer.button(/2016 Ford F-250 VIN ending Z99003/),
    ).toBeVisible();
});

test('pastes are searched, asked about or refused, and old VINs get a hint', async ({
    buyer,
}) => {
    const field = buyer.field('VIN');

    await buyer.open('/enter-vin');
    await field.fill(
        `${'Runs well. '.repeat(9000)}${civic.vin} or ${f250.vin}`,
    );
    await buyer.tap(`Use ${f250.vin}, 2016 Ford F-250`);
    await field.fill('x'.repeat(300_000));
    await expect(buyer.text('That is over 200,000 characters')).toBeVisible();
    await expect(field).toHaveValue(f250.vin);
    await field.fill('2Q87U4N999001');
    await field.blur();
    await expect(buyer.text('Cars before 1981')).toBeVisible();
});

test('offline, a cached car opens and another can be saved but not fetched', async ({
    buyer,
}) => {
    await buyer.save(f250);
    await buyer.goOffline();
    await buyer.restart();
    await expect(buyer.text("You're offline")).toBeVisible();
    await expect(buyer.card('Recalls')).toContainText('3 recalls');
    await expect(buyer.button('Unlock Full Report')).toBeDisabled();
    await buyer.save(civic);
    await expect(buyer.text('2015 Honda Civic')).toBeVisible();
    await expect(buyer.card('Recalls')).toContainText(
        'Connect to fetch vehicle data.',
    );
    await buyer.goOnline();
    await expect(buyer.card('Recalls')).toContainText('No open recalls found.');
});

test('a recall outage is slow, then failed, and never zero recalls', async ({
    buyer,
    standIns,
}) => {
    const recover = standIns.intercept('/recalls', (_request, reply) =>
        buyer.see('Still trying').then(() => reply.code(504).send('<html>')),
    );

    await buyer.open(`/vehicle/${i4.vin}`);
    await expect(buyer.card('Specifications')).toContainText('eDrive40');
    await expect(buyer.card('Recalls')).toContainText(
        "Couldn't check recallsNHTSA isn't answering.",
    );
    await expect(buyer.text('No open recalls')).toBeHidden();
    recover();
    await buyer.tap('Retry', buyer.card('Recalls'));
    await expect(buyer.text('Do not drive')).toBeVisible();
});

test("with the decoder down, recalls under the table's name are partial and not cached", async ({
    buyer,
    standIns,
}) => {
    const recover = standIns.answer('/DecodeVin', 503, '');
    const searches = standIns.record('/recalls');

    await buyer.open(`/vehicle/${f250.vin}`);
    await expect(buyer.card('Recalls')).toContainText(
        /At least 3 recalls.*Partial list/,
    );

    for (const visit of [1, 2]) {
        await buyer.open(`/vehicle/${eclipse.vin}`);
        await expect(buyer.card('Recalls')).toContainText(
            "Couldn't check recalls",
        );
        expect(
            searches.filter(({ url }) => url.includes('ECLIPSE')),
        ).toHaveLength(visit);
    }

    recover();
    await buyer.tap('Retry', buyer.card('Recalls'));
    await expect(buyer.card('Recalls')).toContainText('No open recalls found.');
});

test('an expired cache shows with its date, and an expired empty list is not an all-clear', async ({
    buyer,
    standIns,
}) => {
    await buyer.page.clock.setSystemTime(new Date('2030-03-01T12:00'));
    await buyer.save(eclipse);
    standIns.answer('/nhtsa', 503, '');
    await buyer.page.clock.setSystemTime(new Date('2030-03-03T12:00'));
    await buyer.restart();
    await expect(buyer.card('Recalls')).toContainText(
        'Not checked since Mar 1, 2030',
    );
    await expect(buyer.card('Specifications')).not.toContainText('Saved on');
    await buyer.page.clock.setSystemTime(new Date('2030-03-09T12:00'));
    await buyer.restart();
    await expect(buyer.card('Specifications')).toContainText(
        /Eclipse.*Saved on Mar 1, 2030/,
    );
});

test("a slow reply for one car never lands on another's screen", async ({
    buyer,
    standIns,
}) => {
    standIns.intercept('model=I4', () => buyer.see('No open recalls found.'));

    const lateReply = buyer.page.waitForResponse(/model=I4/);

    await buyer.open(`/vehicle/${i4.vin}`);
    await buyer.see('eDrive40');
    await buyer.tap('Sample cars');
    await buyer.tap(/^2015 Honda Civic/);
    await lateReply;
    await buyer.tap('Save to Garage');
    await buyer.see('In Garage');
    await expect(buyer.text('Do not drive')).toBeHidden();
    await buyer.tap('Sample cars');
    await buyer.tap(/^2022 BMW i4/);
    await expect(buyer.text(/^Do not drive$/)).toBeVisible();
    await expect(buyer.button('Save to Garage')).toBeVisible();
});

test('a partial decode says so, and leaves recalls not checked', async ({
    buyer,
}) => {
    await buyer.open('/enter-vin');
    await buyer.field('VIN').fill(european.vin);
    await expect(buyer.text('VIN may be misread')).toBeVisible();
    await buyer.tap('Confirm');
    await expect(
        buyer.text('Some details could not be decoded.'),
    ).toBeVisible();
    await expect(buyer.card('Recalls')).toContainText('Not checked');
    await expect(buyer.page).toHaveURL(new RegExp(`/vehicle/${european.vin}$`));
    await buyer.tap('Back');
    await expect(buyer.button('Scan VIN')).toBeVisible();
});

test('known problems load on request, and "Not Rated" has no stars', async ({
    buyer,
    standIns,
}) => {
    const requests = standIns.record('/complaints');

    await buyer.save(civic);
    expect(requests).toHaveLength(0);
    await buyer.tap(/^Known problems/);
    await expect(buyer.card("Owners' complaints")).toContainText(
        /58 complaints.*Power train25/,
    );
    await expect(
        buyer.page.getByRole('img', { name: 'Overall: 5 of 5 stars' }),
    ).toBeVisible();
    await buyer.radio('2015 Honda Civic 2 DR FWD').click();
    await expect(buyer.card('Crash tests')).toContainText(
        'Side crashNot rated',
    );
});
