import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importX from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const SHARED_COMPONENTS = ['root', 'capture', 'vehicle', 'design-system'];
const features = readdirSync(
    new URL('expo/components', import.meta.url),
).filter((folder) => !SHARED_COMPONENTS.includes(folder));

/** Each folder may import only those after it. */
function oneWay(folders) {
    return folders.slice(1).map((target, index) => ({
        target,
        from: folders.slice(0, index + 1),
    }));
}

const importZones = [
    ...oneWay(['expo/app', 'expo/components', 'expo/queries', 'expo/lib']),
    ...oneWay(SHARED_COMPONENTS.map((folder) => `expo/components/${folder}`)),
    ...oneWay(['relay/routes', 'relay/services', 'relay/db']),
    {
        target: ['relay/routes', 'relay/services', 'relay/db'],
        from: 'relay/providers',
        message: 'Providers are handed in.',
    },
    { target: 'relay/routes', from: 'relay/db' },
    { target: 'common', from: ['expo', 'relay', 'dev', 'test'] },
    { target: 'expo', from: ['relay', 'dev', 'test'] },
    { target: 'relay', from: ['expo', 'dev', 'test'] },
    ...[...features, ...SHARED_COMPONENTS].map((folder) => ({
        target: `expo/components/${folder}`,
        from: 'expo/components',
        except: [...new Set([folder, ...SHARED_COMPONENTS])],
        message: 'Only app/ imports a feature.',
    })),
];

const MISSING_FROM_HERMES = [
    { property: 'toSorted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'AbortSignal', property: 'timeout' },
    ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
        (property) => ({ object: 'Intl', property }),
    ),
].map((entry) => ({ ...entry, message: 'Not dependable on Hermes.' }));

export default [
    {
        ignores: [
            '**/dist/',
            '**/.expo/',
            '**/migrations/',
            '**/*.generated.js',
            '**/test-results/',
        ],
    },
    js.configs.recommended,
    {
        languageOptions: {
            parserOptions: { ecmaFeatures: { jsx: true } },
            globals: {
                ...globals['shared-node-browser'],
                requestAnimationFrame: 'readonly',
                cancelAnimationFrame: 'readonly',
            },
        },
        plugins: { 'import-x': importX, react },
        settings: {
            react: { version: '19' },
            'import-x/ignore': ['node_modules', 'generated'],
        },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'object-shorthand': 'error',
            'prefer-const': 'error',
            'padding-line-between-statements': [
                'error',
                { blankLine: 'always', prev: ['const', 'let'], next: '*' },
                {
                    blankLine: 'any',
                    prev: ['const', 'let'],
                    next: ['const', 'let', 'export'],
                },
                {
                    blankLine: 'always',
                    prev: '*',
                    next: ['return', 'block-like'],
                },
                { blankLine: 'always', prev: 'block-like', next: '*' },
            ],
            'import-x/named': 'error',
            'import-x/no-duplicates': 'error',
            'react/jsx-key': 'error',
            'react/jsx-no-undef': 'error',
            'react/jsx-uses-vars': 'error',
            // A stray 0 or '' outside <Text> crashes on a phone, but not in a browser.
            'no-restricted-syntax': [
                'error',
                {
                    selector:
                        ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
                    message: 'Use a ternary.',
                },
            ],
        },
    },
    { files: ['{expo,dev}/**/*.js'], ...reactHooks.configs.flat.recommended },
    {
        files: ['{common,expo,relay}/**/*.js'],
        rules: {
            // The zones see only relative paths, so the workspaces' package names are barred here.
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        '@lotlamp/app',
                        '@lotlamp/relay',
                        '@lotlamp/dev',
                    ],
                },
            ],
            'import-x/no-restricted-paths': [
                'error',
                { basePath: import.meta.dirname, zones: importZones },
            ],
        },
    },
    {
        files: ['{common,expo}/**/*.js'],
        rules: {
            'no-console': 'error',
            'no-restricted-properties': ['error', ...MISSING_FROM_HERMES],
        },
    },
    {
        files: ['**/*.{mjs,cjs}', '**/*.config.js', '{relay,dev,test}/**/*.js'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['dev/{browser,bench,harness}/**', 'test/e2e/**'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ['test/native/**/*.js'],
        languageOptions: { globals: globals.jest },
    },
];
