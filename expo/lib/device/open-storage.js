import AsyncStorage from '@react-native-async-storage/async-storage';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from '../storage/database.js';
import migrations from '../storage/migrations/migrations.js';
import { createStorage } from '../storage/storage.js';
import { createId } from './create-id.js';

export async function openStorage({ photoFiles }) {
    const connection = await openDatabaseAsync('lotlamp.db');

    // Drizzle's own Expo driver is synchronous, and would hold up the screen for every query.
    async function runStatement(sql, params) {
        const statement = await connection.prepareAsync(sql);

        try {
            return await (
                await statement.executeForRawResultAsync(params)
            ).getAllAsync();
        } finally {
            await statement.finalizeAsync();
        }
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
