import { and, eq } from 'drizzle-orm';
import { inspectionAnswers as answers } from './schema.js';
import { withSavedPhoto } from './with-saved-photo.js';

export function createInspectionStore({
    database,
    ensureInGarage,
    createId,
    photoFiles,
}) {
    /** Changes only the fields given. A photo that is replaced or cleared loses its file. */
    async function saveAnswer(vin, { checkId, ...fields }) {
        const before = await database.write(async (db) => {
            const row = await db
                .select()
                .from(answers)
                .where(and(eq(answers.vin, vin), eq(answers.checkId, checkId)))
                .get();

            await ensureInGarage(db, vin);
            await db
                .insert(answers)
                .values({ vin, checkId, ...fields })
                .onConflictDoUpdate({
                    target: [answers.vin, answers.checkId],
                    set: fields,
                });

            return row;
        });

        if ('photoName' in fields && before?.photoName) {
            await photoFiles.remove(before.photoName);
        }
    }

    return {
        saveAnswer,

        savePhoto(vin, { checkId, image }) {
            return withSavedPhoto(
                { photoFiles, createId, image },
                (photoName) => saveAnswer(vin, { checkId, photoName }),
            );
        },
    };
}
