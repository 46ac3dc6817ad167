import { failAs } from '../../errors.js';
import {
    normalizeDepreciation,
    normalizeMarketValue,
} from './normalize-valuation.js';
import { postForm } from './post-form.js';

const NO_VALUE_ERRORS = ['no_data', 'invalid_vehicle', 'invalid_vin'];

export function createValuer(settings) {
    function ask(url, fields, normalize) {
        return postForm(
            url,
            { ...fields, key: settings.VINAUDIT_KEY },
            { meaningNone: NO_VALUE_ERRORS },
        )
            .then((reply) => reply && normalize(reply))
            .catch(
                failAs(
                    'provider_unavailable',
                    'VinAudit sent an unreadable valuation',
                ),
            );
    }

    return {
        fetchMarketValue: ({ vin, mileage }) =>
            ask(
                settings.VINAUDIT_MARKET_VALUE_URL,
                { vin, mileage },
                normalizeMarketValue,
            ),
        fetchDepreciation: ({ vin }) =>
            ask(
                settings.VINAUDIT_OWNERSHIP_COST_URL,
                { vin },
                normalizeDepreciation,
            ),
    };
}
