import * as z from 'zod';
import { VIN_PATTERN } from '../vin.js';

export const vin = z.string().regex(VIN_PATTERN);
export const vinParams = z.object({ vin });
export const instant = z.iso.datetime();

/** Every refusal of the relay is `{ code }` with this status. */
export const ERROR_STATUSES = {
    invalid_request: 400,
    not_unlocked: 402,
    not_found: 404,
    too_large: 413,
    not_a_jpeg: 415,
    rate_limited: 429,
    budget_spent: 429,
    internal: 500,
    provider_unavailable: 502,
    store_unavailable: 503,
    database_unavailable: 503,
};

export const errorReply = z.object({
    code: z.enum(Object.keys(ERROR_STATUSES)),
});
