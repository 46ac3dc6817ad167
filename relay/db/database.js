import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { failAs } from '../errors.js';
import { createBudgetQueries } from './budget-queries.js';
import { createPurchaseQueries } from './purchase-queries.js';
import { createReportQueries } from './report-queries.js';
import { createValuationQueries } from './valuation-queries.js';

const TIMEOUT_MS = 5000;
const asOutage = failAs('database_unavailable');

function reportingOutages(queries) {
    return Object.fromEntries(
        Object.entries(queries).map(([name, query]) => [
            name,
            (...args) => query(...args).catch(asOutage),
        ]),
    );
}

/** The same queries serve the pool and a transaction. */
function createQueries(db) {
    return {
        budgets: reportingOutages(createBudgetQueries(db)),
        purchases: reportingOutages(createPurchaseQueries(db)),
        reports: reportingOutages(createReportQueries(db)),
        valuations: reportingOutages(createValuationQueries(db)),
    };
}

export function openDatabase(connectionString, { onError }) {
    const pool = new pg.Pool({
        connectionString,
        connectionTimeoutMillis: TIMEOUT_MS,
        query_timeout: TIMEOUT_MS,
        idle_in_transaction_session_timeout: TIMEOUT_MS,
    });
    const connect = (client) => drizzle({ client, casing: 'snake_case' });
    const db = connect(pool);

    // Unheard, a dropped connection would end the process. The pool listens only to idle ones.
    pool.on('error', onError);
    pool.on('connect', (client) => client.on('error', onError));

    // The connection is taken here, since Drizzle never releases one whose BEGIN failed.
    async function transaction(work) {
        const client = await pool.connect();
        let isInDoubt = false;

        try {
            return await connect(client).transaction((tx) =>
                work(createQueries(tx)),
            );
        } catch (error) {
            isInDoubt = error.code !== 'budget_spent';
            throw error;
        } finally {
            client.release(isInDoubt);
        }
    }

    return {
        ...createQueries(db),
        ...reportingOutages({
            transaction,
            ping: () => db.execute(sql`SELECT 1`),
        }),
        close: () => pool.end(),
    };
}
