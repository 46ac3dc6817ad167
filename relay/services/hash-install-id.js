import { hash } from 'node:crypto';

/** The install ID opens paid reports, so only its hash is stored. */
export function hashInstallId(installId) {
    return hash('sha256', installId);
}
