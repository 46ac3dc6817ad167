import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useGarage } from '../../queries/garage.js';
import { ButtonRow } from '../design-system/button-row.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { EmptyState } from '../design-system/empty-state.js';
import { Grid } from '../design-system/grid.js';
import { Icon } from '../design-system/icon.js';
import { Mark } from '../design-system/mark.js';
import { Footnote, Text } from '../design-system/text.js';
import { TOOLS } from '../root/destinations.js';
import { Screen } from '../root/screen.js';
import { CarRow, openCar } from '../vehicle/car-row.js';
import { GarageState } from '../vehicle/garage-state.js';
import { EMPTY_GARAGE } from '../vehicle/wording.js';

const RECENT_CARS_SHOWN = 3;

function ScanCard() {
    const { navigate } = useNavigation();

    return (
        <View className="gap-4 rounded-card border border-line bg-night p-5">
            <View className="flex-row items-center gap-2">
                <View className="flex-1 gap-1">
                    <Text
                        role="heading"
                        aria-level={2}
                        variant="title"
                        tone="night-ink"
                    >
                        Check a car
                    </Text>
                    <Text tone="night-muted">
                        Specs, recalls and market value. Free, with no account.
                    </Text>
                </View>
                <Mark size={84} />
            </View>
            <ButtonRow>
                <Button
                    variant="lamp"
                    icon="scan"
                    onPress={() => navigate('Scan')}
                >
                    Scan VIN
                </Button>
                <Button
                    variant="night"
                    icon="keyboard"
                    onPress={() => navigate('EnterVin')}
                >
                    Enter VIN
                </Button>
            </ButtonRow>
        </View>
    );
}

function ToolTile({ route, title, icon, detail }) {
    const { navigate } = useNavigation();

    return (
        <Pressable
            role="button"
            onPress={() => navigate(route)}
            className="grow rounded-card border border-line bg-card p-3.5 active:bg-sunken"
        >
            <Icon name={icon} tone="brand" size={24} />
            <Text variant="label" className="mt-2">
                {title}
            </Text>
            <Footnote>{detail}</Footnote>
        </Pressable>
    );
}

function RecentCars() {
    const navigation = useNavigation();

    return (
        <GarageState garage={useGarage()}>
            {(cars) =>
                cars.length === 0 ? (
                    <Card>
                        <EmptyState icon="garage" text={EMPTY_GARAGE} />
                    </Card>
                ) : (
                    cars
                        .slice(0, RECENT_CARS_SHOWN)
                        .map((car) => (
                            <CarRow
                                key={car.vin}
                                car={car}
                                onPress={() => openCar(navigation, car)}
                            />
                        ))
                )
            }
        </GarageState>
    );
}

export function HomeScreen() {
    return (
        <Screen title="Lotlamp">
            <ScanCard />
            <Grid>
                {TOOLS.map((tool) => (
                    <ToolTile key={tool.route} {...tool} />
                ))}
            </Grid>
            <Text
                role="heading"
                aria-level={2}
                variant="heading"
                className="mt-2"
            >
                Recent cars
            </Text>
            <RecentCars />
        </Screen>
    );
}
