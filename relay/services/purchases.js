import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import * as z from 'zod';
import { hashInstallId } from './hash-install-id.js';

const MAX_INSTALLS_PER_PURCHASE = 10;

const UNPAID_REPLIES = {
    pending: { status: 'pending', reason: 'awaiting_payment' },
    refunded: { status: 'failed', reason: 'refunded' },
    rejected: { status: 'failed', reason: 'rejected' },
};

export function createPurchaseService({
    database,
    budget,
    titleRecords,
    stores,
    log,
}) {
    /** Google forgets old tokens, so one that is on file is its own proof. */
    async function checkProof(platform, proof) {
        const storeKey = stores[platform].keyOf(proof);
        const known =
            storeKey && (await database.purchases.find({ platform, storeKey }));

        return known
            ? { state: 'paid', storeKey, environment: known.environment }
            : stores[platform].checkProof(proof);
    }

    /** The intent's car, else the request's, but never one that this install has already paid for. */
    async function chooseCar(transaction, { installHash, intentId, vin }) {
        const owned = await transaction.purchases.listOwned(installHash);
        const intent =
            z.guid().safeParse(intentId).success &&
            (await transaction.purchases.findIntent(intentId));

        return [intent, { vin }].find(
            (car) =>
                car?.vin && owned.every((purchase) => purchase.vin !== car.vin),
        );
    }

    async function bind(transaction, payment) {
        const { platform, environment, storeKey } = payment;
        const car = await chooseCar(transaction, payment);

        if (car && environment === 'test') {
            await budget.spendWithin(transaction, 'DAILY_TEST_PURCHASES');
        }

        return (
            car &&
            transaction.purchases.insert({
                platform,
                environment,
                storeKey,
                vin: car.vin,
                resellerReportId: car.resellerReportId,
            })
        );
    }

    async function bindAndGrant(transaction, payment) {
        // Always in this order, so that two verifications cannot wait on each other.
        await transaction.purchases.lock(payment.storeKey);
        await transaction.purchases.lock(payment.installHash);

        const purchase =
            (await transaction.purchases.find(payment)) ??
            (await bind(transaction, payment));

        if (!purchase) {
            return { status: 'pending', reason: 'needs_vin' };
        }

        const grantees = await transaction.purchases.listGrantees(purchase.id);

        if (
            grantees.length >= MAX_INSTALLS_PER_PURCHASE &&
            !grantees.includes(payment.installHash)
        ) {
            return { status: 'failed', reason: 'install_limit' };
        }

        await transaction.purchases.grant(purchase.id, payment.installHash);

        return { status: 'verified', vin: purchase.vin };
    }

    return {
        /** The reseller is asked every time, so that nothing is sold while it is down. */
        async openIntent({ installId, vin, address }) {
            const installHash = hashInstallId(installId);

            if (await database.reports.findGrantedPurchase(installHash, vin)) {
                return { status: 'alreadyUnlocked' };
            }

            await budget.spend('DAILY_RECORD_CHECKS', address);
            const resellerReportId = await titleRecords.findReportId(vin);

            if (!resellerReportId) {
                return { status: 'noRecords' };
            }

            const intent = await database.purchases.saveIntent({
                installHash,
                vin,
                resellerReportId,
            });

            return { status: 'open', intentId: intent.id };
        },

        /** Product and transaction are read from the proof. The request's own are never trusted. */
        async verifyReceipt({ installId, vin, platform, proof }) {
            const { state, why, ...payment } = await checkProof(
                platform,
                proof,
            );

            if (state === 'rejected') {
                log.warn({ platform, why }, 'proof rejected');
            }

            if (state !== 'paid') {
                return UNPAID_REPLIES[state];
            }

            return database.transaction((transaction) =>
                bindAndGrant(transaction, {
                    ...payment,
                    platform,
                    vin,
                    installHash: hashInstallId(installId),
                }),
            );
        },

        async listUnlocks(installId) {
            const owned = await database.purchases.listOwned(
                hashInstallId(installId),
            );

            return {
                unlocks: owned.map(({ vin, storeKey, purchasedAt }) => ({
                    vin,
                    transactionId: storeKey,
                    productId: REPORT_PRODUCT_ID,
                    purchasedAt,
                })),
            };
        },
    };
}
