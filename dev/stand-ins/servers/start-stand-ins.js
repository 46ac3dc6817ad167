import cors from '@fastify/cors';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { googlePlayStandIn } from './google-play.js';
import { nhtsaStandIn } from './nhtsa.js';
import { vinauditStandIn } from './vinaudit.js';
import { visionModelStandIn } from './vision-model.js';

/** One loopback server that speaks the wire format of every outside service. */
export async function startStandIns() {
    const app = Fastify({ forceCloseConnections: true });
    const ledger = { billedIds: new Set(), acknowledgedTokens: new Set() };
    const interceptors = new Set();

    await app.register(cors);
    await app.register(formBody);
    app.addHook('preHandler', async (request, reply) => {
        for (const { path, handle } of interceptors) {
            if (request.url.includes(path) && !reply.sent) {
                await handle(request, reply);
            }
        }
    });
    await app.register(nhtsaStandIn, { prefix: '/nhtsa' });
    await app.register(vinauditStandIn, { prefix: '/vinaudit', ...ledger });
    await app.register(googlePlayStandIn, { prefix: '/google', ...ledger });
    await app.register(visionModelStandIn, { prefix: '/model' });

    /** Runs `handle` ahead of every request whose URL holds `path`. It may watch, delay or answer. */
    function intercept(path, handle) {
        const interceptor = { path, handle };

        interceptors.add(interceptor);

        return () => interceptors.delete(interceptor);
    }

    return {
        ...ledger,
        intercept,
        url: await app.listen({ host: '127.0.0.1', port: 0 }),
        answer: (path, status, body) =>
            intercept(path, (_request, reply) => reply.code(status).send(body)),
        record(path) {
            const requests = [];

            intercept(path, ({ url, body }) => requests.push({ url, body }));

            return requests;
        },
        stopIntercepting: () => interceptors.clear(),
        close: () => app.close(),
    };
}
