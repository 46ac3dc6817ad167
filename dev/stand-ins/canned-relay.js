import { AppError } from '@lotlamp/app/lib/errors/app-error.js';
import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import { roundMileage } from '@lotlamp/common/contract/valuations.js';
import { normalizeReport } from '@lotlamp/relay/providers/vinaudit/normalize-report.js';
import { normalizeMarketValue } from '@lotlamp/relay/providers/vinaudit/normalize-valuation.js';
import { SAMPLE_ANSWERS, SAMPLE_NOTICE } from '../sample-cars/answers.js';
import { findSampleCar } from '../sample-cars/sample-cars.js';
import { valueAtMileage } from '../sample-cars/value-at-mileage.js';
import { readPlayToken } from './play-token.js';
import { createStoredValue } from './stored-value.js';

const HANG_MS = 31_000;
const UNPAID_REPLIES = {
    pending: { status: 'pending', reason: 'awaiting_payment' },
    refunded: { status: 'failed', reason: 'refunded' },
};

const now = () => new Date().toISOString();

function hang(signal) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(resolve, HANG_MS);

        signal?.addEventListener('abort', () => {
            clearTimeout(timer);
            reject(new AppError('relay_unavailable'));
        });
    });
}

/** The relay's interface as a local object, for running the app without a database. */
export function createCannedRelay({ keyValue, createId }) {
    const ledger = createStoredValue(keyValue, 'stand-in:relay', {
        intents: [],
        purchases: [],
    });
    const matching = (installId, vin) => (row) =>
        row.installId === installId && row.vin === vin;
    let modelBehaviour = 'answer';

    function bindOrder({ intents, purchases }, { order, installId, vin }) {
        const bound = purchases.find(
            ({ transactionId }) => transactionId === order.orderId,
        )?.vin;
        const isUnowned = (candidate) =>
            candidate && !purchases.some(matching(installId, candidate));
        const car =
            bound ??
            [
                intents.find(({ intentId }) => intentId === order.intentId)
                    ?.vin,
                vin,
            ].find(isUnowned);

        if (isUnowned(car)) {
            purchases.push({
                installId,
                vin: car,
                transactionId: order.orderId,
                purchasedAt: now(),
                pulls: 0,
            });
        }

        return car
            ? { status: 'verified', vin: car }
            : { status: 'pending', reason: 'needs_vin' };
    }

    return {
        async getMarketValue({ vin, mileage }) {
            const car = findSampleCar(vin);

            return {
                marketValue: car?.value
                    ? normalizeMarketValue(
                          valueAtMileage(car, mileage && roundMileage(mileage)),
                      )
                    : null,
                fetchedAt: now(),
            };
        },

        getDepreciation: async ({ vin }) => ({
            yearlyDepreciation: findSampleCar(vin)?.depreciation ?? null,
            fetchedAt: now(),
        }),

        createIntent: ({ installId, vin }) =>
            ledger.change(({ intents, purchases }) => {
                if (purchases.some(matching(installId, vin))) {
                    return { status: 'alreadyUnlocked' };
                }

                if (!findSampleCar(vin)?.history) {
                    return { status: 'noRecords' };
                }

                if (!intents.some(matching(installId, vin))) {
                    intents.push({ installId, vin, intentId: createId() });
                }

                return {
                    status: 'open',
                    intentId: intents.find(matching(installId, vin)).intentId,
                };
            }),

        async verifyReceipt({ installId, vin, proof }) {
            const order = readPlayToken(proof);

            if (order?.productId !== REPORT_PRODUCT_ID) {
                return { status: 'failed', reason: 'rejected' };
            }

            return (
                UNPAID_REPLIES[order.state] ??
                ledger.change((state) =>
                    bindOrder(state, { order, installId, vin }),
                )
            );
        },

        async listUnlocks({ installId }) {
            const owned = (await ledger.read()).purchases.filter(
                (purchase) => purchase.installId === installId,
            );

            return {
                unlocks: owned.map(({ vin, transactionId, purchasedAt }) => ({
                    vin,
                    transactionId,
                    purchasedAt,
                    productId: REPORT_PRODUCT_ID,
                })),
            };
        },

        async getReport({ installId, vin }) {
            const car = findSampleCar(vin);
            const purchase = (await ledger.read()).purchases.find(
                matching(installId, vin),
            );

            if (!purchase) {
                throw new AppError('not_unlocked');
            }

            const pulls = await ledger.change(() => (purchase.pulls += 1));

            if (car.failsFirstPull && pulls === 1) {
                throw new AppError('provider_unavailable');
            }

            return {
                vin,
                reportId: purchase.transactionId,
                generatedAt: purchase.purchasedAt,
                ...normalizeReport(car.history),
                notice: SAMPLE_NOTICE,
            };
        },

        async assess({ kind }, { signal } = {}) {
            if (modelBehaviour === 'hang') {
                await hang(signal);
            }

            return modelBehaviour === 'refuse'
                ? { outcome: 'refused' }
                : { outcome: 'answered', ...SAMPLE_ANSWERS[kind] };
        },

        setModelBehaviour(behaviour) {
            modelBehaviour = behaviour;
        },
    };
}
