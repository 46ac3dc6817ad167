import { eq } from 'drizzle-orm';
import { diagnoses } from './schema.js';
import { withSavedPhoto } from './with-saved-photo.js';

export function createDiagnosisStore({
    database,
    ensureInGarage,
    createId,
    photoFiles,
}) {
    return {
        attach(vin, { kind, image, answer }) {
            return withSavedPhoto(
                { photoFiles, createId, image },
                (photoName) =>
                    database.write(async (db) => {
                        await ensureInGarage(db, vin);
                        await db.insert(diagnoses).values({
                            ...answer,
                            id: createId(),
                            vin,
                            kind,
                            photoName,
                            createdAt: Date.now(),
                        });
                    }),
            );
        },

        async remove({ id, photoName }) {
            await database.write((db) =>
                db.delete(diagnoses).where(eq(diagnoses.id, id)),
            );
            await photoFiles.remove(photoName);
        },
    };
}
