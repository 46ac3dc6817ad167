import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { valuations } from './schema.js';

const OLDEST_FRESH = sql`now() - interval '7 days'`;

export function createValuationQueries(db) {
    const selectFresh = db
        .select({ reply: valuations.reply })
        .from(valuations)
        .where(
            and(
                eq(valuations.key, sql.placeholder('key')),
                gt(valuations.fetchedAt, OLDEST_FRESH),
            ),
        )
        .prepare('fresh_valuation');

    return {
        async findFresh(key) {
            const [row] = await selectFresh.execute({ key });

            return row?.reply;
        },

        save: (key, reply) =>
            db
                .insert(valuations)
                .values({ key, reply })
                .onConflictDoUpdate({
                    target: valuations.key,
                    set: { reply, fetchedAt: sql`now()` },
                }),

        prune: () =>
            db
                .delete(valuations)
                .where(lte(valuations.fetchedAt, OLDEST_FRESH)),
    };
}
