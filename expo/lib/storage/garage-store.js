import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import {
    diagnoses,
    garageEntries,
    inspectionAnswers,
    recentLookups,
    reports,
    unlocks,
} from './schema.js';

/** Saving anything about a car adds it to the Garage, under the name of its last lookup. */
export async function insertEntryIfMissing(db, { id, vin }) {
    const { year, make, model } = recentLookups;
    const name = await db
        .select({ year, make, model })
        .from(recentLookups)
        .where(eq(recentLookups.vin, vin))
        .get();

    await db
        .insert(garageEntries)
        .values({ id, vin, savedAt: Date.now(), ...name })
        .onConflictDoNothing();
}

export function updateEntry(db, vin, fields) {
    return db
        .update(garageEntries)
        .set({ vin, ...fields })
        .where(eq(garageEntries.vin, vin));
}

export function createGarageStore({ database, ensureInGarage, photoFiles }) {
    return {
        list() {
            return database.read((db) =>
                db
                    .select({
                        ...getTableColumns(garageEntries),
                        report: reports.report,
                        unlockStatus: unlocks.status,
                    })
                    .from(garageEntries)
                    .leftJoin(reports, eq(reports.vin, garageEntries.vin))
                    .leftJoin(unlocks, eq(unlocks.vin, garageEntries.vin))
                    .orderBy(
                        desc(garageEntries.savedAt),
                        desc(sql`${garageEntries}.rowid`),
                    ),
            );
        },

        find(vin) {
            return database.read((db) =>
                db
                    .select()
                    .from(garageEntries)
                    .where(eq(garageEntries.vin, vin))
                    .get(),
            );
        },

        save(vin, details) {
            return database.write(async (db) => {
                await ensureInGarage(db, vin);
                await updateEntry(db, vin, details);
            });
        },

        async remove(vin) {
            const photos = await database.write(async (db) => {
                const photosIn = (table) =>
                    db
                        .select({ name: table.photoName })
                        .from(table)
                        .where(eq(table.vin, vin));
                const rows = await photosIn(diagnoses).union(
                    photosIn(inspectionAnswers),
                );

                await db
                    .delete(garageEntries)
                    .where(eq(garageEntries.vin, vin));
                await db
                    .delete(recentLookups)
                    .where(eq(recentLookups.vin, vin));

                return rows.filter(({ name }) => name !== null);
            });

            await Promise.all(
                photos.map(({ name }) => photoFiles.remove(name)),
            );
        },
    };
}
