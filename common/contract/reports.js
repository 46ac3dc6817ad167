import * as z from 'zod';
import { instant, vin } from './basics.js';

const text = z.string().nullable();

/** Null is "the source did not cover this"; an empty list is "covered, nothing found". */
function records(fields) {
    return z
        .array(z.object({ date: z.iso.date().nullable(), ...fields }))
        .nullable()
        .default(null);
}

export const reportReply = z.object({
    vin,
    reportId: z.string(),
    generatedAt: instant,
    titleBrands: z.array(z.string()).nullable().default(null),
    salvage: z.boolean().nullable().default(null),
    rollbackSuspected: z.boolean().nullable().default(null),
    brandRecords: records({ name: z.string(), group: z.string(), state: text }),
    totalLossRecords: records({ type: text, source: text }),
    theftRecords: records({
        state: text,
        recoveredOn: z.iso.date().nullable(),
    }),
    lienRecords: records({ type: text }),
    odometerReadings: records({
        miles: z.int().positive(),
        source: z.string(),
    }),
    accidentRecords: records({ type: text, source: text }),
    auctionRecords: records({ type: text, damage: text }),
    ownershipEvents: records({ state: text, type: z.string() }),
    notice: text.default(null),
});
