import { SAMPLE_CARS } from '@lotlamp/dev/sample-cars/sample-cars.js';
import { expect, test } from './fixtures.mjs';

const { civic, eclipse, i4 } = SAMPLE_CARS;

test('acceptance 8: 11,000 against a mean of 10,000 is +1,000, +10% and Above', async ({
    buyer,
    standIns,
}) => {
    const calls = standIns.record('/vinaudit');

    await buyer.open(`/vehicle/${civic.vin}`);
    await buyer.tap(/^Price Check/);
    await buyer.field('Asking price').pressSequentially('11,000');

    for (const words of [/^\+1,000$/, /^\+10%$/, 'Above market']) {
        await expect(buyer.text(words)).toBeVisible();
    }

    await buyer
        .field('Mileage (optional)')
        .pressSequentially('120400', { delay: 50 });
    await buyer.page.keyboard.press('Enter');
    await expect(buyer.text('at 120,000 miles')).toBeVisible();
    expect(calls.map(({ url, body }) => [url, body.mileage])).toEqual([
        ['/vinaudit/marketvalue', undefined],
        ['/vinaudit/marketvalue', '120000'],
    ]);
});

test('acceptance 9: resale in year 3 is 12,282 and fuel is 1,400 a year, offline and without a car', async ({
    buyer,
}) => {
    const figures = {
        'Purchase price': '20,000',
        Years: '3',
        'Miles per year': '10,000',
        MPG: '25',
        'Fuel price': '3.50',
        'Insurance per year': '1,200',
        'Maintenance per year': '500',
    };

    await buyer.open('/');
    await buyer.goOffline();
    await buyer.tap(/^Cost to Own/);
    await buyer.tap('Continue without a car');

    for (const [label, text] of Object.entries(figures)) {
        await buyer.field(label).fill(text);
    }

    await expect(buyer.page.getByRole('row').last()).toHaveText(
        '3$17,018$12,282',
    );
    await expect(buyer.card('Year by year')).toContainText(
        'Fuel per year$1,400',
    );
    await expect(buyer.text('$0.57')).toBeVisible();

    await buyer.field('MPG').fill('0');
    await buyer.field('MPG').blur();
    await expect(buyer.text('Enter a number from 1 to 150.')).toBeVisible();
    await expect(buyer.field('Purchase price')).toHaveValue('20,000');
    await buyer.restart();
    await expect(buyer.field('Fuel price')).toHaveValue('3.50');
});

test('an electric car is prefilled as one, and its estimate is saved with it', async ({
    buyer,
}) => {
    await buyer.open(`/vehicle/${i4.vin}/cost`);
    await expect(buyer.field('Purchase price')).toHaveValue('29,400');
    await buyer.field('MPGe').fill('109');
    await buyer.tap('Save estimate');
    await buyer.see('Saved with this car');
    await buyer.restart();
    await expect(buyer.field('MPGe')).toHaveValue('109');
});

test('an outage, a spent budget and no value are three messages', async ({
    buyer,
    stack,
}) => {
    const card = buyer.card('Market value');

    stack.standIns.answer('/marketvalue', 500, '');
    await buyer.open(`/vehicle/${eclipse.vin}`);
    await expect(card).toContainText("The data provider isn't answering.");
    await stack.database.query('UPDATE budget_spend SET used = 2000');
    await buyer.tap('Retry', card);
    await expect(card).toContainText("Today's limit");
    await stack.reset();
    await buyer.tap('Retry', card);
    await expect(card).toContainText('No value for this car');
    await expect(buyer.button(/^Price Check.*no market value/)).toBeDisabled();
});
