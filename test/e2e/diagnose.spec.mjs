import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import sharp from 'sharp';
import { expect, listPhotoKeys, onBothRelays, test } from './fixtures.mjs';

const { civic } = SAMPLE_CARS;

test('acceptance 11: a model that hangs ends in the retry message, and nothing is saved', async ({
    buyer,
}) => {
    await buyer.save(civic);
    await buyer.open('/diagnose');
    await buyer.setModel('Hang');
    await buyer.sendPhoto();
    await expect(buyer.text('Assessment unavailable, try again.')).toBeVisible({
        timeout: 35_000,
    });
    await expect(buyer.page.getByAltText('Your photo')).toBeAttached();
    await buyer.open(`/vehicle/${civic.vin}`);
    await buyer.see('Your notes');
    await expect(buyer.card('Diagnoses')).toBeHidden();
    expect(await listPhotoKeys(buyer)).toEqual([]);
});

test('acceptance 10: "p0301" is a cylinder 1 misfire, offline', async ({
    buyer,
}) => {
    await buyer.open('/');
    await buyer.page.context().setOffline(true);
    await buyer.tap(/^OBD Code/);
    await buyer.field('Trouble code').fill('p0301');
    await expect(
        buyer.page.getByRole('heading', { name: 'P0301', exact: true }),
    ).toBeVisible();
    await expect(buyer.text('Cylinder 1 misfire')).toBeVisible();
    await expect(buyer.button('Explain P0301')).toBeDisabled();
    await buyer.field('Trouble code').fill('po420');
    await expect(buyer.text('like P0301')).toBeVisible();
    await buyer.tap('Use P0420');
    await expect(buyer.text('Catalytic converter (bank 1)')).toBeVisible();
});

test('a sideways 4000 px photo with GPS data leaves upright, small and without EXIF', async ({
    buyer,
    standIns,
}) => {
    const calls = standIns.record('/completions');
    const grain = await sharp({
        create: {
            width: 400,
            height: 300,
            channels: 3,
            noise: { type: 'gaussian', mean: 90, sigma: 30 },
        },
    })
        .png()
        .toBuffer();
    // Red along the stored left edge, which orientation 6 turns to the top.
    const redEdge = {
        input: {
            create: {
                width: 400,
                height: 3000,
                channels: 3,
                background: 'red',
            },
        },
        left: 0,
        top: 0,
    };
    const photo = await sharp(grain)
        .resize(4000)
        .composite([redEdge])
        .withExif({
            IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 0/1 0/1' },
        })
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer();

    expect(await sharp(photo).metadata()).toMatchObject({
        orientation: 6,
        exif: expect.anything(),
    });
    await buyer.open('/diagnose');
    await buyer.sendPhoto(photo);
    await buyer.see('Medium severity');

    const sent = Buffer.from(
        calls[0].body.messages[1].content[1].image_url.url.split(',')[1],
        'base64',
    );
    const { width, height, exif } = await sharp(sent).metadata();
    const [red, green] = await sharp(sent)
        .extract({ left: width - 5, top: 5, width: 1, height: 1 })
        .raw()
        .toBuffer();

    expect([width / height, exif, red - green > 200]).toEqual([
        0.75,
        undefined,
        true,
    ]);
    expect(height).toBeLessThanOrEqual(1600);
    expect(sent.length).toBeLessThanOrEqual(160_000);
});

test('a photo that a backup left out shows a placeholder, and its diagnosis can be removed', async ({
    buyer,
    standIns,
}) => {
    const calls = standIns.record('/completions');

    await buyer.save(civic);
    await buyer.open('/diagnose');
    await buyer.pickPhoto('Take photo');
    await buyer.tap('Send photo');
    await buyer
        .button('Agree and send')
        .evaluate((button) => [button.click(), button.click()]);
    await buyer
        .button(/2015 Honda Civic/)
        .evaluate((button) => [button.click(), button.click()]);
    await buyer.see('Attached to');

    const keys = await listPhotoKeys(buyer);

    expect([calls.length, keys.length]).toEqual([1, 1]);
    await buyer.page.evaluate((key) => localStorage.removeItem(key), keys[0]);
    await buyer.tap('Open this car');
    await buyer.tap(/^Damage estimate/);
    await expect(
        buyer.text('This photo is no longer on this phone.'),
    ).toBeVisible();
    await buyer.tap('Remove diagnosis');
    await buyer.tap('Remove', buyer.sheet);
    await expect(buyer.card('Diagnoses')).toBeHidden();
});

onBothRelays(() => {
    test('each kind is refused and answered, and a diagnosis is attached and reopened', async ({
        buyer,
    }) => {
        await buyer.save(civic);
        await buyer.open('/obd');
        await buyer.field('Trouble code').fill('P1456');
        await expect(buyer.text('Code not in table')).toBeVisible();
        await buyer.setModel('Refuse');
        await buyer.tap('Explain P1456');
        await expect(buyer.text("Couldn't explain this code.")).toBeVisible();
        await buyer.setModel('Answer');
        await buyer.tap('Explain P1456');
        await expect(buyer.text('A worn spark plug')).toBeVisible();

        await buyer.open('/settings');
        await buyer.page.getByRole('checkbox', { name: /Send photos/ }).click();
        await buyer.openTab('Home');
        await buyer.tap(/^Diagnose Photo/);

        for (const [kind, words] of Object.entries({
            Damage: /Sample answer.*\$450 to \$900/,
            'Warning light': /red or flashing lamp.*Not estimated/,
        })) {
            await buyer.radio(kind).click();
            await buyer.pickPhoto('Pick photo');
            await buyer.setModel('Refuse');
            await buyer.tap('Send photo');
            await expect(
                buyer.text("Couldn't assess this photo."),
            ).toBeVisible();
            await buyer.setModel('Answer');
            await buyer.tap('Send photo');
            await expect(buyer.card(`${kind} estimate`)).toContainText(words);
            await buyer.tap(/2015 Honda Civic/);
            await buyer.see('Attached to');
            await buyer.tap('Diagnose another photo');
        }

        await buyer.open(`/vehicle/${civic.vin}`);
        await buyer.tap(/^Damage estimate/);
        await expect(buyer.card('Diagnoses')).toContainText('A shallow dent');
        await expect(buyer.page.getByAltText('Damage photo')).toBeAttached();
    });
});
