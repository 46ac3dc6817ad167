import { writePlayToken } from './play-token.js';
import { createStoredValue } from './stored-value.js';

/**
 * The app's billing interface without a store. Like Google's, it forgets a purchase once it is finished.
 * `askBuyer` resolves to `approve`, `cancel`, `fail` or `pend`.
 */
export function createBillingStandIn({
    keyValue,
    createId,
    askBuyer,
    platform = 'android',
    writeProof = writePlayToken,
}) {
    const account = createStoredValue(keyValue, 'stand-in:store', {
        orders: [],
        charges: 0,
    });
    const listeners = new Set();
    const announce = () => listeners.forEach((listener) => listener());

    function toPurchase({ purchasedAt, ...order }) {
        const { orderId, productId, intentId, state } = order;

        return {
            platform,
            productId,
            intentId,
            purchasedAt,
            transactionId: orderId,
            proof: writeProof(order),
            isPaid: state !== 'pending',
            isUnfinished: true,
        };
    }

    // Apple shows nothing of a purchase that waits for approval.
    async function listUnfinished() {
        return (await account.read()).orders
            .map(toPurchase)
            .filter(({ isPaid }) => isPaid || platform === 'android');
    }

    async function purchase(productId, { intentId }) {
        const [unfinished] = await listUnfinished();

        if (unfinished) {
            return { outcome: 'purchased', purchase: unfinished };
        }

        const choice = await askBuyer();

        if (choice === 'cancel') {
            return { outcome: 'cancelled' };
        }

        if (choice === 'fail') {
            return {
                outcome: 'storeFailed',
                message: 'The sample store declined this card.',
            };
        }

        const order = {
            orderId: createId(),
            productId,
            intentId,
            purchasedAt: Date.now(),
            state: choice === 'pend' ? 'pending' : 'purchased',
        };

        await account.change((state) => {
            state.orders.push(order);
            state.charges += Number(choice === 'approve');
        });
        announce();

        return choice === 'pend' && platform === 'ios'
            ? { outcome: 'deferred' }
            : { outcome: 'purchased', purchase: toPurchase(order) };
    }

    return {
        purchase,
        listUnfinished,
        restore: listUnfinished,
        getPrice: async () => '$9.99',

        finish: ({ transactionId }) =>
            account.change((state) => {
                state.orders = state.orders.filter(
                    ({ orderId }) => orderId !== transactionId,
                );
            }),

        onPurchase(listener) {
            listeners.add(listener);

            return { remove: () => listeners.delete(listener) };
        },

        // The rest is the store's side of the counter.
        countCharges: async () => (await account.read()).charges,

        async approvePending() {
            await account.change((state) => {
                for (const order of state.orders.filter(
                    (waiting) => waiting.state === 'pending',
                )) {
                    order.state = 'purchased';
                    state.charges += 1;
                }
            });
            announce();
        },
    };
}
