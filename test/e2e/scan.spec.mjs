import { drawBarcodeLabel } from '@lotlamp/dev/harness/pictures.js';
import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { completion } from '@lotlamp/dev/stand-ins/servers/vision-model.js';
import { expect, onBothRelays, test } from './fixtures.mjs';

const { civic, telluride } = SAMPLE_CARS;

test('acceptance 4: a denied camera is explained, with Settings and Enter VIN', async ({
    buyer,
}) => {
    await buyer.page.context().grantPermissions([]);
    await buyer.open('/');
    await buyer.tap('Scan VIN');
    await expect(buyer.text('Camera access is off')).toBeVisible();
    await expect(buyer.button('Open Settings')).toBeVisible();
    await buyer.tap('Enter VIN');
    await expect(buyer.field('VIN')).toBeVisible();
});

test.describe('with the camera allowed', () => {
    test.use({ phone: { permissions: ['camera'] } });

    for (const [kind, payload] of Object.entries({
        code39: `I${civic.vin}`,
        code128: civic.vin,
        datamatrix: `${civic.vin},2015,LX`,
        qrcode: `https://cars.example/${civic.vin}`,
    })) {
        test(`${kind} scans twice in a row`, async ({ buyer, stack }) => {
            stack.showCamera(await drawBarcodeLabel(kind, payload));
            await buyer.open('/');

            for (const next of ['Back', 'Confirm']) {
                await buyer.tap('Scan VIN');
                await expect(buyer.field('VIN')).toHaveValue(civic.vin);
                await expect(buyer.text('2015 Honda Civic')).toBeVisible();
                await buyer.tap(next);
            }

            await expect(buyer.card('Recalls')).toBeVisible();
        });
    }

    test('a barcode with no VIN gives a hint, and scanning goes on', async ({
        buyer,
        stack,
    }) => {
        stack.showCamera(
            await drawBarcodeLabel('code128', '884211730055519274'),
        );
        await buyer.open('/scan');
        await expect(buyer.text('That barcode holds no VIN')).toBeVisible();
        await buyer.page.getByRole('switch', { name: 'Torch' }).check();
        await expect(buyer.button('Capture plate')).toBeEnabled();
    });

    test('a misread is repaired only when the buyer says so', async ({
        buyer,
        stack,
    }) => {
        stack.showCamera(await drawBarcodeLabel('qrcode', 'SXYP3DHC7NG999004'));
        await buyer.open('/scan');
        await expect(buyer.field('VIN')).toHaveValue('SXYP3DHC7NG999004');
        await buyer.tap(`Use ${telluride.vin}, 2022 Kia Telluride`);
        await expect(buyer.field('VIN')).toHaveValue(telluride.vin);
    });

    test('without a camera, a picked photo still reads', async ({ buyer }) => {
        await buyer.page.addInitScript(() => {
            navigator.mediaDevices.getUserMedia = () =>
                Promise.reject(new DOMException('No camera', 'NotFoundError'));
        });
        await buyer.open('/scan');
        await buyer.see("The camera didn't start");
        await buyer.pickPhoto('Pick a photo');
        await buyer.tap('Agree and send');
        await expect(buyer.field('VIN')).toHaveValue(civic.vin);
    });

    test('a photo with no VIN and an outage each get their sentence', async ({
        buyer,
        standIns,
    }) => {
        const recover = standIns.answer(
            '/completions',
            200,
            completion({ content: '{"usable":true,"text":"MADE IN JAPAN"}' }),
        );

        await buyer.open('/scan');
        await buyer.capturePlate();
        await buyer.tap('Agree and send');
        await expect(buyer.text('No VIN found in this photo.')).toBeVisible();
        recover();
        standIns.answer('/completions', 500, {});
        await buyer.tap('Try again');
        await buyer.capturePlate();
        await expect(
            buyer.text('Assessment unavailable, try again.'),
        ).toBeVisible();
    });

    onBothRelays(() => {
        test('Capture plate asks first, then answers or is refused', async ({
            buyer,
            standIns,
        }) => {
            const calls = standIns.record('/completions');

            await buyer.open('/scan');
            await buyer.capturePlate();
            await buyer.tap('Cancel', buyer.sheet);
            await buyer.capturePlate();
            expect(calls).toHaveLength(0);
            await buyer.tap('Agree and send');
            await expect(buyer.field('VIN')).toHaveValue(civic.vin);
            await buyer.setModel('Refuse');
            await buyer.tap('Scan again');
            await buyer.capturePlate();
            await expect(
                buyer.text("Couldn't assess this photo."),
            ).toBeVisible();
            await buyer.tap('Enter VIN');
            await expect(buyer.field('VIN')).toHaveValue('');
        });
    });
});
