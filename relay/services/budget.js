import { createHmac } from 'node:crypto';
import { RelayError } from '../errors.js';

const EVERYONE = 'everyone';

/** Every billed call is counted here first. A meter is named after the setting that limits it. */
export function createBudget({ settings, database }) {
    // Keyed, because the few IPv4 addresses there are could be recovered from a plain hash.
    const disguise = (address) =>
        createHmac('sha256', settings.VINAUDIT_PASSWORD)
            .update(address)
            .digest('base64url');

    /** Throwing rolls the transaction back, so a refused call uses up nothing. */
    async function spendWithin(transaction, meter, address) {
        const share = Math.ceil(
            (settings[meter] * settings.ADDRESS_SHARE_PERCENT) / 100,
        );
        const limits = [
            [EVERYONE, settings[meter]],
            ...(address ? [[disguise(address), share]] : []),
        ];

        for (const [spender, limit] of limits) {
            if ((await transaction.budgets.countCall(meter, spender)) > limit) {
                throw new RelayError('budget_spent', {
                    detail:
                        spender === EVERYONE
                            ? meter
                            : `one address's share of ${meter}`,
                });
            }
        }
    }

    return {
        spendWithin,
        spend: (meter, address) =>
            database.transaction((transaction) =>
                spendWithin(transaction, meter, address),
            ),
    };
}
