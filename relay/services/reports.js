import { RelayError } from '../errors.js';
import { hashInstallId } from './hash-install-id.js';
import { createSingleFlight } from './single-flight.js';

/** The reseller bills once per report id, so a purchase's id is saved before it is used and reused on every retry. */
export function createReportService({ database, titleRecords, settings }) {
    const once = createSingleFlight();

    async function pullUnderFreshId(purchase, vin) {
        const fresh = await titleRecords.findReportId(vin);
        const id =
            fresh &&
            (await database.reports.replaceReportId(purchase.id, {
                stale: purchase.resellerReportId,
                fresh,
            }));

        return id && titleRecords.pullReport({ vin, id });
    }

    async function pullAndKeep(purchase, vin) {
        const id = purchase.resellerReportId;
        const report =
            (id && (await titleRecords.pullReport({ vin, id }))) ??
            (await pullUnderFreshId(purchase, vin));

        if (!report) {
            throw new RelayError('provider_unavailable', {
                detail: 'the reseller has no report for a paid purchase',
            });
        }

        return database.reports.keep(purchase.id, report);
    }

    return {
        async getReport({ installId, vin }) {
            const purchase = await database.reports.findGrantedPurchase(
                hashInstallId(installId),
                vin,
            );

            if (!purchase) {
                throw new RelayError('not_unlocked');
            }

            const report =
                purchase.report ??
                (await once(purchase.id, () => pullAndKeep(purchase, vin)));

            return { ...report, notice: settings.REPORT_NOTICE };
        },
    };
}
