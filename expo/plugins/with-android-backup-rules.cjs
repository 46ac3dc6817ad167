const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
} = require('expo/config-plugins');

// Android's backup carries the purchase proofs in SQLite, and stops altogether past 25 MB, so photos stay out.
// Secure-store values cannot be decrypted on another phone.
const EXCLUSIONS =
    '<exclude domain="file" path="photos"/><exclude domain="sharedpref" path="SecureStore"/>';

const RULES = [
    {
        attribute: 'android:fullBackupContent',
        name: 'backup_rules',
        xml: `<full-backup-content>${EXCLUSIONS}</full-backup-content>`,
    },
    {
        attribute: 'android:dataExtractionRules',
        name: 'data_extraction_rules',
        xml: `<data-extraction-rules><cloud-backup>${EXCLUSIONS}</cloud-backup></data-extraction-rules>`,
    },
];

function pointManifestAtRules(config) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
        config.modResults,
    );

    for (const { attribute, name } of RULES) {
        application.$[attribute] = `@xml/${name}`;
    }

    return config;
}

function writeRules(config) {
    const folder = path.join(
        config.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
    );

    mkdirSync(folder, { recursive: true });

    for (const { name, xml } of RULES) {
        writeFileSync(path.join(folder, `${name}.xml`), xml);
    }

    return config;
}

module.exports = (config) =>
    withDangerousMod(withAndroidManifest(config, pointManifestAtRules), [
        'android',
        writeRules,
    ]);
