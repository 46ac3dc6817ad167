import { and, eq, sql } from 'drizzle-orm';
import { grants, intents, purchases } from './schema.js';

const first = ([row]) => row;

export function createPurchaseQueries(db) {
    return {
        /** Holds until the transaction ends, across every instance. */
        lock: (name) =>
            db.execute(
                sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
            ),

        saveIntent: (intent) =>
            db
                .insert(intents)
                .values(intent)
                .onConflictDoUpdate({
                    target: [intents.installHash, intents.vin],
                    set: { resellerReportId: intent.resellerReportId },
                })
                .returning()
                .then(first),

        findIntent: (id) =>
            db.select().from(intents).where(eq(intents.id, id)).then(first),

        find: ({ platform, storeKey, environment }) =>
            db
                .select({
                    id: purchases.id,
                    vin: purchases.vin,
                    environment: purchases.environment,
                })
                .from(purchases)
                .where(
                    and(
                        eq(purchases.platform, platform),
                        eq(purchases.storeKey, storeKey),
                        environment && eq(purchases.environment, environment),
                    ),
                )
                .then(first),

        insert: (purchase) =>
            db.insert(purchases).values(purchase).returning().then(first),

        async listGrantees(purchaseId) {
            const rows = await db
                .select()
                .from(grants)
                .where(eq(grants.purchaseId, purchaseId));

            return rows.map((row) => row.installHash);
        },

        grant: (purchaseId, installHash) =>
            db
                .insert(grants)
                .values({ purchaseId, installHash })
                .onConflictDoNothing(),

        listOwned: (installHash) =>
            db
                .selectDistinctOn([purchases.vin], {
                    vin: purchases.vin,
                    storeKey: purchases.storeKey,
                    purchasedAt: purchases.purchasedAt,
                })
                .from(grants)
                .innerJoin(purchases, eq(purchases.id, grants.purchaseId))
                .where(eq(grants.installHash, installHash))
                .orderBy(purchases.vin, purchases.purchasedAt),
    };
}
