import { isVin } from '@lotlamp/common/vin.js';
import { useIsFocused } from '@react-navigation/native';
import { memo, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../components/design-system/button.js';
import { ErrorNotice } from '../components/design-system/error-notice.js';
import { BadLinkScreen } from '../components/root/bad-link-screen.js';
import { Screen } from '../components/root/screen.js';
import { useCache } from '../queries/cache.js';
import { useCar } from '../queries/car.js';
import { ROUTES } from './routes.js';
import { useAndroidBack } from './use-android-back.js';

function CarRoute({ vin, screen: CarScreen }) {
    const { data: car, error, refetch } = useCar(vin);
    const isCacheRead = !useCache(vin).isPending;

    if (car) {
        return isCacheRead ? <CarScreen car={car} /> : null;
    }

    return error ? (
        <Screen title="Lotlamp">
            <ErrorNotice error={error}>
                <Button variant="secondary" onPress={refetch}>
                    Retry
                </Button>
            </ErrorNotice>
        </Screen>
    ) : null;
}

const RouteContent = memo(function RouteContent({ name, linkedVin }) {
    const { path, screen: PlainScreen } = ROUTES[name];
    const vin = linkedVin?.toUpperCase();

    if (!path.includes(':vin')) {
        return <PlainScreen />;
    }

    // The drawer keeps one instance of each screen, so the key stops one car's state from reaching the next.
    return isVin(vin) ? (
        <CarRoute key={vin} vin={vin} screen={PlainScreen} />
    ) : (
        <BadLinkScreen hasBadVin />
    );
});

export function RouteScreen({ route: { name, params } }) {
    const isFocused = useIsFocused();

    useAndroidBack();

    // A screen that is only hidden would keep its keyboard. This runs before the next screen's field takes focus.
    useLayoutEffect(
        () => (isFocused ? () => Keyboard.dismiss() : undefined),
        [isFocused],
    );

    return ROUTES[name].startsAfresh && !isFocused ? null : (
        <RouteContent
            name={name}
            linkedVin={params?.vin && String(params.vin)}
        />
    );
}
