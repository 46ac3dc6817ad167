import { createStoreBilling } from '@lotlamp/app/lib/purchases/store-billing.js';
import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import * as store from 'expo-iap';
import { Platform } from 'react-native';

const mockListeners = { purchase: new Set(), error: new Set() };

jest.mock('expo-iap', () => {
    const listen = (kind) => (listener) => {
        mockListeners[kind].add(listener);

        return { remove: () => mockListeners[kind].delete(listener) };
    };

    return {
        ...jest.createMockFromModule('expo-iap'),
        purchaseUpdatedListener: listen('purchase'),
        purchaseErrorListener: listen('error'),
    };
});

const INTENT = '5f0c7c1e-aaaa-4bbb-8ccc-0123456789ab';
const isIos = Platform.OS === 'ios';
const billing = createStoreBilling({ getInstallId: async () => 'install' });
const unfinished = isIos
    ? store.getPendingTransactionsIOS
    : store.getAvailablePurchases;
const emit = (kind, event) =>
    mockListeners[kind].forEach((listener) => listener(event));
const buy = () => billing.purchase(REPORT_PRODUCT_ID, { intentId: INTENT });

const PURCHASE = {
    productId: REPORT_PRODUCT_ID,
    purchaseToken: 'proof',
    purchaseState: 'purchased',
    transactionDate: 1000,
    ...(isIos
        ? { transactionId: '2000001', appAccountToken: INTENT.toUpperCase() }
        : { transactionId: null, obfuscatedProfileIdAndroid: INTENT }),
};

// iOS emits the error and rejects; Android emits it and resolves with nothing.
function failWith(code) {
    store.requestPurchase.mockImplementation(async () => {
        const error = { code, message: 'The store says no.' };

        emit('error', error);

        return isIos ? Promise.reject(error) : [];
    });
}

beforeEach(() => {
    store.initConnection.mockResolvedValue(true);
    unfinished.mockResolvedValue([
        PURCHASE,
        { ...PURCHASE, productId: 'other' },
    ]);
});

afterEach(() =>
    expect(mockListeners.purchase.size + mockListeners.error.size).toBe(0),
);

test('a purchase carries its intent to the store and back, and is finished as a consumable', async () => {
    store.requestPurchase.mockImplementation(async () => {
        setTimeout(() => emit('purchase', PURCHASE));

        return isIos ? PURCHASE : [];
    });

    const { purchase } = await buy();

    expect(store.requestPurchase).toHaveBeenCalledWith({
        type: 'in-app',
        request: {
            apple: { sku: REPORT_PRODUCT_ID, appAccountToken: INTENT },
            google: {
                skus: [REPORT_PRODUCT_ID],
                obfuscatedAccountId: expect.stringMatching(/^[0-9a-f]{64}$/),
                obfuscatedProfileId: INTENT,
            },
        },
    });
    expect(purchase).toMatchObject({
        platform: Platform.OS,
        intentId: INTENT,
        proof: 'proof',
        isPaid: true,
        transactionId: isIos ? '2000001' : 'proof',
    });
    await billing.finish(purchase);
    expect(store.finishTransaction).toHaveBeenCalledWith({
        purchase: PURCHASE,
        isConsumable: true,
    });
});

test.each([
    ['user-cancelled', { outcome: 'cancelled' }],
    ['deferred-payment', { outcome: 'deferred' }],
    ['already-owned', { outcome: 'purchased', purchase: { proof: 'proof' } }],
    [
        'network-error',
        { outcome: 'storeFailed', message: 'The store says no.' },
    ],
])('%s has its outcome', async (code, expected) => {
    failWith(code);
    expect(await buy()).toMatchObject(expected);
});

test("Restore gives unfinished purchases, and on iOS the account's history", async () => {
    store.getAllTransactionsIOS.mockResolvedValue([PURCHASE]);
    expect(
        (await billing.restore()).map(({ isUnfinished }) => isUnfinished),
    ).toEqual(isIos ? [false, true] : [true]);
});

test("the price is the store's, and a missing product is an error", async () => {
    store.fetchProducts
        .mockResolvedValueOnce([{ displayPrice: '9,99 €' }])
        .mockResolvedValueOnce([]);
    expect(await billing.getPrice(REPORT_PRODUCT_ID)).toBe('9,99 €');
    await expect(billing.getPrice(REPORT_PRODUCT_ID)).rejects.toMatchObject({
        code: 'store_unavailable',
    });
});
