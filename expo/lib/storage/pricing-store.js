import { updateEntry } from './garage-store.js';
import { costEstimates, priceChecks } from './schema.js';

export function createPricingStore({ database, ensureInGarage, createId }) {
    return {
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
