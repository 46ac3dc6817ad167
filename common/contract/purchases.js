import * as z from 'zod';
import { instant, vin } from './basics.js';

export const REPORT_PRODUCT_ID = 'lotlamp.history_report';

// The install ID opens paid reports, so it never travels in a URL.
export const INSTALL_ID_HEADER = 'x-install-id';

const installId = z.uuid().toLowerCase();

export const installHeaders = z
    .object({ [INSTALL_ID_HEADER]: installId })
    .loose();

export const intentRequest = z.object({ installId, vin });

export const intentReply = z.discriminatedUnion('status', [
    z.object({ status: z.literal('open'), intentId: z.uuid() }),
    z.object({ status: z.enum(['alreadyUnlocked', 'noRecords']) }),
]);

export const receiptRequest = z.object({
    installId,
    vin: vin.optional(),
    productId: z.string().min(1).max(200),
    transactionId: z.string().min(1).max(1000),
    platform: z.enum(['ios', 'android']),
    proof: z
        .string()
        .max(20_000)
        .regex(/^[\w-][!-~]*$/),
});

export const receiptReply = z.discriminatedUnion('status', [
    z.object({ status: z.literal('verified'), vin }),
    z.object({
        status: z.literal('pending'),
        reason: z.enum(['awaiting_payment', 'needs_vin']),
    }),
    z.object({
        status: z.literal('failed'),
        reason: z.enum(['refunded', 'rejected', 'install_limit']),
    }),
]);

export const unlocksReply = z.object({
    unlocks: z.array(
        z.object({
            vin,
            transactionId: z.string(),
            productId: z.string(),
            purchasedAt: instant,
        }),
    ),
});
