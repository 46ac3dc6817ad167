import { useNavigation } from '@react-navigation/native';
import { useKnownCars } from '../../queries/garage.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Footnote, Text } from '../design-system/text.js';
import { Screen } from '../root/screen.js';
import { CarListCard } from '../vehicle/car-list-card.js';
import { FindCarButtons } from '../vehicle/find-car-buttons.js';
import { GarageState } from '../vehicle/garage-state.js';
import { useCarPicker } from '../vehicle/use-car-search.js';

function ChooseCarScreen({ title, route, children }) {
    const { navigate } = useNavigation();
    const garage = useKnownCars();
    const { shown, searchField } = useCarPicker(garage.data);
    const choose = (vin) => navigate(route, { vin });

    return (
        <Screen title={title}>
            <Text role="heading" aria-level={2} variant="title">
                Which car?
            </Text>
            {searchField}
            <GarageState garage={garage}>
                {() => (
                    <CarListCard
                        title="Saved and recent"
                        icon="car"
                        cars={shown}
                        onChoose={choose}
                    />
                )}
            </GarageState>
            <Card title="A new car">
                <Footnote>
                    Look it up first. {title} is on its Snapshot.
                </Footnote>
                <FindCarButtons />
            </Card>
            {children}
        </Screen>
    );
}

export function ChoosePriceCarScreen() {
    return <ChooseCarScreen title="Price Check" route="PriceCheck" />;
}

export function ChooseCostCarScreen() {
    const { navigate } = useNavigation();

    return (
        <ChooseCarScreen title="Cost to Own" route="CostToOwn">
            <Button variant="ghost" onPress={() => navigate('CostWithoutCar')}>
                Continue without a car
            </Button>
        </ChooseCarScreen>
    );
}
