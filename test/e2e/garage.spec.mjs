import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { expect, test } from './fixtures.mjs';

const { civic, f250 } = SAMPLE_CARS;

test('acceptance 12: a swiped car and its price checks are gone after a restart', async ({
    buyer,
}) => {
    await buyer.open(`/vehicle/${civic.vin}`);
    await buyer.tap(/^Price Check/);
    await buyer.field('Asking price').fill('9000');
    await buyer.button('Save check').dblclick();
    await buyer.see('Saved with this car');
    await buyer.tap('Back');
    await expect(
        buyer.card('Price checks').getByText('Below market'),
    ).toHaveCount(1);
    await buyer.open('/garage');
    await buyer.swipeLeft(buyer.button(/Honda Civic/));
    await buyer.tap('Delete');
    await buyer.tap('Delete', buyer.sheet);
    await buyer.see('No vehicles yet');
    await buyer.restart();
    await expect(buyer.text('No vehicles yet')).toBeVisible();
    await buyer.save(civic);
    await expect(buyer.card('Price checks')).toBeHidden();
});

test('a note and an asking price are kept and searched, and outlast Clear cache', async ({
    buyer,
}) => {
    await buyer.save(civic);
    await buyer.save(f250);
    await buyer.field('Note').pressSequentially('Blue, at the north lot');
    await buyer.field('Asking price').fill('$31.5k');
    await buyer.tap('Back');
    await buyer.tap('Enter VIN');
    await expect(buyer.card('Recent lookups')).toContainText(/F-250.*Civic/);
    await buyer.tap('Back');
    await buyer.openTab('Settings');
    await buyer.tap('Clear cache');
    await buyer.see('Cache cleared.');
    await buyer.goOffline();
    await buyer.open('/garage');
    await buyer.field('Search').fill('north lot');
    await expect(buyer.button(/Honda Civic/)).toBeHidden();
    await buyer.tap(/2016 Ford F-250.*\$31,500/);
    await expect(buyer.card('Specifications')).toContainText(
        'Connect to fetch vehicle data.',
    );
});

test('a failed save says so and keeps what was typed', async ({ buyer }) => {
    await buyer.save(civic);
    await buyer.field('Note').waitFor();
    // In a browser SQLite runs in a worker, so this is what a full disk looks like.
    await buyer.page.evaluate(() => {
        Worker.prototype.postMessage = () => {
            throw new Error('Disk full');
        };
    });
    await buyer.field('Asking price').fill('9,500');
    await buyer.field('Note').fill('Two keys');
    await expect(
        buyer.card('Your notes').getByText("Couldn't save to this phone"),
    ).toHaveCount(2);
    await expect(buyer.field('Asking price')).toHaveValue('9,500');
    await expect(buyer.field('Note')).toHaveValue('Two keys');
});

test.describe('in a second tab', () => {
    // SQLite's worker reports the lock as an uncaught error too.
    test.use({ expectedFault: /createSyncAccessHandle/ });

    test('a screen says that the app is open elsewhere', async ({ buyer }) => {
        await buyer.open('/');

        const secondTab = await buyer.page.context().newPage();

        await secondTab.goto(buyer.page.url());
        await expect(
            secondTab.getByText('open in another window'),
        ).toBeVisible();
    });
});
