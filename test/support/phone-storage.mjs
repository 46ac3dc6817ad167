import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { createDatabase } from '@lotlamp/app/lib/storage/database.js';
import { createStorage } from '@lotlamp/app/lib/storage/storage.js';
import { migrate } from 'drizzle-orm/sqlite-proxy/migrator';
import initSqlJs from 'sql.js';

const migrationsFolder = fileURLToPath(
    new URL('../../expo/lib/storage/migrations', import.meta.url),
);
const { Database } = await initSqlJs();

export function createMemoryKeyValue() {
    const items = new Map();

    return {
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => items.set(key, value),
        getAllKeys: async () => [...items.keys()],
        multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    };
}

/** The app's real stores and migrations on an in-memory SQLite. */
export async function openPhoneStorage() {
    const sqlite = new Database();
    const photos = new Map();
    const keyValue = createMemoryKeyValue();
    const database = await createDatabase({
        runStatement: async (sql, params) =>
            sqlite.exec(sql, params)[0]?.values ?? [],
        migrate: (db) =>
            migrate(
                db,
                async (statements) =>
                    statements.forEach((statement) => sqlite.run(statement)),
                { migrationsFolder },
            ),
    });
    const photoFiles = {
        write: async (name, image) => photos.set(name, image),
        remove: async (name) => photos.delete(name),
    };

    return {
        sqlite,
        photos,
        keyValue,
        storage: createStorage({
            database,
            keyValue,
            photoFiles,
            createId: randomUUID,
        }),
    };
}
