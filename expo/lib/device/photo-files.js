import { Directory, File, Paths } from 'expo-file-system';

// Also named in plugins/with-android-backup-rules.cjs.
const FOLDER = 'photos';

// An iPhone's app folder moves on update, so only the name is ever stored.
const fileNamed = (name) => new File(Paths.document, FOLDER, name);

function deleteIfPresent(file) {
    if (file.exists) {
        file.delete();
    }
}

export const photoFiles = {
    async write(name, base64) {
        new Directory(Paths.document, FOLDER).create({ idempotent: true });
        fileNamed(name).write(base64, { encoding: 'base64' });
    },

    async findUri(name) {
        const file = fileNamed(name);

        return file.exists ? file.uri : null;
    },

    remove: async (name) => deleteIfPresent(fileNamed(name)),

    /** For the copies that the camera, the picker and the resizer leave in the cache. */
    discard: async (uri) => deleteIfPresent(new File(uri)),
};
