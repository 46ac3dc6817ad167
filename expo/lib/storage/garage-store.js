import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import {
    diagnoses,
    garageEntries,
    inspectionAnswers,
    recentLookups,
    reports,
    unlocks,
} from './schema.js';

const BELONGINGS = {
    reports: true,
    findings: true,
    priceChecks: true,
    costEstimates: true,
    diagnoses: true,
    answers: true,
};

function newestFirst(rows = []) {
    return rows.sort((one, other) => other.createdAt - one.createdAt);
}

function toCar({ vin, unlock, row }) {
    const {
        reports,
        findings = [],
        priceChecks,
        costEstimates,
        diagnoses,
        answers = [],
        ...entry
    } = { ...row };

    return {
        vin,
        unlock,
        entry: row && entry,
        report: reports?.[0]?.report,
        // Findings are known by their words, so one whose facts change comes back ticked.
        untickedFindings: findings
            .filter(({ included }) => !included)
            .map(({ text }) => text),
        priceChecks: newestFirst(priceChecks),
        costEstimate: costEstimates?.[0],
        diagnoses: newestFirst(diagnoses),
        answers: Object.fromEntries(
            answers.map((answer) => [answer.checkId, answer]),
        ),
    };
}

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

        /** Everything that is stored about one car, whether or not it is in the Garage. */
        readCar(vin) {
            return database.read(async (db) =>
                toCar({
                    vin,
                    unlock: await db.query.unlocks.findFirst({
                        where: eq(unlocks.vin, vin),
                    }),
                    row: await db.query.garageEntries.findFirst({
                        where: eq(garageEntries.vin, vin),
                        with: BELONGINGS,
                    }),
                }),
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
