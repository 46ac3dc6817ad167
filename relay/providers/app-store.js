import {
    Environment,
    SignedDataVerifier,
    Type,
    VerificationStatus,
} from '@apple/app-store-server-library';
import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import { RelayError } from '../errors.js';

function readTransaction(transaction) {
    if (
        transaction.productId !== REPORT_PRODUCT_ID ||
        transaction.type !== Type.CONSUMABLE ||
        !transaction.transactionId
    ) {
        return { state: 'rejected', why: 'another product' };
    }

    return {
        state: transaction.revocationDate ? 'refunded' : 'paid',
        storeKey: transaction.transactionId,
        environment:
            transaction.environment === Environment.PRODUCTION
                ? 'production'
                : 'test',
        intentId: transaction.appAccountToken?.toLowerCase(),
    };
}

function readFailure(cause) {
    if (cause.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw new RelayError('store_unavailable', {
            detail: 'App Store',
            cause,
        });
    }

    return { state: 'rejected', why: VerificationStatus[cause.status] };
}

/** `asksAboutRevocation` covers only the OCSP call to Apple. The signature and the chain are always checked. */
export function createAppStore(settings, { asksAboutRevocation = true } = {}) {
    // Never built from the proof's own environment: the Xcode and LocalTesting ones skip the signature.
    const [production, sandbox] = [
        Environment.PRODUCTION,
        Environment.SANDBOX,
    ].map(
        (environment) =>
            new SignedDataVerifier(
                settings.APPLE_ROOT_CERTIFICATES,
                asksAboutRevocation,
                environment,
                settings.APP_ID,
                settings.APPLE_APP_ID,
            ),
    );

    // App Review buys in the sandbox against the production relay.
    function verify(proof) {
        return production.verifyAndDecodeTransaction(proof).catch((error) => {
            if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
                throw error;
            }

            return sandbox.verifyAndDecodeTransaction(proof);
        });
    }

    return {
        // Transaction ids can be guessed, so one counts only from inside a checked signature.
        keyOf: () => null,
        checkProof: (proof) => verify(proof).then(readTransaction, readFailure),
    };
}
