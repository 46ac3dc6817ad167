import { hash } from 'node:crypto';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import { failAs, RelayError } from '../errors.js';

const TIMEOUT_MS = 10_000;
const PURCHASE_STATES = ['paid', 'refunded', 'pending'];
const TEST_PURCHASE_TYPE = 0;
const REJECTING_STATUSES = [400, 404, 410];

const asOutage = failAs('store_unavailable', 'Google Play');

// Refused credentials also come as a 400, but from the sign-in call, and say nothing of the buyer's token.
function rejectsToken(error) {
    return (
        REJECTING_STATUSES.includes(error.status) &&
        String(error.config?.url).includes('/purchases/')
    );
}

export function createGooglePlay(settings, { transporterOptions } = {}) {
    const { client_email: email, private_key: key } =
        settings.GOOGLE_SERVICE_ACCOUNT;
    const { products } = androidpublisher({
        version: 'v3',
        retry: false,
        auth: new auth.JWT({
            email,
            key,
            scopes: ['https://www.googleapis.com/auth/androidpublisher'],
            transporterOptions: { timeout: TIMEOUT_MS, ...transporterOptions },
        }),
    }).purchases;
    const keyOf = (token) => hash('sha256', token);

    async function checkProof(token) {
        const request = {
            packageName: settings.APP_ID,
            productId: REPORT_PRODUCT_ID,
            token,
        };
        const { data, status } = await products
            .get(request)
            .catch((error) =>
                rejectsToken(error)
                    ? { status: error.status }
                    : asOutage(error),
            );

        if (REJECTING_STATUSES.includes(status)) {
            return { state: 'rejected', why: `status ${status}` };
        }

        const state = PURCHASE_STATES[data?.purchaseState];

        if (!state) {
            throw new RelayError('store_unavailable', {
                detail: 'Google Play sent no purchase state',
            });
        }

        // Google refunds whatever is not acknowledged within three days.
        if (state === 'paid' && data.acknowledgementState !== 1) {
            await products.acknowledge(request).catch(asOutage);
        }

        return {
            state,
            storeKey: keyOf(token),
            environment:
                data.purchaseType === TEST_PURCHASE_TYPE
                    ? 'test'
                    : 'production',
            intentId: data.obfuscatedExternalProfileId,
        };
    }

    return { keyOf, checkProof };
}
