import { drawDentedDoor } from './pictures.js';

/** Drives the web export as a buyer would: by the roles and words on screen. */
export async function createBuyer(page, { webUrl, standInsUrl, relayUrl }) {
    const context = page.context();
    const control =
        (role) =>
        (name, within = page) =>
            within.getByRole(role, { name, exact: true });
    const [button, field, card, radio] = [
        'button',
        'textbox',
        'region',
        'radio',
    ].map(control);
    const text = (words) =>
        page.getByText(words).filter({ visible: true }).first();
    const tap = (name, within) => button(name, within).click();

    await context.addInitScript(
        (settings) => {
            globalThis.lotlampDevSettings = settings;
        },
        { standInsUrl, relayUrl, isLoopbackOnly: true },
    );

    async function open(path) {
        await page.goto(webUrl + path);
        await button('Sample cars').waitFor();
    }

    async function pickPhoto(buttonName, buffer, within) {
        const [chooser] = await Promise.all([
            page.waitForEvent('filechooser'),
            tap(buttonName, within),
        ]);

        await chooser.setFiles({
            name: 'photo.jpg',
            mimeType: 'image/jpeg',
            buffer: buffer ?? (await drawDentedDoor()),
        });
    }

    async function startPurchase({ vin }) {
        await open(`/vehicle/${vin}`);
        await tap('Unlock Full Report');
        await tap('Buy for $9.99');
    }

    return {
        page,
        button,
        field,
        card,
        radio,
        text,
        tap,
        open,
        pickPhoto,
        startPurchase,
        sheet: page.getByRole('dialog'),
        see: (words) => text(words).waitFor(),
        openTab: (name) => control('tab')(name).click(),
        restart: () => open(new URL(page.url()).pathname),

        /** Waits out the launch's own try at an unfinished purchase, so that it cannot race what follows. */
        async restartAndDrain() {
            const path = new URL(page.url()).pathname;

            await page.goto('about:blank');
            await Promise.all([
                page.waitForResponse(/receipts\/verify/),
                open(path),
            ]);
        },

        async save({ vin }) {
            await open(`/vehicle/${vin}`);
            await tap('Save to Garage');
            await text('In Garage').waitFor();
            await page
                .getByRole('progressbar')
                .first()
                .waitFor({ state: 'hidden' });
        },

        async buyReport(car) {
            await startPurchase(car);
            await tap('Approve');
            await card('Ownership timeline').waitFor();
        },

        async sendPhoto(buffer) {
            await pickPhoto('Pick photo', buffer);
            await tap('Send photo');
            await tap('Agree and send');
        },

        // A browser calls its camera ready before the first frame has come.
        async capturePlate() {
            await page.waitForFunction(
                () =>
                    document.querySelector('video')?.readyState ===
                    HTMLMediaElement.HAVE_ENOUGH_DATA,
            );
            await tap('Capture plate');
        },

        async setModel(behaviour) {
            await tap('Sample cars');
            await radio(behaviour).click();
        },

        async swipeLeft(row) {
            const { x, y, width, height } = await row.boundingBox();

            await page.mouse.move(x + width - 20, y + height / 2);
            await page.mouse.down();
            await page.mouse.move(x + 40, y + height / 2, { steps: 12 });
            await page.mouse.up();
        },

        // A phone has its own copy of the app, so its files are still served when the network is not.
        async goOffline() {
            await context.route(`${webUrl}/**`, async (route) =>
                route.fulfill({ response: await route.fetch() }),
            );
            await context.grantPermissions(['local-network-access']);
            await context.setOffline(true);
        },
        goOnline: () => context.setOffline(false),
    };
}
