import {
    date,
    index,
    integer,
    json,
    pgTable,
    primaryKey,
    text,
    timestamp,
    unique,
    uuid,
} from 'drizzle-orm/pg-core';

const now = () => timestamp({ withTimezone: true }).notNull().defaultNow();

export const valuations = pgTable(
    'valuations',
    {
        key: text().primaryKey(),
        reply: json().notNull(),
        fetchedAt: now(),
    },
    (table) => [index('valuations_fetched_at').on(table.fetchedAt)],
);

export const budgetSpend = pgTable(
    'budget_spend',
    {
        day: date().notNull(),
        meter: text().notNull(),
        spender: text().notNull(),
        used: integer().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.day, table.meter, table.spender] }),
    ],
);

export const intents = pgTable(
    'intents',
    {
        id: uuid().primaryKey().defaultRandom(),
        installHash: text().notNull(),
        vin: text().notNull(),
        resellerReportId: text().notNull(),
        createdAt: now(),
    },
    (table) => [unique('intents_install_vin').on(table.installHash, table.vin)],
);

export const purchases = pgTable(
    'purchases',
    {
        id: uuid().primaryKey().defaultRandom(),
        platform: text().notNull(),
        environment: text({ enum: ['production', 'test'] }).notNull(),
        storeKey: text().notNull(),
        vin: text().notNull(),
        resellerReportId: text(),
        report: json(),
        purchasedAt: now(),
    },
    // This is what binds one payment to one VIN for good.
    (table) => [
        unique('purchases_store_key').on(
            table.platform,
            table.storeKey,
            table.environment,
        ),
    ],
);

export const grants = pgTable(
    'grants',
    {
        installHash: text().notNull(),
        purchaseId: uuid()
            .notNull()
            .references(() => purchases.id),
    },
    (table) => [
        primaryKey({ columns: [table.installHash, table.purchaseId] }),
        index('grants_purchase').on(table.purchaseId),
    ],
);
