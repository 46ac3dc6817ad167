import closeWithGrace from 'close-with-grace';
import { buildApp } from './app.js';
import { migrateDatabase } from './db/migrate.js';
import { createBufferedLogStream } from './logging.js';
import { createProviders } from './providers/providers.js';
import { readSettings } from './settings.js';

// Long enough for a billed call that is under way to be stored.
const SHUTDOWN_GRACE_MS = 30_000;

function refuseToStart(reasons) {
    console.error(
        `The relay cannot start. See relay/.env.example.\n${reasons.join('\n')}`,
    );
    process.exit(1);
}

const { settings, problems } = readSettings(process.env);

if (problems) {
    refuseToStart(problems);
}

await migrateDatabase(settings.DATABASE_URL).catch((error) =>
    refuseToStart([
        `DATABASE_URL: ${error.cause?.message ?? (error.message || error.code)}`,
    ]),
);

const logStream = createBufferedLogStream();
const app = await buildApp({
    settings,
    providers: createProviders(settings),
    logStream,
});

closeWithGrace({ delay: SHUTDOWN_GRACE_MS }, async ({ err }) => {
    if (err) {
        app.log.error({ err }, 'closing after an uncaught error');
    }

    await app.close();
});

await app.listen({ host: settings.HOST, port: settings.PORT });
