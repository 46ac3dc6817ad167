import { RelayError } from '../../errors.js';
import { normalizeReport } from './normalize-report.js';
import { postForm } from './post-form.js';

const NO_RECORDS_ERRORS = ['no_records', 'invalid_vin', ''];
const STALE_ID_ERRORS = [
    'unexpected_input',
    'expired_report',
    'missing_report',
];

export function createTitleRecords(settings) {
    const credentials = {
        key: settings.VINAUDIT_KEY,
        user: settings.VINAUDIT_USER,
        pass: settings.VINAUDIT_PASSWORD,
    };

    async function call(path, fields, meaningNone) {
        const reply = await postForm(
            settings.VINAUDIT_HISTORY_URL + path,
            { ...fields, ...credentials },
            { meaningNone },
        );
        const isForThisCar =
            String(reply?.vin ?? fields.vin).toUpperCase() === fields.vin;

        if (
            reply &&
            !(reply.success && isForThisCar && (fields.id ?? reply.id))
        ) {
            throw new RelayError('provider_unavailable', {
                detail: `VinAudit sent an unreadable reply to ${path}`,
            });
        }

        return reply;
    }

    return {
        /** Null when there are no records to sell. */
        async findReportId(vin) {
            const reply = await call(
                '/query',
                { vin, skipspec: 1 },
                NO_RECORDS_ERRORS,
            );

            return reply && String(reply.id);
        },

        /** The billed call. Null when the reseller no longer knows the id. */
        async pullReport({ vin, id }) {
            const reply = await call(
                '/pullreport',
                { vin, id },
                STALE_ID_ERRORS,
            );

            return (
                reply && {
                    vin,
                    reportId: id,
                    generatedAt: new Date().toISOString(),
                    ...normalizeReport(reply),
                }
            );
        },
    };
}
