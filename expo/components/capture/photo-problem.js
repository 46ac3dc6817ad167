import { useServices } from '../../queries/services.js';
import { Button } from '../design-system/button.js';
import { ErrorNotice } from '../design-system/error-notice.js';

export function SettingsButton({ variant = 'secondary' }) {
    const { openSystemSettings } = useServices();

    return (
        <Button variant={variant} icon="settings" onPress={openSystemSettings}>
            Open Settings
        </Button>
    );
}

export function PhotoProblem({ error }) {
    return (
        <ErrorNotice error={error}>
            {['camera_denied', 'library_denied'].includes(error?.code) ? (
                <SettingsButton />
            ) : null}
        </ErrorNotice>
    );
}
