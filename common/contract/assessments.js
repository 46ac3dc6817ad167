import * as z from 'zod';

export const TROUBLE_CODE_PATTERN = /^[PBCU][0-3][0-9A-F]{3}$/;
export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_ASSESSMENT_REQUEST_BYTES = 1024 * 1024;
const MAX_REPAIR_DOLLARS = 250_000;

export const assessmentRequest = z.discriminatedUnion('kind', [
    z.object({
        kind: z.enum(['damage', 'warningLight', 'vinPlate']),
        image: z.base64().min(1),
    }),
    z.object({
        kind: z.literal('troubleCode'),
        code: z.string().regex(TROUBLE_CODE_PATTERN),
    }),
]);

const prose = z.string().trim().min(1).max(1200);
const cost = z.int().min(0).max(MAX_REPAIR_DOLLARS).nullable();

function withCostRange(fields) {
    return z
        .object({ ...fields, costLow: cost, costHigh: cost })
        .refine(
            ({ costLow, costHigh }) =>
                costLow === null || costHigh === null || costLow <= costHigh,
        );
}

const photoDiagnosis = withCostRange({
    description: prose,
    likelyCause: prose,
    severity: z.enum(['low', 'medium', 'high']),
});

export const ANSWER_SCHEMAS = {
    damage: photoDiagnosis,
    warningLight: photoDiagnosis,
    vinPlate: z.object({ text: z.string().trim().min(1).max(200) }),
    troubleCode: withCostRange({
        description: prose,
        likelyCauses: z.array(prose).min(1).max(8),
    }),
};

/** A refusal and an unusable photo are outcomes, not errors. */
export function assessmentReply(kind) {
    return z.union([
        z.object({ outcome: z.literal('answered') }).and(ANSWER_SCHEMAS[kind]),
        z.object({ outcome: z.enum(['refused', 'unusable']) }),
    ]);
}
