import { desc, eq, sql } from 'drizzle-orm';
import { updateEntry } from './garage-store.js';
import { costEstimates, priceChecks } from './schema.js';

export function createPricingStore({ database, ensureInGarage, createId }) {
    return {
        listPriceChecks(vin) {
            return database.read((db) =>
                db
                    .select()
                    .from(priceChecks)
                    .where(eq(priceChecks.vin, vin))
                    .orderBy(desc(sql`rowid`)),
            );
        },

        savePriceCheck(vin, check) {
            return database.write(async (db) => {
                await ensureInGarage(db, vin);
                await updateEntry(db, vin, { askingPrice: check.askingPrice });
                await db.insert(priceChecks).values({
                    ...check,
                    id: createId(),
                    vin,
                    createdAt: Date.now(),
                });
            });
        },

        findCostEstimate(vin) {
            return database.read((db) =>
                db
                    .select()
                    .from(costEstimates)
                    .where(eq(costEstimates.vin, vin))
                    .get(),
            );
        },

        saveCostEstimate(vin, { assumptions, estimate }) {
            const row = { vin, assumptions, estimate, createdAt: Date.now() };

            return database.write(async (db) => {
                await ensureInGarage(db, vin);
                await db.insert(costEstimates).values(row).onConflictDoUpdate({
                    target: costEstimates.vin,
                    set: row,
                });
            });
        },
    };
}
