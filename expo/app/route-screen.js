import { isVin } from '@lotlamp/common/vin.js';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../components/design-system/button.js';
import { ErrorNotice } from '../components/design-system/error-notice.js';
import { BadLinkScreen } from '../components/root/bad-link-screen.js';
import { Screen } from '../components/root/screen.js';
import { useCar } from '../queries/car.js';
import { ROUTES } from './routes.js';

function CarRoute({ vin, screen: CarScreen }) {
    const { data: car, error, refetch } = useCar(vin);

    if (car) {
        return <CarScreen car={car} />;
    }

    return (
        <Screen title="Lotlamp">
            <ErrorNotice error={error}>
                <Button variant="secondary" onPress={refetch}>
                    Retry
                </Button>
            </ErrorNotice>
        </Screen>
    );
}

export function RouteScreen({ route: { name, params } }) {
    const { path, screen: PlainScreen, startsAfresh } = ROUTES[name];
    const isFocused = useIsFocused();
    const vin = String(params?.vin).toUpperCase();

    // A screen that is only hidden would keep its keyboard. This runs before the next screen's field takes focus.
    useLayoutEffect(
        () => (isFocused ? () => Keyboard.dismiss() : undefined),
        [isFocused],
    );

    if (startsAfresh && !isFocused) {
        return null;
    }

    if (!path.includes(':vin')) {
        return <PlainScreen />;
    }

    // The drawer keeps one instance of each screen, so the key stops one car's state from reaching the next.
    return isVin(vin) ? (
        <CarRoute key={vin} vin={vin} screen={PlainScreen} />
    ) : (
        <BadLinkScreen hasBadVin />
    );
}
