import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TitleBar } from '../design-system/title-bar.js';
import { OfflineBanner } from '../vehicle/offline-banner.js';
import { CameraExplanation } from './camera-explanation.js';
import { usePlateReader } from './use-plate-reader.js';
import { Viewfinder } from './viewfinder.js';

function accessOf({ status, canAskAgain }) {
    return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

function useCameraAccess() {
    const [permission, ask, recheck] = useCameraPermissions();
    const [isMissing, setIsMissing] = useState(false);

    // The buyer may be coming back from Settings.
    useEffect(() => {
        const subscription = AppState.addEventListener(
            'change',
            (state) => state === 'active' && recheck(),
        );

        return () => subscription.remove();
    }, [recheck]);

    return {
        access: isMissing ? 'missing' : permission && accessOf(permission),
        ask,
        markMissing: () => setIsMissing(true),
    };
}

/** Fills the screen. `onRead` gets text for a VIN field, from a barcode or from a photo. */
export function VinScanner({ onRead, onEnterVin, onBack }) {
    const insets = useSafeAreaInsets();
    const { access, ask, markMissing } = useCameraAccess();
    const plate = usePlateReader({ onRead });
    const tone = access === 'granted' ? 'night-ink' : 'ink';
    const header = (
        <View style={{ paddingTop: insets.top }}>
            <TitleBar
                title="Scan VIN"
                tone={tone}
                button={{ icon: 'back', label: 'Back', onPress: onBack }}
            />
            <OfflineBanner />
        </View>
    );

    return (
        <>
            {access === 'granted' ? (
                <Viewfinder
                    header={header}
                    plate={plate}
                    onRead={onRead}
                    onEnterVin={onEnterVin}
                    onMountError={markMissing}
                />
            ) : (
                <View
                    className="flex-1 bg-page"
                    style={{ paddingBottom: insets.bottom }}
                >
                    {header}
                    {access ? (
                        <CameraExplanation
                            access={access}
                            onAsk={ask}
                            onEnterVin={onEnterVin}
                            plate={plate}
                        />
                    ) : null}
                </View>
            )}
            {plate.consentSheet}
        </>
    );
}
