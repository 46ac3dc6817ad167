import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATIONS_FOLDER = fileURLToPath(new URL('migrations', import.meta.url));

export async function migrateDatabase(connectionString) {
    const client = new pg.Client({
        connectionString,
        connectionTimeoutMillis: 10_000,
    });

    await client.connect();

    try {
        // Instances that start together take turns. The lock ends with the connection.
        await client.query(
            "SELECT pg_advisory_lock(hashtext('lotlamp migrations'))",
        );
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    } finally {
        await client.end();
    }
}
