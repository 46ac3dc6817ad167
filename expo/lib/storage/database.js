import { drizzle } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import { rethrowAs } from '../errors/app-error.js';
import * as schema from './schema.js';

const CONFIG = { schema, casing: 'snake_case' };

/** `runStatement(sql, params)` resolves to the rows, each an array of values. */
export async function createDatabase({ runStatement, migrate }) {
    const db = drizzle(
        async (sql, params, method) => {
            const rows = await runStatement(sql, params);

            return { rows: method === 'get' ? rows[0] : rows };
        },
        // Without a batch callback, Drizzle reads `schema` from the second argument and `casing` from the third.
        CONFIG,
        CONFIG,
    );
    // There is one connection, so a statement sent during another's transaction would share its fate.
    const inTurn = pLimit(1);

    await migrate(db);
    // Only now: a migration that rebuilds a table would otherwise cascade into its children.
    await runStatement('PRAGMA foreign_keys = ON', []);

    return {
        read: (query) =>
            inTurn(() => query(db)).catch(rethrowAs('read_failed')),
        write: (change) =>
            inTurn(() => db.transaction(change)).catch(
                rethrowAs('save_failed'),
            ),
    };
}
