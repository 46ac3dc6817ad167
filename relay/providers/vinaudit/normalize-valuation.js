import * as z from 'zod';

const rounded = z
    .union([z.number(), z.string().regex(/^-?\d+(\.\d+)?$/)])
    .transform((value) => Math.round(value));
// One standard deviation below a cheap car's mean can be negative.
const atLeastZero = rounded.transform((value) => Math.max(0, value));

const marketValue = z.object({
    prices: z
        .object({ below: atLeastZero, average: rounded, above: rounded })
        .refine(
            ({ below, average, above }) =>
                average > 0 && below <= average && average <= above,
        ),
    mileage: rounded.pipe(z.number().nonnegative()).nullable().catch(null),
});

const ownershipCost = z.object({
    depreciation_cost: z.array(atLeastZero).nullish(),
});

export function normalizeMarketValue(reply) {
    const { prices, mileage } = marketValue.parse(reply);

    return {
        low: prices.below,
        mean: prices.average,
        high: prices.above,
        mileageUsed: mileage,
    };
}

/** A series of zeros is a placeholder, not a car that keeps its value. */
export function normalizeDepreciation(reply) {
    const series = ownershipCost.parse(reply).depreciation_cost;

    return series?.some((loss) => loss > 0) ? series : null;
}
