import { View } from 'react-native';
import { useVehicle } from '../../queries/vehicle.js';
import { Text } from '../design-system/text.js';
import { VinPlate } from './vin-plate.js';

export function CarHeading({ car, isCompact = false }) {
    const { name } = useVehicle(car);

    return (
        <View className={isCompact ? '' : 'gap-2 pb-1'}>
            <Text
                role="heading"
                aria-level={2}
                variant={isCompact ? 'headline' : 'title'}
            >
                {name}
            </Text>
            {isCompact ? (
                <Text variant="code" tone="muted">
                    {car.vin}
                </Text>
            ) : (
                <VinPlate vin={car.vin} />
            )}
        </View>
    );
}
