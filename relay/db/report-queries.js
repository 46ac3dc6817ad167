import { and, desc, eq, sql } from 'drizzle-orm';
import { grants, purchases } from './schema.js';

export function createReportQueries(db) {
    const { id, resellerReportId, report } = purchases;
    const selectGranted = db
        .select({ id, resellerReportId, report })
        .from(grants)
        .innerJoin(purchases, eq(id, grants.purchaseId))
        .where(
            and(
                eq(grants.installHash, sql.placeholder('installHash')),
                eq(purchases.vin, sql.placeholder('vin')),
            ),
        )
        .orderBy(desc(purchases.purchasedAt))
        .prepare('granted_purchase');

    async function update(purchaseId, values) {
        const [row] = await db
            .update(purchases)
            .set(values)
            .where(eq(id, purchaseId))
            .returning();

        return row;
    }

    return {
        async findGrantedPurchase(installHash, vin) {
            const [purchase] = await selectGranted.execute({
                installHash,
                vin,
            });

            return purchase;
        },

        /** The first of several instances wins, and all of them get its id back. */
        async replaceReportId(purchaseId, { stale, fresh }) {
            const row = await update(purchaseId, {
                resellerReportId: sql`CASE WHEN ${resellerReportId} IS NOT DISTINCT FROM ${stale} THEN ${fresh} ELSE ${resellerReportId} END`,
            });

            return row.resellerReportId;
        },

        /** A stored report never changes. */
        async keep(purchaseId, pulled) {
            const row = await update(purchaseId, {
                report: sql`coalesce(${report}, ${JSON.stringify(pulled)}::json)`,
            });

            return row.report;
        },
    };
}
