import { lt, sql } from 'drizzle-orm';
import { budgetSpend } from './schema.js';

const TODAY = sql`(now() AT TIME ZONE 'UTC')::date`;

export function createBudgetQueries(db) {
    return {
        /** Counts one call and gives today's total. The row stays locked until the transaction ends. */
        async countCall(meter, spender) {
            const [{ used }] = await db
                .insert(budgetSpend)
                .values({ day: TODAY, meter, spender, used: 1 })
                .onConflictDoUpdate({
                    target: [
                        budgetSpend.day,
                        budgetSpend.meter,
                        budgetSpend.spender,
                    ],
                    set: { used: sql`${budgetSpend.used} + 1` },
                })
                .returning();

            return used;
        },

        prune: () => db.delete(budgetSpend).where(lt(budgetSpend.day, TODAY)),
    };
}
