import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import sharp from 'sharp';
import {
    countCharges,
    expect,
    onBothRelays,
    readDownload,
    test,
} from './fixtures.mjs';

const { civic, lexus, f250, eclipse, wrangler, european } = SAMPLE_CARS;

/** Wipes the app's database and settings. The install ID and the store account outlive an app. */
async function reinstall({ page }) {
    await page.goto(new URL('/metadata.json', page.url()).href);
    await expect(() =>
        page.evaluate(async () => {
            const disk = await navigator.storage.getDirectory();

            for (const name of await Array.fromAsync(disk.keys())) {
                await disk.removeEntry(name, { recursive: true });
            }

            Object.keys(localStorage)
                .filter((key) => !key.startsWith('stand-in:'))
                .forEach((key) => localStorage.removeItem(key));
        }),
    ).toPass();
}

onBothRelays(() => {
    test('acceptance 5 and 6: a bought report has four sections, a badge, and opens offline', async ({
        buyer,
    }) => {
        await buyer.buyReport(lexus);

        for (const [section, words] of Object.entries({
            Title: 'Title brand: Rebuilt',
            Odometer: '97,310',
            'Accidents/Damage': 'Salvage auction: collision',
            'Ownership timeline': 'Nevada',
        })) {
            await expect(buyer.card(section)).toContainText(words);
        }

        await buyer.tap('Back');
        await expect(buyer.button('Open Report')).toBeVisible();
        await buyer.goOffline();
        await buyer.open('/garage');
        await buyer.tap(/2014 Lexus ES.*Report 4 flags/);
        await expect(buyer.card('Title')).toContainText('Flagged');
        await expect(buyer.button(/Buy|Unlock/)).toBeHidden();
    });

    test('acceptance 7: after a reinstall, Restore brings the reports back at no charge', async ({
        buyer,
    }) => {
        await buyer.buyReport(civic);
        await buyer.buyReport(f250);
        await reinstall(buyer);
        await buyer.open('/garage');
        await buyer.see('No vehicles yet');
        await buyer.openTab('Settings');
        await buyer.tap('Restore Purchases');
        await expect(buyer.text('2 reports restored.')).toBeVisible();
        await buyer.openTab('Garage');
        await buyer.tap(/2016 Ford F-250.*Report/);
        await expect(buyer.card('Odometer')).toContainText(
            'fell from 142,310 to 88,020',
        );
        expect(await countCharges(buyer)).toBe(2);
    });
});

test("cancel returns to Snapshot, failure shows the store's message, and pending waits", async ({
    buyer,
}) => {
    await buyer.startPurchase(civic);
    await buyer.tap('Cancel');
    await buyer.tap('Unlock Full Report');
    await buyer.tap('Buy for $9.99');
    await buyer.tap('Fail');
    await expect(
        buyer.text('The sample store declined this card.'),
    ).toBeVisible();
    await buyer.tap('Buy for $9.99');
    await buyer.tap('Leave pending');
    await expect(buyer.text('Waiting for approval')).toBeVisible();
    await buyer.tap('Buy for $9.99');
    await expect(buyer.sheet).toContainText('Ask to buy again?');
    await buyer.tap('Cancel');
    await buyer.tap('Sample cars');
    await buyer.tap('Approve pending purchases');
    await buyer.tap('Open Report');
    await expect(buyer.card('Title')).toContainText('No records found');
    expect(await countCharges(buyer)).toBe(1);
});

test('a paid car never shows Buy: not unverified, not unfetched, not deleted', async ({
    buyer,
    standIns,
}) => {
    const recover = standIns.answer('/androidpublisher', 503, {});

    await buyer.open(`/vehicle/${wrangler.vin}/unlock`);
    await buyer
        .button('Buy for $9.99')
        .evaluate((button) => [button.click(), button.click()]);
    await buyer.tap('Approve');
    await buyer.see('Payment received');
    await buyer.restartAndDrain();
    await buyer.tap('Check payment');
    await expect(buyer.text("Couldn't check the payment")).toBeVisible();
    await expect(buyer.button(/^Buy/)).toBeHidden();
    recover();
    await buyer.tap('Check payment');
    await buyer.tap('Retry');
    await expect(buyer.card('Title')).toContainText('Title brand: Flood');
    await expect(buyer.card('Accidents/Damage')).toContainText(
        'Title brand: Flood',
    );
    await buyer.tap('Delete');
    await buyer.tap('Delete', buyer.sheet);
    await buyer.see('No vehicles yet');
    await buyer.open(`/vehicle/${wrangler.vin}`);
    await buyer.tap('Download again');
    await expect(buyer.card('Title')).toBeVisible();
    expect([await countCharges(buyer), standIns.billedIds.size]).toEqual([
        1, 1,
    ]);
});

test('nothing is sold without records or while the reseller is down', async ({
    buyer,
    standIns,
}) => {
    await buyer.startPurchase(eclipse);
    await expect(buyer.text('No title records for this VIN')).toBeVisible();
    standIns.answer('/query', 500, '');
    await buyer.startPurchase(european);
    await buyer.tap('The VIN is right', buyer.sheet);
    await expect(buyer.text("Couldn't complete the purchase")).toBeVisible();
    expect(await countCharges(buyer)).toBe(0);
});

test('the dash flags the odometer, and the Seller Summary holds only ticked findings', async ({
    buyer,
}) => {
    await buyer.buyReport(civic);
    await buyer.field('What the dash shows').fill('61,000');
    await buyer.page.keyboard.press('Enter');
    await expect(buyer.card('Odometer')).toContainText(
        'The dash shows 61,000 miles, but a record shows 88,400.',
    );
    await buyer.tap('Seller Summary');
    await buyer.tap(/^Choose findings/);
    await buyer.page.getByRole('checkbox', { name: /title events/ }).click();
    await buyer.see('3 of 4 on the card');
    expect(
        (await sharp(await readDownload(buyer, 'Share')).metadata()).height,
    ).toBeGreaterThan(400);
    await buyer.restart();
    await buyer.tap('Show');
    await expect(buyer.sheet).toContainText(
        new RegExp(
            `${civic.vin}.*No accident records found.*selected findings`,
        ),
    );
    await expect(buyer.sheet).not.toContainText(/61,000|mileage|title events/);
});
