import { reportReply } from '@lotlamp/common/contract/reports.js';
import { normalizeReport } from '@lotlamp/relay/providers/vinaudit/normalize-report.js';

/** A sample car's report as the app receives it, with `changes` made to the reseller's reply. */
export function reportOf(car, changes) {
    return reportReply.parse({
        vin: car.vin,
        reportId: 'report-1',
        generatedAt: '2027-01-05T12:00:00Z',
        ...normalizeReport({ ...car.history, ...changes }),
    });
}
