import { CameraView } from 'expo-camera';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rethrowAs } from '../../lib/errors/app-error.js';
import { findBarcodeVins } from '../../lib/vin/read-vin.js';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Button } from '../design-system/button.js';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { PlateStatus } from './plate-status.js';

const BARCODE_SETTINGS = {
    barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr'],
};
// Pro iPhones cannot focus close up, so the buyer stands back and zooms in.
const ZOOMED_IN = 0.2;
const HINT_MS = 2500;

function Control({ icon, label, isOn, isDisabled = false, onPress }) {
    const semantics =
        isOn === undefined
            ? { role: 'button' }
            : { role: 'switch', 'aria-checked': isOn };

    return (
        <Pressable
            {...semantics}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-w-16 grow items-center gap-1 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
        >
            <View
                className={`h-12 w-12 items-center justify-center rounded-full border ${isOn ? 'border-lamp bg-lamp' : 'border-night-muted bg-night'}`}
            >
                <Icon name={icon} tone={isOn ? 'night' : 'night-ink'} />
            </View>
            <Text variant="caption" tone="night-ink">
                {label}
            </Text>
        </Pressable>
    );
}

function useBarcodeHandler(onRead) {
    const [missedAt, setMissedAt] = useState(null);
    const hasHit = useRef(false);

    useEffect(() => {
        const timer = setTimeout(() => setMissedAt(null), HINT_MS);

        return () => clearTimeout(timer);
    }, [missedAt]);

    function handleBarcode({ data }) {
        const vins = findBarcodeVins(data);

        if (vins.length === 0) {
            setMissedAt(Math.floor(Date.now() / 1000));
        } else if (!hasHit.current) {
            hasHit.current = true;
            notificationAsync(NotificationFeedbackType.Success);
            onRead(vins.join(' '));
        }
    }

    return { handleBarcode, hasMissed: missedAt !== null };
}

export function Viewfinder({
    header,
    plate,
    onRead,
    onEnterVin,
    onMountError,
}) {
    const insets = useSafeAreaInsets();
    const isOnline = useIsOnline();
    const camera = useRef(null);
    const [isReady, setIsReady] = useState(false);
    const [isTorchOn, setIsTorchOn] = useState(false);
    const [isZoomed, setIsZoomed] = useState(false);
    const { handleBarcode, hasMissed } = useBarcodeHandler(onRead);
    const capturePlate = () =>
        plate.read(() =>
            camera.current
                .takePictureAsync()
                .then(({ uri }) => uri, rethrowAs('camera_unavailable')),
        );

    return (
        <View className="flex-1 bg-night">
            <StatusBar style="light" />
            <CameraView
                ref={camera}
                style={{ flex: 1 }}
                facing="back"
                enableTorch={isTorchOn}
                zoom={isZoomed ? ZOOMED_IN : 0}
                barcodeScannerSettings={BARCODE_SETTINGS}
                onBarcodeScanned={plate.isBusy ? undefined : handleBarcode}
                onCameraReady={() => setIsReady(true)}
                onMountError={onMountError}
            />
            <ScrollView
                className="absolute inset-0"
                contentContainerClassName="grow"
                bounces={false}
            >
                <View className="grow bg-shade/70">{header}</View>
                <View className="h-44 flex-row">
                    <View className="w-4 bg-shade/70" />
                    <View className="flex-1 border-[3px] border-lamp" />
                    <View className="w-4 bg-shade/70" />
                </View>
                <View
                    className="grow justify-between gap-4 bg-shade/70 p-4"
                    style={{ paddingBottom: insets.bottom + 16 }}
                >
                    <View aria-live="polite" className="gap-1">
                        <Text
                            variant="label"
                            tone={hasMissed ? 'lamp' : 'night-ink'}
                            className="text-center"
                        >
                            {hasMissed
                                ? "That barcode holds no VIN. Try the driver's door jamb."
                                : 'Line up the VIN barcode in the frame'}
                        </Text>
                        <Text
                            variant="small"
                            tone="night-ink"
                            className="text-center"
                        >
                            Blurry? Move back and zoom in.
                        </Text>
                    </View>
                    {plate.isSending || plate.failure ? (
                        <PlateStatus plate={plate} onEnterVin={onEnterVin} />
                    ) : (
                        <View className="gap-4">
                            <View className="flex-row flex-wrap gap-y-2">
                                <Control
                                    icon="torch"
                                    label="Torch"
                                    isOn={isTorchOn}
                                    onPress={() => setIsTorchOn(!isTorchOn)}
                                />
                                <Control
                                    icon="zoom"
                                    label="Zoom"
                                    isOn={isZoomed}
                                    onPress={() => setIsZoomed(!isZoomed)}
                                />
                                <Control
                                    icon="photo"
                                    label="Pick a photo"
                                    isDisabled={!isOnline}
                                    onPress={plate.pickPhoto}
                                />
                                <Control
                                    icon="keyboard"
                                    label="Enter VIN"
                                    onPress={onEnterVin}
                                />
                            </View>
                            <Button
                                variant="lamp"
                                icon="camera"
                                isDisabled={!isOnline || !isReady}
                                isBusy={plate.isBusy}
                                onPress={capturePlate}
                            >
                                Capture plate
                            </Button>
                        </View>
                    )}
                </View>
            </ScrollView>
        </View>
    );
}
