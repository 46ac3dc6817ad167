import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { FONTS, THEMES } from '@lotlamp/app/components/design-system/tokens.js';
import { ON_EVERY_CORE, runExpo } from '@lotlamp/dev/scripts/run-expo.mjs';

const MAX_BUNDLE_BYTES = 6_500_000;

const runInApp = (args, relayUrl = 'https://relay.example') =>
    runExpo(args, {
        project: 'expo',
        env: {
            APP_ENV: 'production',
            RELAY_URL: relayUrl,
            EXPO_NO_DOTENV: '1',
        },
    });

test('the phone bundles have our fonts and themes, are within their size and hold nothing from dev/', async (t) => {
    const output = mkdtempSync(join(tmpdir(), 'lotlamp-bundles-'));

    t.after(() => rmSync(output, { recursive: true }));
    await runInApp([
        'export',
        '--platform',
        'ios',
        '--platform',
        'android',
        ...ON_EVERY_CORE,
        '--source-maps',
        '--output-dir',
        output,
    ]);

    const { ios, android } = JSON.parse(
        readFileSync(join(output, 'metadata.json')),
    ).fileMetadata;

    for (const { bundle } of [ios, android]) {
        const { sources, sourcesContent } = JSON.parse(
            readFileSync(join(output, `${bundle}.map`)),
        );
        const styles = sourcesContent.find((source) =>
            source?.includes('rootVariables:{'),
        );

        assert.deepEqual(
            [
                ...Object.values(FONTS),
                `dark:"${THEMES.dark.page.toLowerCase()}"`,
            ].filter((token) => !styles.includes(token)),
            [],
        );

        assert.ok(statSync(join(output, bundle)).size <= MAX_BUNDLE_BYTES);
        assert.ok(sources.includes('/expo/lib/purchases/store-billing.js'));
        assert.deepEqual(
            sources.filter((source) => /^\/(dev|relay|test)\//.test(source)),
            [],
        );
    }
});

test('a production build refuses a missing or plain-HTTP relay address', async () => {
    for (const relayUrl of ['', 'http://relay.example']) {
        await assert.rejects(runInApp(['export'], relayUrl), /Set RELAY_URL/);
    }
});

test('the app asks only for the permissions it uses', async () => {
    const { ios, android } = JSON.parse(
        await runInApp(['config', '--type', 'introspect', '--json']),
    )._internal.modResults;
    const {
        'uses-permission': permissions,
        application: [application],
    } = android.manifest.manifest;

    assert.deepEqual(
        Object.keys(ios.infoPlist)
            .filter((key) => key.endsWith('UsageDescription'))
            .sort(),
        [
            'NSCameraUsageDescription',
            // The dev client's. Its plugin also adds an Xcode phase that strips this from all but Debug builds.
            'NSLocalNetworkUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ],
    );
    assert.deepEqual(
        permissions
            .filter(({ $ }) => !$['tools:node'])
            .map(({ $ }) => $['android:name'].split('.').at(-1))
            .sort(),
        ['BILLING', 'CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
    );
    assert.equal(
        application.$['android:fullBackupContent'],
        '@xml/backup_rules',
    );
});
