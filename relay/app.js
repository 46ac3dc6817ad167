import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { openDatabase } from './db/database.js';
import { answerError, RelayError } from './errors.js';
import { logAnswer, loggerOptions } from './logging.js';
import { assessmentRoutes } from './routes/assessments.js';
import { healthRoutes } from './routes/health.js';
import { purchaseRoutes } from './routes/purchases.js';
import { valuationRoutes } from './routes/valuations.js';
import { createServices } from './services/services.js';

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const PRUNE_INTERVAL_MS = 60 * 60 * 1000;

function compileValidator({ schema }) {
    return (input) => {
        const { success, data } = schema.safeParse(input);

        return success
            ? { value: data }
            : { error: new RelayError('invalid_request') };
    };
}

export async function buildApp({ settings, providers, logStream }) {
    const app = Fastify({
        logger: loggerOptions({ level: settings.LOG_LEVEL, stream: logStream }),
        logController: new LogController({ disableRequestLogging: true }),
        trustProxy:
            settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
        bodyLimit: BODY_LIMIT_BYTES,
        requestTimeout: REQUEST_TIMEOUT_MS,
        frameworkErrors: answerError,
    });
    const warnOfDatabase = (err) => app.log.warn({ err }, 'database trouble');
    const database = openDatabase(settings.DATABASE_URL, {
        onError: warnOfDatabase,
    });
    const services = createServices({
        settings,
        providers,
        database,
        log: app.log,
    });
    const pruning = setInterval(
        () => services.upkeep.prune().catch(warnOfDatabase),
        PRUNE_INTERVAL_MS,
    );

    app.setValidatorCompiler(compileValidator);
    app.setErrorHandler(answerError);
    app.setNotFoundHandler(() => {
        throw new RelayError('not_found');
    });
    // An IPv6 caller owns a whole /64, so budgets count addresses the way rate limits do.
    app.decorateRequest('address', {
        getter() {
            return normalizeIP(this.ip);
        },
    });
    app.addHook('onResponse', logAnswer);
    // A connection that is busy at shutdown would otherwise be kept alive, and hold the exit up.
    app.addHook('preClose', async () => {
        app.server.keepAliveTimeout = 1;
    });
    app.addHook('onClose', async () => {
        clearInterval(pruning);
        await database.close();
    });

    if (settings.BROWSER_ORIGINS.length > 0) {
        await app.register(cors, { origin: settings.BROWSER_ORIGINS });
    }

    await app.register(rateLimit, {
        max: settings.REQUESTS_PER_MINUTE,
        timeWindow: '1 minute',
        errorResponseBuilder: () => new RelayError('rate_limited'),
    });

    for (const routes of [
        healthRoutes,
        valuationRoutes,
        purchaseRoutes,
        assessmentRoutes,
    ]) {
        await app.register(routes, { ...services, settings });
    }

    return app;
}
