import { getAndroidId } from 'expo-application';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { createId } from './create-id.js';

// Changing this would part every buyer from their reports.
const LABEL = 'lotlamp.install-id';
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

// Two first calls at once must not each make an ID.
const inTurn = pLimit(1);

async function deriveFromAndroidId() {
    const hash = await digest(
        CryptoDigestAlgorithm.SHA256,
        new TextEncoder().encode(`${LABEL}:${getAndroidId()}`),
    );

    return createId(new Uint8Array(hash, 0, 16));
}

async function keepInKeychain() {
    const kept = await SecureStore.getItemAsync(LABEL, KEYCHAIN_OPTIONS);

    if (kept) {
        return kept;
    }

    const installId = createId();

    await SecureStore.setItemAsync(LABEL, installId, KEYCHAIN_OPTIONS);

    return installId;
}

/** The secret that opens this buyer's reports. On both platforms it survives a reinstall. */
export function getInstallId() {
    return inTurn(
        Platform.OS === 'android' ? deriveFromAndroidId : keepInKeychain,
    );
}
