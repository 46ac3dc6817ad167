import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { nameCar } from '../../lib/garage/search-cars.js';
import { Button } from '../design-system/button.js';
import { DeleteCarSheet } from './delete-car-sheet.js';

export function DeleteCarButton({ car }) {
    const navigation = useNavigation();
    const [isConfirming, setIsConfirming] = useState(false);

    // The history is dropped, since Back would lead to screens of a car that is gone.
    function leave() {
        setIsConfirming(false);
        navigation.reset({ routes: [{ name: 'Garage' }] });
    }

    return (
        <>
            <Button
                variant="dangerGhost"
                icon="delete"
                onPress={() => setIsConfirming(true)}
            >
                Delete
            </Button>
            {isConfirming ? (
                <DeleteCarSheet
                    vin={car.vin}
                    name={nameCar(car.entry)}
                    isPaidFor={Boolean(car.report)}
                    onDeleted={leave}
                    onClose={() => setIsConfirming(false)}
                />
            ) : null}
        </>
    );
}
