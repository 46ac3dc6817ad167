import { useNavigation } from '@react-navigation/native';
import { Button } from '../design-system/button.js';

export function FindCarButtons() {
    const { navigate } = useNavigation();

    return (
        <>
            <Button icon="scan" onPress={() => navigate('Scan')}>
                Scan VIN
            </Button>
            <Button
                variant="secondary"
                icon="keyboard"
                onPress={() => navigate('EnterVin')}
            >
                Enter VIN
            </Button>
        </>
    );
}
