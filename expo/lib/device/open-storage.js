import AsyncStorage from '@react-native-async-storage/async-storage';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from '../storage/database.js';
import migrations from '../storage/migrations/migrations.js';
import { createStorage } from '../storage/storage.js';
import { createId } from './create-id.js';

export async function openStorage({ photoFiles }) {
    const connection = await openDatabaseAsync('lotlamp.db');

    const statements = new Map();

    // Drizzle's own Expo driver is synchronous, and would hold up the screen for every query.
    async function runStatement(sql, params) {
        if (!statements.has(sql)) {
            statements.set(sql, await connection.prepareAsync(sql));
        }

        const result = await statements
            .get(sql)
            .executeForRawResultAsync(params);

        return result.getAllAsync();
    }

    const database = await createDatabase({
        runStatement,
        migrate: (db) => migrate(db, migrations),
    });

    return createStorage({
        database,
        keyValue: AsyncStorage,
        photoFiles,
        createId,
    });
}
