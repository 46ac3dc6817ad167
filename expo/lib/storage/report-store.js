import { eq } from 'drizzle-orm';
import { findings, reports } from './schema.js';

export function createReportStore({ database, ensureInGarage }) {
    return {
        async find(vin) {
            const row = await database.read((db) =>
                db.select().from(reports).where(eq(reports.vin, vin)).get(),
            );

            return row?.report;
        },

        save(report) {
            return database.write(async (db) => {
                await ensureInGarage(db, report.vin);
                await db
                    .insert(reports)
                    .values({ vin: report.vin, report })
                    .onConflictDoUpdate({
                        target: reports.vin,
                        set: { report },
                    });
            });
        },

        saveFinding(vin, { category, text, status, included }) {
            return database.write((db) =>
                db
                    .insert(findings)
                    .values({
                        vin,
                        category,
                        text,
                        flagged: status === 'flag',
                        included,
                    })
                    .onConflictDoUpdate({
                        target: [findings.vin, findings.text],
                        set: { included },
                    }),
            );
        },
    };
}
