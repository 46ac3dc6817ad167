import { desc, eq } from 'drizzle-orm';
import { updateEntry } from './garage-store.js';
import { cachedLookups, recentLookups } from './schema.js';

export const DAY_MS = 24 * 60 * 60 * 1000;

const TIMESTAMP_PREFIX = 'fetched-at:';
const RECENT_LOOKUPS_SHOWN = 8;
const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

function timestampKey({ subject, topic }) {
    return `${TIMESTAMP_PREFIX}${subject}:${topic}`;
}

/** A timestamp from the future means that the clock was changed, and proves no freshness. */
export function isExpired({ fetchedAt, lifetimeMs, now }) {
    return (
        now - fetchedAt >= lifetimeMs || fetchedAt - now > CLOCK_TOLERANCE_MS
    );
}

/** Everything that Clear cache may take. Values live in SQLite, their timestamps in the key-value store. */
export function createCacheStore({ database, keyValue }) {
    return {
        /** Every entry about a subject, such as a VIN, by topic. */
        async read(subject) {
            const rows = await database.read((db) =>
                db
                    .select()
                    .from(cachedLookups)
                    .where(eq(cachedLookups.subject, subject)),
            );
            const timestamps = await Promise.all(
                rows.map((row) => keyValue.getItem(timestampKey(row))),
            );
            const entries = rows.map(({ topic, value }, index) => [
                topic,
                { value, fetchedAt: Number(timestamps[index]) },
            ]);

            return Object.fromEntries(
                entries.filter((_, index) => timestamps[index]),
            );
        },

        // The timestamp goes last, so a crash between the two can only make a value look older.
        async write({ subject, topic }, { value, fetchedAt }) {
            await database.write((db) =>
                db
                    .insert(cachedLookups)
                    .values({ subject, topic, value })
                    .onConflictDoUpdate({
                        target: [cachedLookups.subject, cachedLookups.topic],
                        set: { value },
                    }),
            );
            await keyValue.setItem(
                timestampKey({ subject, topic }),
                String(fetchedAt),
            );
        },

        listRecentLookups() {
            return database.read((db) =>
                db
                    .select()
                    .from(recentLookups)
                    .orderBy(desc(recentLookups.lookedUpAt))
                    .limit(RECENT_LOOKUPS_SHOWN),
            );
        },

        /** A decoded name also goes to the car's Garage entry, where it outlives the cache. */
        noteLookup(vin, decoded) {
            const name = decoded?.make
                ? {
                      year: decoded.year,
                      make: decoded.make,
                      model: decoded.model,
                  }
                : {};
            const lookup = { vin, lookedUpAt: Date.now(), ...name };

            return database.write(async (db) => {
                await db
                    .insert(recentLookups)
                    .values(lookup)
                    .onConflictDoUpdate({
                        target: recentLookups.vin,
                        set: lookup,
                    });
                await updateEntry(db, vin, name);
            });
        },

        async clear() {
            const keys = await keyValue.getAllKeys();

            await keyValue.multiRemove(
                keys.filter((key) => key.startsWith(TIMESTAMP_PREFIX)),
            );
            await database.write(async (db) => {
                await db.delete(cachedLookups);
                await db.delete(recentLookups);
            });
        },
    };
}
