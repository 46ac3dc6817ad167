// Only what is native code is replaced, so the app and its libraries' JavaScript run as they would on a phone.
jest.mock('react-native-worklets', () =>
    require('react-native-worklets/src/mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
    require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-application', () => ({
    getAndroidId: jest.fn(() => '0123456789abcdef'),
}));

jest.mock('expo-crypto', () => {
    const crypto = require('node:crypto');

    return {
        CryptoDigestAlgorithm: jest.requireActual(
            'expo-crypto/build/Crypto.types',
        ).CryptoDigestAlgorithm,
        getRandomValues: (bytes) => crypto.randomFillSync(bytes),
        digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
        digestStringAsync: async (algorithm, text) =>
            crypto.hash(algorithm, text),
    };
});

jest.mock('expo-secure-store', () => {
    const keychain = new Map();
    const getItem = (key) => keychain.get(key) ?? null;
    const setItem = (key, value) => keychain.set(key, value);

    return {
        getItem,
        setItem,
        getItemAsync: async (key) => getItem(key),
        setItemAsync: async (key, value) => setItem(key, value),
    };
});
