const path = require('node:path');

const rootDir = path.join(__dirname, '../..');
const SHIPPED_UNCOMPILED = [
    '(jest-)?@?react-native',
    '@?expo',
    '@react-navigation',
    'standard-navigation',
    '@gorhom',
    '@bugsnag',
    'nativewind',
    'lucide-react-native',
    'react-error-boundary',
    'p-limit',
    'yocto-queue',
    'd3-',
    'internmap',
];

module.exports = {
    rootDir,
    maxWorkers: 2,
    // React Native loads its components on first use, so a first run compiles them inside a test.
    testTimeout: 180_000,
    projects: ['ios', 'android'].map((platform) => ({
        rootDir,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/native/*.test.js'],
        setupFiles: [
            'react-native-gesture-handler/jestSetup',
            '<rootDir>/test/native/setup.js',
        ],
        moduleNameMapper: { '\\.css$': '<rootDir>/test/native/no-styles.js' },
        transform: Object.fromEntries(
            ['\\.[jt]sx?$', '\\.mjs$'].map((pattern) => [
                pattern,
                [
                    'babel-jest',
                    {
                        configFile: path.join(rootDir, 'expo/babel.config.cjs'),
                        caller: { name: 'metro', bundler: 'metro', platform },
                    },
                ],
            ]),
        ),
        transformIgnorePatterns: [
            `/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`,
        ],
    })),
};
