import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullScreenModal } from './full-screen-modal.js';
import { Text } from './text.js';

const GAP_ABOVE = 48;
const MOTION = { duration: 200 };

function Handle() {
    return (
        <View className="my-2.5 h-1 w-10 self-center rounded-full bg-outline" />
    );
}

function Background({ style }) {
    return <View style={style} className="rounded-t-3xl bg-card" />;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, children }) {
    const insets = useSafeAreaInsets();

    useEffect(() => Keyboard.dismiss(), []);

    return (
        <FullScreenModal
            label={title}
            onClose={onClose}
            className="bg-shade/70"
        >
            <Pressable
                role="button"
                aria-label="Dismiss"
                onPress={onClose}
                className="flex-1 web:outline-none"
            />
            <BottomSheet
                enablePanDownToClose
                onClose={onClose}
                topInset={insets.top + GAP_ABOVE}
                animationConfigs={MOTION}
                handleComponent={Handle}
                backgroundComponent={Background}
                // By default the whole sheet is one "adjustable" element, which hides its buttons from VoiceOver.
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
            >
                <BottomSheetScrollView>
                    <View
                        className="gap-3 px-4 pt-1"
                        style={{ paddingBottom: insets.bottom + 20 }}
                    >
                        <Text role="heading" aria-level={2} variant="headline">
                            {title}
                        </Text>
                        {children}
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </FullScreenModal>
    );
}
