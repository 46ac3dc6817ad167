import * as z from 'zod';
import { instant } from './basics.js';

export const MAX_MILEAGE = 999_000;
const MILEAGE_STEP = 1000;

/** Every distinct mileage is a billed call, so values are asked for by the thousand. */
export function roundMileage(mileage) {
    return Math.max(1, Math.round(mileage / MILEAGE_STEP)) * MILEAGE_STEP;
}

export const marketValueQuery = z.object({
    mileage: z.coerce.number().int().min(1).max(MAX_MILEAGE).optional(),
});

/** `marketValue` is null when the provider has none for this car. */
export const marketValueReply = z.object({
    marketValue: z
        .object({
            low: z.int().nonnegative(),
            mean: z.int().positive(),
            high: z.int().positive(),
            mileageUsed: z.int().nonnegative().nullable(),
        })
        .nullable(),
    fetchedAt: instant,
});

/** Dollars lost in each coming year, or null when the provider has no series. */
export const depreciationReply = z.object({
    yearlyDepreciation: z.array(z.int().nonnegative()).min(1).nullable(),
    fetchedAt: instant,
});
