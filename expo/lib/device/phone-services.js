import { openSettings } from 'expo-linking';
import { getInstallId } from './install-id.js';
import { photoFiles } from './photo-files.js';
import { sharing } from './sharing.js';

/** The services that only a phone can give. */
export const phoneServices = {
    getInstallId,
    photoFiles,
    sharing,
    openSystemSettings: openSettings,
};
