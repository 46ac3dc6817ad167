const PHOTO_CONSENT_KEY = 'setting:photo-consent';

export function createSettingsStore({ keyValue }) {
    return {
        async hasPhotoConsent() {
            return (await keyValue.getItem(PHOTO_CONSENT_KEY)) === 'true';
        },

        setPhotoConsent(isGiven) {
            return keyValue.setItem(PHOTO_CONSENT_KEY, String(isGiven));
        },
    };
}
