import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import pLimit from 'p-limit';
import { AppError } from '../errors/app-error.js';
import { restorePurchases } from './restore.js';
import { createSettlement } from './settlement.js';

/** Whether the store has taken money for an unlock with this status. `failed` is a proof that the relay rejected. */
export function isPaid(status) {
    return ['pending', 'failed', 'verified'].includes(status);
}

/** Intent, purchase, verify, save, then finish. `onChange` fires when an unlock or report may have changed. */
export function createPurchaseFlow(dependencies) {
    const { billing, relay, storage, getInstallId, onChange } = dependencies;
    const settle = createSettlement(dependencies);
    const queue = pLimit(1);
    const inTurn = (work) => queue(work).finally(onChange);

    async function statusOf(vin) {
        return (await storage.unlocks.find(vin))?.status;
    }

    /** Tries every unfinished purchase, and only then throws: one that fails must not strand the rest. */
    async function settleUnfinished() {
        const purchases = await billing.listUnfinished();
        const attempts = purchases.map(async (purchase) => ({
            purchase,
            reply: await settle(purchase),
        }));

        await Promise.allSettled(attempts);

        return Promise.all(attempts);
    }

    async function settleSavedProof(vin) {
        const unlock = await storage.unlocks.find(vin);

        if (unlock?.proof) {
            await settle(unlock, { spendOnVin: vin });
        }
    }

    async function downloadReport(vin) {
        const request = { installId: await getInstallId(), vin };
        const report = await relay.getReport(request).catch(async (error) => {
            if (error.code !== 'not_unlocked') {
                throw error;
            }

            // A backup brings unlocks to a new phone, whose install the relay has yet to hear of.
            await settleSavedProof(vin);

            return relay.getReport(request);
        });

        await storage.reports.save(report);
        onChange();
    }

    async function charge(vin, intentId) {
        const result = await billing.purchase(REPORT_PRODUCT_ID, { intentId });

        if (result.outcome === 'deferred') {
            await storage.unlocks.record(vin, 'awaitingApproval');
        } else if (result.outcome === 'purchased') {
            await settle(result.purchase, { spendOnVin: vin });
        } else {
            return result;
        }

        // A store hands back an unfinished purchase, maybe another car's, in place of selling a new one.
        const outcome = await statusOf(vin);

        if (!outcome) {
            throw new AppError('earlier_purchase_open');
        }

        return { outcome };
    }

    async function buy(vin) {
        const earlier = await settleUnfinished();
        const status = await statusOf(vin);

        if (isPaid(status)) {
            return { outcome: status };
        }

        const intent = await relay.createIntent({
            installId: await getInstallId(),
            vin,
        });

        if (intent.status === 'noRecords') {
            return { outcome: 'noRecords' };
        }

        if (intent.status === 'alreadyUnlocked') {
            await storage.unlocks.record(vin, 'verified');

            return { outcome: 'verified' };
        }

        await storage.unlocks.saveIntent(intent.intentId, vin);

        // Money that the store already holds, for this car or for none, is used before any more is asked for.
        const prepaid = earlier.find(
            ({ purchase, reply }) =>
                reply.reason === 'needs_vin' ||
                (reply.reason !== 'refunded' &&
                    purchase.intentId === intent.intentId),
        );

        if (!prepaid) {
            return charge(vin, intent.intentId);
        }

        await settle(prepaid.purchase, { spendOnVin: vin });

        return { outcome: await statusOf(vin) };
    }

    return {
        downloadReport,

        /** The outcome is the unlock's status, or `noRecords`, `cancelled`, or `storeFailed` with the store's `message`. */
        buy: (vin) => inTurn(() => buy(vin)),

        checkPayment: (vin) =>
            inTurn(async () => {
                // The store's copy goes first, since only it can show a refund. The saved one is for when the store has none.
                await Promise.allSettled([settleUnfinished()]);

                if ((await statusOf(vin)) !== 'verified') {
                    await settleSavedProof(vin);
                }

                return { outcome: (await statusOf(vin)) ?? 'refunded' };
            }),

        /** For launch, a return to the foreground and store events. */
        drain: () =>
            inTurn(async () => {
                const verified = (await settleUnfinished()).filter(
                    ({ reply }) => reply.status === 'verified',
                );

                await Promise.all(
                    verified.map(({ reply }) => downloadReport(reply.vin)),
                );
            }),

        restore: (onProgress) =>
            inTurn(() =>
                restorePurchases({
                    ...dependencies,
                    settle,
                    downloadReport,
                    onProgress,
                }),
            ),
    };
}
