import { ERROR_STATUSES } from '@lotlamp/common/contract/basics.js';

export class RelayError extends Error {
    /** `detail` is for the operator's log. The caller sees only the code. */
    constructor(code, { detail, cause } = {}) {
        super(code, { cause });
        this.code = code;
        this.detail = detail;
    }
}

/** For `.catch()`: keeps our own errors, and gives a library's this code. */
export function failAs(code, detail) {
    return (cause) => {
        throw cause instanceof RelayError
            ? cause
            : new RelayError(code, { detail, cause });
    };
}

function codeOf(error) {
    if (error instanceof RelayError) {
        return error.code;
    }

    if (error.statusCode === ERROR_STATUSES.too_large) {
        return 'too_large';
    }

    return error.statusCode >= 400 && error.statusCode < 500
        ? 'invalid_request'
        : 'internal';
}

export function answerError(error, request, reply) {
    const code = codeOf(error);
    const status = ERROR_STATUSES[code];

    if (status >= 500 || code === 'budget_spent') {
        request.log.error({ err: error }, code);
    }

    reply.code(status).send({ code });
}
