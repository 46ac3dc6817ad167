import { createAssessmentService } from './assessments.js';
import { createBudget } from './budget.js';
import { createPurchaseService } from './purchases.js';
import { createReportService } from './reports.js';
import { createUpkeepService } from './upkeep.js';
import { createValuationService } from './valuations.js';

export function createServices({ settings, providers, database, log }) {
    const shared = {
        ...providers,
        settings,
        database,
        log,
        budget: createBudget({ settings, database }),
    };

    return {
        assessments: createAssessmentService(shared),
        purchases: createPurchaseService(shared),
        reports: createReportService(shared),
        upkeep: createUpkeepService(shared),
        valuations: createValuationService(shared),
    };
}
