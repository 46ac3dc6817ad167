import pLimit from 'p-limit';

const REQUESTS_AT_ONCE = 3;

function countRejected(results) {
    return results.filter(({ status }) => status === 'rejected').length;
}

/** Presents every proof the phone can find, then downloads whatever the relay says this install owns. */
export async function restorePurchases({
    billing,
    relay,
    storage,
    getInstallId,
    settle,
    downloadReport,
    onProgress,
}) {
    const limit = pLimit(REQUESTS_AT_ONCE);
    const fromStore = await billing.restore().catch(() => null);
    const fromPhone = (await storage.unlocks.list()).filter(
        (unlock) => unlock.proof,
    );
    const purchases = new Map(
        [...fromPhone, ...(fromStore ?? [])].map((purchase) => [
            purchase.transactionId,
            purchase,
        ]),
    );
    const verifications = await Promise.allSettled(
        [...purchases.values()].map((purchase) =>
            limit(() => settle(purchase)),
        ),
    );

    const { unlocks } = await relay.listUnlocks({
        installId: await getInstallId(),
    });
    const missingVins = [];

    for (const unlock of unlocks) {
        if ((await storage.unlocks.find(unlock.vin))?.status !== 'verified') {
            await storage.unlocks.record(unlock.vin, 'verified', {
                ...unlock,
                purchasedAt: Date.parse(unlock.purchasedAt),
            });
        }

        if (!(await storage.reports.find(unlock.vin))) {
            missingVins.push(unlock.vin);
        }
    }

    let done = 0;

    onProgress({ done, total: missingVins.length });
    const downloads = await Promise.allSettled(
        missingVins.map((vin) =>
            limit(() => downloadReport(vin)).finally(() => {
                done += 1;
                onProgress({ done, total: missingVins.length });
            }),
        ),
    );
    const countReplies = (matches) =>
        verifications.filter(({ value }) => value && matches(value)).length;

    return {
        restored: missingVins.length - countRejected(downloads),
        notDownloaded: countRejected(downloads),
        alreadyHere: unlocks.length - missingVins.length,
        unspent: countReplies(({ reason }) => reason === 'needs_vin'),
        unconfirmed:
            countRejected(verifications) +
            countReplies(({ reason }) =>
                ['awaiting_payment', 'rejected', 'install_limit'].includes(
                    reason,
                ),
            ),
        isStoreUnanswered: fromStore === null,
    };
}
