import { randomUUID } from 'node:crypto';
import { after, afterEach } from 'node:test';
import { createRelayClient } from '@lotlamp/app/lib/relay/client.js';
import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import { startBackend } from '@lotlamp/dev/harness/backend.js';
import { appStoreSigner } from '@lotlamp/dev/relay/environment.js';
import { writePlayToken } from '@lotlamp/dev/stand-ins/play-token.js';

/** A real relay for the tests of one file, with the app's own client pointed at it. */
export async function useBackend() {
    const backend = await startBackend();
    const relay = await backend.startRelay();

    afterEach(() => backend.reset());
    after(() => backend.close());

    return {
        ...backend,
        relay,
        client: createRelayClient({ baseUrl: relay.url }),
    };
}

export const PROOF_WRITERS = {
    ios: appStoreSigner.writeProof,
    android: writePlayToken,
};

/** The body of `POST /receipts/verify` for a new order. */
export function writeReceipt(
    platform,
    { installId = randomUUID(), vin, ...order },
) {
    const orderId = randomUUID();
    const proof = PROOF_WRITERS[platform]({
        orderId,
        productId: REPORT_PRODUCT_ID,
        ...order,
    });

    return {
        installId,
        vin,
        platform,
        proof,
        productId: REPORT_PRODUCT_ID,
        transactionId: orderId,
    };
}

export function numberedVin(number) {
    return `19XFB2F54FE${String(number).padStart(6, '0')}`;
}
