import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SAMPLE_NOTICE } from '../sample-cars/answers.js';
import { createAppStoreSigner } from '../stand-ins/app-store-signer.js';
import { VINAUDIT_LOGIN } from '../stand-ins/servers/vinaudit.js';

export const appStoreSigner = createAppStoreSigner();

const keyFolder = mkdtempSync(join(tmpdir(), 'lotlamp-keys-'));

process.once('exit', () => rmSync(keyFolder, { recursive: true }));

function writeKeyFile(name, contents) {
    writeFileSync(join(keyFolder, name), contents);

    return join(keyFolder, name);
}

const KEY_FILES = {
    APPLE_ROOT_CERTIFICATES: writeKeyFile(
        'root.cer',
        appStoreSigner.rootCertificate,
    ),
    GOOGLE_SERVICE_ACCOUNT: writeKeyFile(
        'service-account.json',
        JSON.stringify({
            client_email: 'relay@lotlamp.example',
            private_key: generateKeyPairSync('rsa', {
                modulusLength: 2048,
            }).privateKey.export({ type: 'pkcs8', format: 'pem' }),
        }),
    ),
};

/** The relay's settings, pointed at the stand-ins, with keys that last as long as this process. */
export function createRelayEnvironment({ databaseUrl, standInsUrl }) {
    return {
        ...KEY_FILES,
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: '0',
        TRUSTED_PROXIES: 'none',
        LOG_LEVEL: 'warn',
        // Every request here comes from the one loopback address.
        ADDRESS_SHARE_PERCENT: '100',
        REQUESTS_PER_MINUTE: '100000000',
        ASSESSMENTS_PER_MINUTE: '1000',
        VINAUDIT_KEY: VINAUDIT_LOGIN.key,
        VINAUDIT_USER: VINAUDIT_LOGIN.user,
        VINAUDIT_PASSWORD: VINAUDIT_LOGIN.pass,
        VINAUDIT_HISTORY_URL: `${standInsUrl}/vinaudit`,
        VINAUDIT_MARKET_VALUE_URL: `${standInsUrl}/vinaudit/marketvalue`,
        VINAUDIT_OWNERSHIP_COST_URL: `${standInsUrl}/vinaudit/ownershipcost`,
        REPORT_NOTICE: SAMPLE_NOTICE,
        APPLE_APP_ID: '1',
        MODEL_URL: `${standInsUrl}/model/v1`,
        MODEL_NAME: 'sample-model',
        MODEL_KEY: 'sample-model-key',
    };
}
