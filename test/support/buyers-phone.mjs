import { randomUUID } from 'node:crypto';
import { createPurchaseFlow } from '@lotlamp/app/lib/purchases/purchase-flow.js';
import { createBillingStandIn } from '@lotlamp/dev/stand-ins/billing.js';
import { createMemoryKeyValue, openPhoneStorage } from './phone-storage.mjs';
import { PROOF_WRITERS } from './use-backend.mjs';

/** A phone and its store account, which both outlive any one launch of the app. */
export async function createPhone({ platform, relay }) {
    const phone = {
        choice: 'approve',
        installId: randomUUID(),
        writeProof: PROOF_WRITERS[platform],
    };

    phone.billing = createBillingStandIn({
        platform,
        keyValue: createMemoryKeyValue(),
        createId: randomUUID,
        askBuyer: async () => phone.choice,
        writeProof: (order) => phone.writeProof(order),
    });
    phone.reinstall = async () =>
        Object.assign(phone, await openPhoneStorage());
    phone.launch = (overrides) =>
        createPurchaseFlow({
            relay,
            billing: phone.billing,
            storage: phone.storage,
            getInstallId: async () => phone.installId,
            onChange() {},
            ...overrides,
        });
    phone.statusOf = async ({ vin }) =>
        (await phone.storage.unlocks.find(vin))?.status;
    phone.listReportVins = async () =>
        (await phone.storage.garage.list())
            .flatMap(({ report }) => report?.vin ?? [])
            .sort();

    return phone.reinstall();
}
