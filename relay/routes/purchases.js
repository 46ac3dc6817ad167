import { vinParams } from '@lotlamp/common/contract/basics.js';
import {
    INSTALL_ID_HEADER,
    installHeaders,
    intentRequest,
    receiptRequest,
} from '@lotlamp/common/contract/purchases.js';

export async function purchaseRoutes(app, { purchases, reports }) {
    // These replies depend on a header, so a cache in between would hand one buyer's report to another.
    app.addHook('onRequest', (_request, reply, done) => {
        reply.header('cache-control', 'no-store');
        done();
    });

    app.post(
        '/purchases/intents',
        { schema: { body: intentRequest } },
        ({ body, address }) => purchases.openIntent({ ...body, address }),
    );

    app.post(
        '/receipts/verify',
        { schema: { body: receiptRequest } },
        ({ body }) => purchases.verifyReceipt(body),
    );

    app.get(
        '/unlocks',
        { schema: { headers: installHeaders } },
        ({ headers }) => purchases.listUnlocks(headers[INSTALL_ID_HEADER]),
    );

    app.get(
        '/reports/:vin',
        { schema: { params: vinParams, headers: installHeaders } },
        ({ params, headers }) =>
            reports.getReport({
                vin: params.vin,
                installId: headers[INSTALL_ID_HEADER],
            }),
    );
}
