import { relations } from 'drizzle-orm';
import {
    index,
    integer,
    primaryKey,
    real,
    sqliteTable,
    text,
} from 'drizzle-orm/sqlite-core';

const json = () => text({ mode: 'json' }).notNull();
const flag = () => integer({ mode: 'boolean' }).notNull();
const milliseconds = () => integer().notNull();

export const garageEntries = sqliteTable('garage_entries', {
    id: text().primaryKey(),
    vin: text().notNull().unique(),
    year: integer(),
    make: text(),
    model: text(),
    savedAt: milliseconds(),
    note: text(),
    askingPrice: integer(),
    dashMiles: integer(),
});

/** Rows with this column go when their car leaves the Garage. */
const carVin = () =>
    text()
        .notNull()
        .references(() => garageEntries.vin, { onDelete: 'cascade' });

export const reports = sqliteTable('reports', {
    vin: carVin().primaryKey(),
    report: json(),
});

export const findings = sqliteTable(
    'findings',
    {
        vin: carVin(),
        category: text().notNull(),
        text: text().notNull(),
        flagged: flag(),
        included: flag(),
    },
    (table) => [primaryKey({ columns: [table.vin, table.text] })],
);

export const priceChecks = sqliteTable(
    'price_checks',
    {
        id: text().primaryKey(),
        vin: carVin(),
        askingPrice: integer().notNull(),
        mileage: integer(),
        marketMean: integer().notNull(),
        diffAmount: integer().notNull(),
        diffPercent: real().notNull(),
        label: text({ enum: ['below', 'fair', 'above'] }).notNull(),
        createdAt: milliseconds(),
    },
    (table) => [index('price_checks_vin').on(table.vin)],
);

export const costEstimates = sqliteTable('cost_estimates', {
    vin: carVin().primaryKey(),
    assumptions: json(),
    estimate: json(),
    createdAt: milliseconds(),
});

export const diagnoses = sqliteTable(
    'diagnoses',
    {
        id: text().primaryKey(),
        vin: carVin(),
        kind: text({ enum: ['damage', 'warningLight'] }).notNull(),
        photoName: text().notNull(),
        description: text().notNull(),
        likelyCause: text().notNull(),
        severity: text({ enum: ['low', 'medium', 'high'] }).notNull(),
        costLow: integer(),
        costHigh: integer(),
        createdAt: milliseconds(),
    },
    (table) => [index('diagnoses_vin').on(table.vin)],
);

export const inspectionAnswers = sqliteTable(
    'inspection_answers',
    {
        vin: carVin(),
        checkId: text().notNull(),
        result: text({ enum: ['fine', 'concern', 'skip'] }),
        note: text(),
        photoName: text(),
        seenVin: text(),
    },
    (table) => [primaryKey({ columns: [table.vin, table.checkId] })],
);

const belongsToCar = (table) =>
    relations(table, ({ one }) => ({
        car: one(garageEntries, {
            fields: [table.vin],
            references: [garageEntries.vin],
        }),
    }));

export const reportRelations = belongsToCar(reports);
export const findingRelations = belongsToCar(findings);
export const priceCheckRelations = belongsToCar(priceChecks);
export const costEstimateRelations = belongsToCar(costEstimates);
export const diagnosisRelations = belongsToCar(diagnoses);
export const answerRelations = belongsToCar(inspectionAnswers);

export const carRelations = relations(garageEntries, ({ many }) => ({
    reports: many(reports),
    findings: many(findings),
    priceChecks: many(priceChecks),
    costEstimates: many(costEstimates),
    diagnoses: many(diagnoses),
    answers: many(inspectionAnswers),
}));

// Unlocks and intents outlive the Garage entry: deleting a car never loses a payment.
export const unlocks = sqliteTable('unlocks', {
    vin: text().primaryKey(),
    status: text({
        enum: ['awaitingApproval', 'pending', 'verified', 'failed'],
    }).notNull(),
    transactionId: text(),
    productId: text(),
    purchasedAt: integer(),
    platform: text(),
    proof: text(),
});

export const purchaseIntents = sqliteTable('purchase_intents', {
    id: text().primaryKey(),
    vin: text().notNull(),
});

export const cachedLookups = sqliteTable(
    'cached_lookups',
    { subject: text().notNull(), topic: text().notNull(), value: json() },
    (table) => [primaryKey({ columns: [table.subject, table.topic] })],
);

export const recentLookups = sqliteTable('recent_lookups', {
    vin: text().primaryKey(),
    year: integer(),
    make: text(),
    model: text(),
    lookedUpAt: milliseconds(),
});
