import staticFiles from '@fastify/static';
import Fastify from 'fastify';
import { WEB_EXPORT_FOLDER } from './run-expo.mjs';

export async function serveWebExport() {
    const app = Fastify({ forceCloseConnections: true });

    await app.register(staticFiles, { root: WEB_EXPORT_FOLDER });
    app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));

    return {
        url: await app.listen({ host: '127.0.0.1', port: 0 }),
        close: () => app.close(),
    };
}
