// Retakes the README's pictures. With --all <folder>, saves every screen and state, light and dark, at two sizes.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { createBuyer } from '../harness/buyer.js';
import { TOURS } from '../harness/scenes.js';
import { PHONE, startStack } from '../harness/stack.js';
import { exportWebApp } from './run-expo.mjs';

const README_SCENES = [
    'home',
    'snapshot',
    'report',
    'price-check',
    'walk-around',
];
const README_FOLDER = fileURLToPath(
    new URL('../../docs/screenshots', import.meta.url),
);
const SMALL_PHONE = { width: 360, height: 640 };

const {
    values: { all: reviewFolder },
} = parseArgs({ options: { all: { type: 'string' } } });
const devices = reviewFolder
    ? [PHONE.viewport, SMALL_PHONE].flatMap((viewport) =>
          ['light', 'dark'].map((colorScheme) => ({ viewport, colorScheme })),
      )
    : [
          {
              viewport: PHONE.viewport,
              colorScheme: 'light',
              deviceScaleFactor: 2,
          },
      ];

async function save(buyer, { viewport, colorScheme }, scene) {
    // The strip at the bottom belongs to the dev entry, not to the app.
    const { y: height } = await buyer.page
        .getByText('Sample cars')
        .first()
        .locator('..')
        .boundingBox();
    const picture = await buyer.page.screenshot({
        clip: { x: 0, y: 0, width: viewport.width, height },
    });
    const file = reviewFolder
        ? join(reviewFolder, `${scene}.${colorScheme}.${viewport.width}.png`)
        : join(README_FOLDER, `${scene}.png`);

    await sharp(picture).png({ palette: true }).toFile(file);
}

mkdirSync(reviewFolder ?? README_FOLDER, { recursive: true });
await exportWebApp();

const stack = await startStack();

try {
    for (const device of devices) {
        for (const tour of Object.values(TOURS)) {
            const page = await stack.browser.newPage({ ...PHONE, ...device });
            const buyer = await createBuyer(page, stack.urls);

            await stack.reset();
            await tour({
                buyer,
                stack,
                async look(scene, words) {
                    await buyer.see(words);

                    if (reviewFolder || README_SCENES.includes(scene)) {
                        await save(buyer, device, scene);
                    }
                },
            });
            await page.close();
        }
    }
} finally {
    await stack.close();
}
