import { readPlayToken } from '../play-token.js';

const ACCESS_TOKEN = 'sample-access-token';
const PURCHASE_STATES = { purchased: 0, test: 0, refunded: 1, pending: 2 };

export async function googlePlayStandIn(app, { acknowledgedTokens }) {
    app.post('/token', () => ({
        access_token: ACCESS_TOKEN,
        token_type: 'Bearer',
        expires_in: 3600,
    }));

    app.all(
        '/androidpublisher/v3/applications/:packageName/purchases/products/:productId/tokens/*',
        ({ params, headers }, reply) => {
            const refuse = (code, reason) =>
                reply.code(code).send({
                    error: { code, message: reason, errors: [{ reason }] },
                });
            const [token, action] = params['*'].split(':');
            const purchase = readPlayToken(token);

            if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
                return refuse(401, 'permissionDenied');
            }

            if (!purchase) {
                return refuse(404, 'purchaseTokenNotFound');
            }

            if (
                purchase.packageName !== params.packageName ||
                purchase.productId !== params.productId
            ) {
                return refuse(400, 'invalid');
            }

            if (action === 'acknowledge') {
                acknowledgedTokens.add(token);

                return reply.code(204).send();
            }

            return {
                orderId: purchase.orderId,
                purchaseState: PURCHASE_STATES[purchase.state],
                purchaseType: purchase.state === 'test' ? 0 : undefined,
                acknowledgementState: Number(acknowledgedTokens.has(token)),
                obfuscatedExternalProfileId: purchase.intentId,
            };
        },
    );
}
