const path = require('node:path');
const { MARK_COLORS } = require('./components/design-system/tokens.js');
const { version } = require('./package.json');

const CAMERA_REASON =
    "Lotlamp uses the camera to read a car's VIN and to photograph damage or warning lights.";
const PHOTOS_REASON =
    'Lotlamp opens the photo you pick to read a VIN or assess damage.';
// Before Android 8 all apps share one ANDROID_ID, so any of them could work out the install ID.
const ANDROID_8 = 26;

module.exports = function createAppConfig({ projectRoot }) {
    const { APP_ENV, RELAY_URL, APP_ID, BUGSNAG_API_KEY } = process.env;
    const isProduction = APP_ENV !== 'development';
    const appId =
        (APP_ID || 'com.lotlamp.app') + (isProduction ? '' : '.development');
    const local = (file) =>
        `./${path.relative(projectRoot, path.join(__dirname, file))}`;

    if (isProduction && URL.parse(RELAY_URL ?? '')?.protocol !== 'https:') {
        throw new Error(
            "Set RELAY_URL to the relay's https:// address. See expo/.env.example.",
        );
    }

    return {
        name: 'Lotlamp',
        slug: 'lotlamp',
        scheme: 'lotlamp',
        version,
        platforms: ['ios', 'android'],
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: local('assets/icon.png'),
        ios: {
            bundleIdentifier: appId,
            config: { usesNonExemptEncryption: false },
            infoPlist: {
                SKIncludeConsumableInAppPurchaseHistory: true,
                NSAppTransportSecurity: {
                    NSAllowsArbitraryLoads: !isProduction,
                },
            },
        },
        android: {
            package: appId,
            adaptiveIcon: {
                foregroundImage: local('assets/mark.png'),
                monochromeImage: local('assets/mark.png'),
                backgroundColor: MARK_COLORS.night,
            },
            blockedPermissions: [
                'READ_EXTERNAL_STORAGE',
                'SYSTEM_ALERT_WINDOW',
                'USE_BIOMETRIC',
                'USE_FINGERPRINT',
            ].map((name) => `android.permission.${name}`),
        },
        plugins: [
            [
                'expo-build-properties',
                {
                    android: {
                        minSdkVersion: ANDROID_8,
                        enableMinifyInReleaseBuilds: false,
                    },
                },
            ],
            [
                'expo-camera',
                {
                    cameraPermission: CAMERA_REASON,
                    microphonePermission: false,
                    recordAudioAndroid: false,
                },
            ],
            [
                'expo-image-picker',
                {
                    cameraPermission: CAMERA_REASON,
                    photosPermission: PHOTOS_REASON,
                    microphonePermission: false,
                },
            ],
            [
                'expo-secure-store',
                { configureAndroidBackup: false, faceIDPermission: false },
            ],
            [
                'expo-splash-screen',
                {
                    image: local('assets/mark.png'),
                    imageWidth: 240,
                    backgroundColor: MARK_COLORS.night,
                },
            ],

            'expo-iap',
            local('plugins/with-android-backup-rules.cjs'),
        ],
        extra: {
            relayUrl: RELAY_URL,
            bugsnag: { apiKey: BUGSNAG_API_KEY || undefined },
        },
    };
};
