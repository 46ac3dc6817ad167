import { and, eq, inArray } from 'drizzle-orm';
import { purchaseIntents, unlocks } from './schema.js';

/** An unlock only moves towards `verified`: these are the statuses that each may replace. */
const REPLACES = {
    awaitingApproval: ['awaitingApproval'],
    pending: ['awaitingApproval', 'pending'],
    failed: ['awaitingApproval', 'pending', 'failed'],
    verified: ['awaitingApproval', 'pending', 'failed', 'verified'],
};

export function createUnlockStore({ database, ensureInGarage }) {
    const selectUnlock = (db, vin) =>
        db.select().from(unlocks).where(eq(unlocks.vin, vin)).get();

    return {
        find(vin) {
            return database.read((db) => selectUnlock(db, vin));
        },

        list() {
            return database.read((db) => db.select().from(unlocks));
        },

        record(
            vin,
            status,
            { transactionId, productId, purchasedAt, platform, proof } = {},
        ) {
            const unlock = {
                vin,
                status,
                transactionId,
                productId,
                purchasedAt,
                platform,
                proof,
            };

            return database.write(async (db) => {
                const before = await selectUnlock(db, vin);
                const [after] = await db
                    .insert(unlocks)
                    .values(unlock)
                    .onConflictDoUpdate({
                        target: unlocks.vin,
                        set: unlock,
                        setWhere: inArray(unlocks.status, REPLACES[status]),
                    })
                    .returning();

                // Hearing of the same purchase again does not bring back a car that the buyer deleted.
                if (after && after.status !== before?.status) {
                    await ensureInGarage(db, vin);
                }
            });
        },

        removeRefunded({ platform, transactionId }) {
            return database.write((db) =>
                db
                    .delete(unlocks)
                    .where(
                        and(
                            eq(unlocks.platform, platform),
                            eq(unlocks.transactionId, transactionId),
                        ),
                    ),
            );
        },

        saveIntent(id, vin) {
            return database.write((db) =>
                db
                    .insert(purchaseIntents)
                    .values({ id, vin })
                    .onConflictDoNothing(),
            );
        },

        async findIntentVin(id) {
            const intent = await database.read((db) =>
                db
                    .select()
                    .from(purchaseIntents)
                    .where(eq(purchaseIntents.id, id))
                    .get(),
            );

            return intent?.vin;
        },
    };
}
