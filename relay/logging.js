import pino from 'pino';

// A provider's own words may quote a VIN, an id or a token.
const IDENTIFIER = /(?=[\w.-]*\d)[\w.-]{11,}/g;

/** Messages are left out: those of libraries quote URLs, tokens and query parameters. */
function describeError(error) {
    return {
        type: error.constructor.name,
        code: error.code,
        status: error.status,
        detail: error.detail?.replace(IDENTIFIER, '[removed]'),
        frames: error.stack
            ?.match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm)
            ?.slice(0, 5),
        cause:
            error.cause instanceof Error
                ? describeError(error.cause)
                : undefined,
    };
}

export function loggerOptions({ level, stream }) {
    return {
        level,
        stream,
        serializers: { err: describeError, req: ({ method }) => ({ method }) },
    };
}

/** Logs the route's pattern, never the URL, which holds a VIN. */
export function logAnswer(request, reply, done) {
    request.log.info({
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
    });
    done();
}

/** Buffered, so that a request does not cost a write. It is flushed every second and at exit. */
export function createBufferedLogStream() {
    return pino.destination({
        sync: false,
        minLength: 8192,
        periodicFlush: 1000,
    });
}
