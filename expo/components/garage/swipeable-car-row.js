import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { CarRow, openCar } from '../vehicle/car-row.js';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

export const SwipeableCarRow = memo(function SwipeableCarRow({
    car,
    onDelete,
}) {
    const navigation = useNavigation();
    const swipeable = useRef(null);
    const [isSwiped, setIsSwiped] = useState(false);

    // A row that is refilled with another car must not stay open on Delete.
    useEffect(() => {
        const row = swipeable.current;

        return isSwiped ? () => row.close() : undefined;
    }, [car.vin, isSwiped]);

    function requestDelete() {
        swipeable.current.close();
        onDelete(car);
    }

    const renderDelete = () => (
        <View className="w-28 pl-2">
            {isSwiped ? (
                <Pressable
                    role="button"
                    onPress={requestDelete}
                    className="flex-1 items-center justify-center gap-1 rounded-card bg-flag active:opacity-70"
                >
                    <Icon name="delete" tone="inverse" />
                    <Text variant="caption" tone="inverse">
                        Delete
                    </Text>
                </Pressable>
            ) : null}
        </View>
    );

    return (
        <Swipeable
            ref={swipeable}
            overshootRight={false}
            renderRightActions={renderDelete}
            onSwipeableOpenStartDrag={() => setIsSwiped(true)}
            onSwipeableClose={() => setIsSwiped(false)}
        >
            <CarRow
                car={car}
                // The end of a swipe can also arrive as a press.
                onPress={() => isSwiped || openCar(navigation, car)}
                accessibilityActions={ACTIONS}
                onAccessibilityAction={requestDelete}
            />
        </Swipeable>
    );
});
