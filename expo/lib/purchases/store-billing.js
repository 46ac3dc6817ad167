import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as store from 'expo-iap';
import { Platform } from 'react-native';
import { AppError, rethrowAs } from '../errors/app-error.js';

const OUTCOMES_BY_ERROR_CODE = {
    'user-cancelled': 'cancelled',
    'deferred-payment': 'deferred',
    pending: 'deferred',
};
const STILL_OWNED_CODES = ['already-owned', 'duplicate-purchase'];

function isReport(storePurchase) {
    return storePurchase.productId === REPORT_PRODUCT_ID;
}

function toPurchase(storePurchase, { isUnfinished }) {
    const intentId =
        storePurchase.appAccountToken ??
        storePurchase.obfuscatedProfileIdAndroid;

    return {
        platform: Platform.OS,
        productId: storePurchase.productId,
        // Google has no order id for a pending or promo purchase; its token is the one stable key.
        transactionId:
            Platform.OS === 'ios'
                ? storePurchase.transactionId
                : storePurchase.purchaseToken,
        proof: storePurchase.purchaseToken,
        intentId: intentId?.toLowerCase(),
        purchasedAt: Math.round(storePurchase.transactionDate),
        isPaid: storePurchase.purchaseState !== 'pending',
        isUnfinished,
        storePurchase,
    };
}

/** Connecting is a no-op while connected, and mends a connection that Google Play dropped. */
function askStore(ask) {
    return store
        .initConnection()
        .then(() => ask())
        .catch(rethrowAs('store_unavailable'));
}

async function listUnfinished() {
    const purchases = await askStore(
        Platform.OS === 'ios'
            ? store.getPendingTransactionsIOS
            : store.getAvailablePurchases,
    );

    return purchases
        .filter(isReport)
        .map((purchase) => toPurchase(purchase, { isUnfinished: true }));
}

/** The result can come as an event, a return value or a rejection, and often as two of them. */
function awaitPurchase(request) {
    const subscriptions = [];

    return new Promise((resolve, reject) => {
        const accept = (purchase) =>
            purchase && isReport(purchase) && resolve(purchase);

        subscriptions.push(store.purchaseErrorListener(reject));

        // On iOS an event can be about an older purchase, while the return value is always this one.
        if (Platform.OS === 'android') {
            subscriptions.push(store.purchaseUpdatedListener(accept));
        }

        store
            .requestPurchase({ type: 'in-app', request })
            .then((result) => [result].flat().forEach(accept), reject);
    }).finally(() =>
        subscriptions.forEach((subscription) => subscription.remove()),
    );
}

async function describeFailure({ code, message }) {
    const [owned] = STILL_OWNED_CODES.includes(code)
        ? await listUnfinished()
        : [];

    return owned
        ? { outcome: 'purchased', purchase: owned }
        : { outcome: OUTCOMES_BY_ERROR_CODE[code] ?? 'storeFailed', message };
}

export function createStoreBilling({ getInstallId }) {
    return {
        listUnfinished,

        async getPrice(productId) {
            const [product] = await askStore(() =>
                store.fetchProducts({ skus: [productId], type: 'in-app' }),
            );

            if (!product?.displayPrice) {
                throw new AppError('store_unavailable');
            }

            return product.displayPrice;
        },

        async purchase(productId, { intentId }) {
            const obfuscatedAccountId = await digestStringAsync(
                CryptoDigestAlgorithm.SHA256,
                await getInstallId(),
            );
            const request = {
                apple: { sku: productId, appAccountToken: intentId },
                google: {
                    skus: [productId],
                    obfuscatedAccountId,
                    obfuscatedProfileId: intentId,
                },
            };

            return askStore(() =>
                awaitPurchase(request).then(
                    (purchase) => ({
                        outcome: 'purchased',
                        purchase: toPurchase(purchase, { isUnfinished: true }),
                    }),
                    describeFailure,
                ),
            );
        },

        finish({ storePurchase }) {
            return askStore(() =>
                store.finishTransaction({
                    purchase: storePurchase,
                    isConsumable: true,
                }),
            );
        },

        /** Google never gives a finished consumable back; Apple does from iOS 18. */
        async restore() {
            const history =
                Platform.OS === 'ios'
                    ? await askStore(store.getAllTransactionsIOS)
                    : [];

            return [
                ...history
                    .filter(isReport)
                    .map((purchase) =>
                        toPurchase(purchase, { isUnfinished: false }),
                    ),
                ...(await listUnfinished()),
            ];
        },

        onPurchase: (listener) => store.purchaseUpdatedListener(listener),
    };
}
