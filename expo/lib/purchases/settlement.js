import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';

/** Takes one store purchase from paid to finished. Every step can be repeated after a crash. */
export function createSettlement({
    billing,
    relay,
    storage,
    getInstallId,
    onChange,
}) {
    async function record(vin, status, purchase) {
        if (vin) {
            await storage.unlocks.record(vin, status, purchase);
            onChange();
        }
    }

    /** `spendOnVin` is where a purchase with no car of its own should go. */
    return async function settle(purchase, { spendOnVin } = {}) {
        const intendedVin = purchase.intentId
            ? await storage.unlocks.findIntentVin(purchase.intentId)
            : purchase.vin;

        // Noted before the relay is asked, so that a paid car never offers Buy, whatever fails next.
        if (purchase.isUnfinished) {
            await record(
                intendedVin,
                purchase.isPaid ? 'pending' : 'awaitingApproval',
                purchase,
            );
        }

        const reply = await relay.verifyReceipt({
            installId: await getInstallId(),
            vin: spendOnVin,
            productId: REPORT_PRODUCT_ID,
            transactionId: purchase.transactionId,
            platform: purchase.platform,
            proof: purchase.proof,
        });

        if (reply.status === 'verified') {
            await record(reply.vin, 'verified', purchase);
        } else if (reply.reason === 'refunded') {
            await storage.unlocks.removeRefunded(purchase);
        } else if (reply.status === 'failed') {
            await record(intendedVin, 'failed', purchase);
        }

        // Finishing destroys the store's proof, so a rejected one is kept: the fault may be the relay's.
        if (
            purchase.isUnfinished &&
            (reply.status === 'verified' || reply.reason === 'refunded')
        ) {
            // If this fails, the store lists the purchase again and the next drain finishes it.
            await Promise.allSettled([billing.finish(purchase)]);
        }

        return reply;
    };
}
