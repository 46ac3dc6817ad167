import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';

const text = z.string({ error: 'is required' });
const count = z.coerce
    .number({ error: 'must be a number' })
    .int()
    .nonnegative();
const webAddress = z.url({
    protocol: /^https?$/,
    error: 'must be an http(s) address',
});
const list = text.transform((value) =>
    value === 'none' ? [] : value.split(',').map((item) => item.trim()),
);

function fileHolding(description, parse) {
    return text.transform((path, context) => {
        try {
            return parse(readFileSync(path));
        } catch {
            context.addIssue({
                code: 'custom',
                message: `${path} is not ${description}`,
            });

            return z.NEVER;
        }
    });
}

const serviceAccount = z.object({ client_email: z.email(), private_key: text });

const settingsSchema = z.object({
    DATABASE_URL: text.regex(
        /^postgres(ql)?:\/\//,
        'must be a postgres:// address',
    ),
    HOST: text.default('0.0.0.0'),
    PORT: count.max(65_535).default(8080),
    TRUSTED_PROXIES: list.pipe(
        z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])),
    ),
    BROWSER_ORIGINS: list.default([]),
    LOG_LEVEL: z
        .enum(['debug', 'info', 'warn', 'error', 'silent'])
        .default('info'),
    REQUESTS_PER_MINUTE: count.positive().default(120),
    ASSESSMENTS_PER_MINUTE: count.positive().default(10),
    DAILY_VALUATIONS: count.default(2000),
    DAILY_RECORD_CHECKS: count.default(2000),
    DAILY_ASSESSMENTS: count.default(1000),
    DAILY_TEST_PURCHASES: count.default(20),
    ADDRESS_SHARE_PERCENT: count.min(1).max(100).default(5),
    VINAUDIT_KEY: text,
    VINAUDIT_USER: text,
    VINAUDIT_PASSWORD: text,
    VINAUDIT_HISTORY_URL: webAddress.default('https://api.vinaudit.com/v2'),
    VINAUDIT_MARKET_VALUE_URL: webAddress.default(
        'https://marketvalue.vinaudit.com/v2/marketvalue',
    ),
    VINAUDIT_OWNERSHIP_COST_URL: webAddress.default(
        'https://ownershipcost.vinaudit.com/getownershipcost.php',
    ),
    REPORT_NOTICE: text,
    APP_ID: text.default('com.lotlamp.app'),
    APPLE_APP_ID: count.positive(),
    APPLE_ROOT_CERTIFICATES: list.pipe(
        z
            .array(
                fileHolding(
                    'a certificate',
                    (bytes) => new X509Certificate(bytes).raw,
                ),
            )
            .min(1),
    ),
    GOOGLE_SERVICE_ACCOUNT: fileHolding(
        "a service account's JSON key",
        (bytes) => serviceAccount.parse(JSON.parse(bytes)),
    ),
    MODEL_URL: webAddress,
    MODEL_NAME: text,
    MODEL_KEY: text,
});

/** Gives `settings`, or `problems` with a line for each wrong one. A blank value counts as unset. */
export function readSettings(environment) {
    const { data, error } = settingsSchema.safeParse(
        Object.fromEntries(
            Object.entries(environment).filter(([, value]) => value !== ''),
        ),
    );

    return {
        settings: data,
        problems: error?.issues.map(
            ({ path, message }) => `${path[0]}: ${message}`,
        ),
    };
}
