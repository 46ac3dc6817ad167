import { ScrollView } from 'react-native';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Button } from '../design-system/button.js';
import { EmptyState } from '../design-system/empty-state.js';
import { SettingsButton } from './photo-problem.js';
import { PlateStatus } from './plate-status.js';

const WHY =
    'Lotlamp uses the camera to read the VIN barcode on the door jamb or dash.';

const EXPLANATIONS = {
    undetermined: {
        icon: 'scan',
        title: 'Scan the VIN barcode',
        text: `${WHY} Barcodes are read on this phone.`,
    },
    denied: {
        icon: 'cameraOff',
        title: 'Camera access is off',
        text: `${WHY} Allow it, or type the VIN.`,
    },
    blocked: {
        icon: 'cameraOff',
        title: 'Camera access is off',
        text: `${WHY} Turn it on in Settings, or type the VIN.`,
    },
    missing: {
        icon: 'cameraOff',
        title: "The camera didn't start",
        text: 'This device has no camera, or another app is using it. Type the VIN, or pick a photo of it.',
    },
};

export function CameraExplanation({ access, onAsk, onEnterVin, plate }) {
    const isOnline = useIsOnline();

    return (
        <ScrollView contentContainerClassName="grow justify-center p-4">
            {plate.isSending || plate.failure ? (
                <PlateStatus plate={plate} onEnterVin={onEnterVin} />
            ) : (
                <EmptyState {...EXPLANATIONS[access]}>
                    {access === 'undetermined' ? (
                        <Button onPress={onAsk}>Continue</Button>
                    ) : null}
                    {access === 'denied' ? (
                        <Button onPress={onAsk}>Allow camera</Button>
                    ) : null}
                    {['denied', 'blocked'].includes(access) ? (
                        <SettingsButton
                            variant={
                                access === 'blocked' ? 'primary' : 'secondary'
                            }
                        />
                    ) : null}
                    <Button
                        variant={access === 'missing' ? 'primary' : 'secondary'}
                        icon="keyboard"
                        onPress={onEnterVin}
                    >
                        Enter VIN
                    </Button>
                    <Button
                        variant="ghost"
                        icon="photo"
                        isDisabled={!isOnline}
                        isBusy={plate.isBusy}
                        onPress={plate.pickPhoto}
                    >
                        Pick a photo
                    </Button>
                </EmptyState>
            )}
        </ScrollView>
    );
}
