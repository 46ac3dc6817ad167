import { rethrowAs } from '../errors/app-error.js';

/** Writes the file, then the row that names it. A row that fails leaves no file behind. */
export async function withSavedPhoto({ photoFiles, createId, image }, saveRow) {
    const photoName = `${createId()}.jpg`;

    await photoFiles.write(photoName, image).catch(rethrowAs('save_failed'));

    try {
        return await saveRow(photoName);
    } catch (error) {
        await photoFiles.remove(photoName);
        throw error;
    }
}
