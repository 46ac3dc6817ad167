import { drawBarcodeLabel } from '@lotlamp/dev/harness/pictures.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { expect, listPhotoKeys, readDownload, test } from './fixtures.mjs';

const { civic, f250 } = SAMPLE_CARS;

test.use({ phone: { permissions: ['camera'] } });

test("a buyer's day", async ({ buyer, stack }) => {
    const standing = (name) =>
        buyer.card('Where this car stands').getByRole('group', { name });

    async function scanAndPrice(car, askingPrice) {
        stack.showCamera(await drawBarcodeLabel('code39', car.vin));
        await buyer.tap('Scan VIN');
        await buyer.tap('Confirm');
        await buyer.tap(/^Price Check/);
        await buyer.field('Asking price').fill(askingPrice);
        await buyer.tap('Save check');
        await buyer.see('Saved with this car');
        await buyer.tap('Back');
    }

    await test.step('scan the truck, check its price and buy its report', async () => {
        await buyer.open('/');
        await scanAndPrice(f250, '34,000');
        await expect(standing('Not checked')).toContainText(
            /Title.*Odometer.*Damage.*Walk-around/,
        );
        await buyer.tap(/^Odometer/);
        await buyer.tap('Buy for $9.99');
        await buyer.tap('Approve');
        await buyer.card('Odometer').waitFor();
        await buyer.tap('Back');
        await expect(standing('Flagged')).toContainText(/Recalls.*Odometer/);
        await expect(standing('Nothing found')).toContainText(
            /Title.*Damage.*Price/,
        );
        await buyer.tap('Back');
    });

    await test.step('scan the Civic and walk around it offline, with a restart', async () => {
        await scanAndPrice(civic, '11k');
        await buyer.goOffline();
        await buyer.tap(/^Walk-around/);
        await buyer.tap('Scan', buyer.card('VIN on the door label'));
        await expect(buyer.card('VIN on the door label')).toContainText(
            'Matches',
        );
        await buyer
            .field('VIN seen', buyer.card('VIN on the title'))
            .fill('19XFB2F54FE999071');
        await expect(buyer.card('VIN on the title')).toContainText(
            '1 character differs',
        );
        await buyer.tap('Next: Paperwork');
        await buyer.tap('Next: Body');
        await buyer.radio('Concern', buyer.card('Paint')).click();
        await buyer.tap('Add a note or photo', buyer.card('Paint'));
        await buyer.field('Note').fill('Left door is darker');
        await buyer.pickPhoto('Take photo');
        await buyer.see('Remove photo');
        await buyer.restart();
        await expect(buyer.radio('Concern', buyer.card('Paint'))).toBeChecked();
        await buyer.radio('Skip', buyer.card('Tires')).click();
        await buyer.see('2 concerns, 3 of 26 checked, 1 skipped.');
    });

    await test.step('share the concerns', async () => {
        await buyer.tap('Review');
        expect(
            String(await readDownload(buyer, 'Share with a mechanic')),
        ).toMatch(
            /reads 19XFB2F54FE999071\n- Paint: Left door is darker\n\nNot checked:.*Tires/,
        );
    });

    await test.step('compare the two', async () => {
        await buyer.tap('Back');
        await buyer.openTab('Garage');
        await buyer.tap('Compare');
        await expect(buyer.card('Asking price against value')).toContainText(
            /Civic.*Above market.*F-250.*Fair price/s,
        );
        await expect(buyer.card('Odometer')).toContainText(
            /Civic.*Not checked.*F-250.*Flagged/s,
        );
        await expect(buyer.card('Walk-around')).toContainText(
            /Civic.*2 concerns.*F-250.*Not checked/s,
        );
    });

    await test.step('delete the Civic, and everything about it', async () => {
        expect(await listPhotoKeys(buyer)).toHaveLength(1);
        await buyer.tap('Back');
        await buyer.tap(/Honda Civic/);
        await buyer.tap('Delete');
        await buyer.tap('Delete', buyer.sheet);
        await expect(buyer.text('1 car')).toBeVisible();
        expect(await listPhotoKeys(buyer)).toEqual([]);
        await buyer.openTab('Home');
        await buyer.tap('Enter VIN');
        await expect(
            buyer.card('Recent lookups').getByRole('button'),
        ).toHaveText([/F-250/]);
        await buyer.open(`/vehicle/${civic.vin}/inspect`);
        await expect(buyer.text('Not started.')).toBeVisible();
    });
});
