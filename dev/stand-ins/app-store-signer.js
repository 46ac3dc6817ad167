import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

// Apple's library looks for these marks on the intermediate and the leaf.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function issueCertificate({ name, issuer, oid, isAuthority }) {
    const { publicKey, privateKey } = generateKeyPairSync('ec', {
        namedCurve: 'P-256',
        publicKeyEncoding: { type: 'spki', format: 'pem' },
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
    });
    const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
        serial: { int: 1 },
        subject: { str: `/CN=${name}` },
        issuer: { str: `/CN=${issuer?.name ?? name}` },
        notbefore: '200101000000Z',
        notafter: '491231000000Z',
        sbjpubkey: publicKey,
        ext: [
            { extname: 'basicConstraints', cA: isAuthority },
            ...(oid ? [{ extname: oid, extn: '0500' }] : []),
        ],
        sigalg: 'SHA256withECDSA',
        cakey: issuer?.privateKey ?? privateKey,
    }).getPEM();

    return { name, privateKey, der: new X509Certificate(pem).raw };
}

/** Signs transactions as the App Store does, under a certificate chain made on the spot. */
export function createAppStoreSigner() {
    const root = issueCertificate({ name: 'Sample root', isAuthority: true });
    const intermediate = issueCertificate({
        name: 'Sample intermediate',
        issuer: root,
        oid: INTERMEDIATE_OID,
        isAuthority: true,
    });
    const leaf = issueCertificate({
        name: 'Sample leaf',
        issuer: intermediate,
        oid: LEAF_OID,
        isAuthority: false,
    });
    const header = {
        alg: 'ES256',
        x5c: [leaf, intermediate, root].map(({ der }) =>
            der.toString('base64'),
        ),
    };

    function writeProof({
        orderId,
        productId,
        intentId,
        packageName = 'com.lotlamp.app',
        state = 'purchased',
        ...overrides
    }) {
        const transaction = {
            transactionId: orderId,
            bundleId: packageName,
            productId,
            appAccountToken: intentId?.toUpperCase(),
            type: 'Consumable',
            environment: state === 'test' ? 'Sandbox' : 'Production',
            signedDate: Date.now(),
            revocationDate: state === 'refunded' ? Date.now() : undefined,
            ...overrides,
        };
        const signed = [header, transaction]
            .map((part) =>
                Buffer.from(JSON.stringify(part)).toString('base64url'),
            )
            .join('.');
        const signature = sign('sha256', Buffer.from(signed), {
            key: leaf.privateKey,
            dsaEncoding: 'ieee-p1363',
        });

        return `${signed}.${signature.toString('base64url')}`;
    }

    return { rootCertificate: root.der, writeProof };
}
