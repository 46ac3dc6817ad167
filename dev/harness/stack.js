import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { serveWebExport } from '../scripts/serve-web-export.mjs';
import { startBackend } from './backend.js';
import { chromiumOptions } from './chromium.js';
import { drawDentedDoor } from './pictures.js';

export const PHONE = {
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
};

/** The web export, the real relay, the stand-ins and a Chromium whose camera shows what `showCamera` is given. */
export async function startStack() {
    const folder = mkdtempSync(join(tmpdir(), 'lotlamp-camera-'));
    const cameraFile = join(folder, 'view.mjpeg');

    // Chromium maps the file into memory, so it is replaced rather than rewritten under a running camera.
    function showCamera(jpeg) {
        rmSync(cameraFile, { force: true });
        writeFileSync(cameraFile, jpeg);
    }

    showCamera(await drawDentedDoor());

    const [backend, web, browser] = await Promise.all([
        startBackend(),
        serveWebExport(),
        chromium.launch(chromiumOptions({ cameraFile })),
    ]);
    const relay = await backend.startRelay({ BROWSER_ORIGINS: web.url });

    return {
        ...backend,
        browser,
        showCamera,
        urls: {
            webUrl: web.url,
            standInsUrl: backend.standIns.url,
            relayUrl: relay.url,
        },
        async reset() {
            showCamera(await drawDentedDoor());
            await backend.reset();
        },
        async close() {
            await browser.close();
            await Promise.all([backend.close(), web.close()]);
            rmSync(folder, { recursive: true });
        },
    };
}
