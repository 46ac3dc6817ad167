import { createCacheStore } from './cache-store.js';
import { createDiagnosisStore } from './diagnosis-store.js';
import { createGarageStore, insertEntryIfMissing } from './garage-store.js';
import { createInspectionStore } from './inspection-store.js';
import { createPricingStore } from './pricing-store.js';
import { createReportStore } from './report-store.js';
import { createSettingsStore } from './settings-store.js';
import { createUnlockStore } from './unlock-store.js';

export function createStorage({ database, keyValue, photoFiles, createId }) {
    const ensureInGarage = (db, vin) =>
        insertEntryIfMissing(db, { id: createId(), vin });
    const shared = { database, keyValue, photoFiles, createId, ensureInGarage };

    return {
        cache: createCacheStore(shared),
        diagnoses: createDiagnosisStore(shared),
        garage: createGarageStore(shared),
        inspections: createInspectionStore(shared),
        pricing: createPricingStore(shared),
        reports: createReportStore(shared),
        settings: createSettingsStore(shared),
        unlocks: createUnlockStore(shared),
    };
}
