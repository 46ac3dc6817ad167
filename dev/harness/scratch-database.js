import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Debian lets the system's user in by socket, and macOS installs do over TCP.
const LOCAL_HOST = existsSync('/var/run/postgresql')
    ? '%2Fvar%2Frun%2Fpostgresql'
    : 'localhost';

export const SERVER_URL =
    process.env.DATABASE_URL ??
    `postgres://${userInfo().username}@${LOCAL_HOST}/postgres`;

export async function runSql(connectionString, text, values) {
    const client = new pg.Client({
        connectionString,
        connectionTimeoutMillis: 5000,
    });

    await client.connect();

    try {
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
}

export async function createScratchDatabase() {
    const name = `lotlamp_test_${randomUUID().replaceAll('-', '')}`;
    const url = Object.assign(new URL(SERVER_URL), { pathname: name }).href;

    await runSql(SERVER_URL, `CREATE DATABASE ${name}`);

    return {
        url,
        query: (text, values) => runSql(url, text, values),
        drop: () => runSql(SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`),
    };
}
