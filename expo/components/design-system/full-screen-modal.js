import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Covers the app, holds a screen reader's focus and closes on Android's Back. */
export function FullScreenModal({
    label,
    onClose,
    className = 'bg-page',
    children,
}) {
    return (
        <Modal
            aria-label={label}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={onClose}
        >
            <GestureHandlerRootView>
                <View
                    className={`flex-1 items-center overflow-hidden ${className}`}
                >
                    <View className="w-full max-w-column flex-1">
                        {children}
                    </View>
                </View>
            </GestureHandlerRootView>
        </Modal>
    );
}
