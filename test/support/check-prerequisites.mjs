import { findChromium } from '@lotlamp/dev/harness/chromium.js';
import { createScratchDatabase } from '@lotlamp/dev/harness/scratch-database.js';

function stop(line) {
    console.error(line);
    process.exit(1);
}

if (!findChromium()) {
    stop('The tests need Chromium: put it on PATH, or set CHROMIUM_PATH.');
}

try {
    await (await createScratchDatabase()).drop();
} catch (error) {
    stop(
        `The tests need a PostgreSQL server on which they can create databases: start one, or set DATABASE_URL (${error.message || error.code}).`,
    );
}
