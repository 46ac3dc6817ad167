import { AppError } from '../errors/app-error.js';
import { RELAY_TIMEOUT_MS } from './client.js';

const LIMIT_CODES = ['budget_spent', 'rate_limited'];

/** Asks the model, and stops at Cancel or after 30 s in all, however slowly the photo trickles out. */
export function startAssessment(relay, request) {
    const controller = new AbortController();
    const deadline = setTimeout(() => controller.abort(), RELAY_TIMEOUT_MS);
    let isCancelled = false;

    const result = relay
        .assess(request, { signal: controller.signal })
        .catch((cause) => {
            if (isCancelled) {
                return { outcome: 'cancelled' };
            }

            throw LIMIT_CODES.includes(cause.code)
                ? cause
                : new AppError('assessment_unavailable', { cause });
        })
        .finally(() => clearTimeout(deadline));

    function cancel() {
        isCancelled = true;
        controller.abort();
    }

    return { result, cancel };
}
