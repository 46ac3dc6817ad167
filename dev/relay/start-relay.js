import { buildApp } from '@lotlamp/relay/app.js';
import { migrateDatabase } from '@lotlamp/relay/db/migrate.js';
import { createAppStore } from '@lotlamp/relay/providers/app-store.js';
import { createGooglePlay } from '@lotlamp/relay/providers/google-play.js';
import { createProviders } from '@lotlamp/relay/providers/providers.js';
import { readSettings } from '@lotlamp/relay/settings.js';

/** The real store clients, kept on loopback: Google's calls are redirected, and our own chain has no OCSP server. */
function createLoopbackStores(settings) {
    const fetchImplementation = (url, request) =>
        fetch(
            new URL(`/google${new URL(url).pathname}`, settings.MODEL_URL),
            request,
        );

    return {
        ios: createAppStore(settings, { asksAboutRevocation: false }),
        android: createGooglePlay(settings, {
            transporterOptions: { fetchImplementation },
        }),
    };
}

/** The real relay with its real provider clients, on an environment from `createRelayEnvironment`. */
export async function startRelay(environment, { logStream } = {}) {
    const { settings, problems } = readSettings(environment);

    if (problems) {
        throw new Error(problems.join('\n'));
    }

    await migrateDatabase(settings.DATABASE_URL);
    const providers = {
        ...createProviders(settings),
        stores: createLoopbackStores(settings),
    };
    const app = await buildApp({ settings, providers, logStream });

    return {
        app,
        url: await app.listen({ host: settings.HOST, port: settings.PORT }),
        close: () => app.close(),
    };
}
