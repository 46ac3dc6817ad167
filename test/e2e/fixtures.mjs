import { readFileSync } from 'node:fs';
import { createBuyer } from '@lotlamp/dev/harness/buyer.js';
import { PHONE, startStack } from '@lotlamp/dev/harness/stack.js';
import { test as base, expect } from '@playwright/test';

export { expect };

export const test = base.extend({
    /** `canned` is what `npm run dev` uses without a database. */
    relayKind: ['real', { option: true }],
    phone: [{}, { option: true }],
    expectedFault: [null, { option: true }],

    stack: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, use) => {
            const stack = await startStack();

            await use(stack);
            await stack.close();
        },
        { scope: 'worker' },
    ],

    standIns: ({ stack }, use) => use(stack.standIns),

    async buyer({ stack, relayKind, phone, expectedFault }, use) {
        const context = await stack.browser.newContext({ ...PHONE, ...phone });
        const faults = [];

        context.setDefaultTimeout(20_000);
        context.on('weberror', (error) => faults.push(error.error().stack));
        context.on(
            'request',
            (request) =>
                /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) &&
                faults.push(`Left loopback: ${request.url()}`),
        );
        // Chromium logs every 4xx and 5xx by itself, and NHTSA answers "no match" with a 400.
        context.on(
            'console',
            (message) =>
                message.type() === 'error' &&
                !message.text().startsWith('Failed to load resource') &&
                faults.push(message.text()),
        );

        await use(
            await createBuyer(await context.newPage(), {
                ...stack.urls,
                relayUrl:
                    relayKind === 'real' ? stack.urls.relayUrl : undefined,
            }),
        );
        await context.close();
        await stack.reset();
        expect(faults.filter((fault) => !expectedFault?.test(fault))).toEqual(
            [],
        );
    },
});

export function onBothRelays(declareTests) {
    for (const relayKind of ['real', 'canned']) {
        test.describe(`on the ${relayKind} relay`, () => {
            test.use({ relayKind });
            declareTests();
        });
    }
}

export function countCharges({ page }) {
    return page.evaluate(
        () =>
            JSON.parse(localStorage['stand-in:store'] ?? '{"charges":0}')
                .charges,
    );
}

export function listPhotoKeys({ page }) {
    return page.evaluate(() =>
        Object.keys(localStorage).filter((key) =>
            key.startsWith('stand-in:photo:'),
        ),
    );
}

export async function readDownload(buyer, buttonName) {
    const [download] = await Promise.all([
        buyer.page.waitForEvent('download'),
        buyer.tap(buttonName),
    ]);

    return readFileSync(await download.path());
}
