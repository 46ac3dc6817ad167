import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { FlatList, View } from 'react-native';
import { formatCount } from '../../lib/format/numbers.js';
import { nameCar } from '../../lib/garage/search-cars.js';
import { useGarage } from '../../queries/garage.js';
import { ButtonRow } from '../design-system/button-row.js';
import { Button } from '../design-system/button.js';
import { EmptyState } from '../design-system/empty-state.js';
import { Field } from '../design-system/field.js';
import { Text } from '../design-system/text.js';
import { Screen } from '../root/screen.js';
import { DeleteCarSheet } from '../vehicle/delete-car-sheet.js';
import { FindCarButtons } from '../vehicle/find-car-buttons.js';
import { GarageState } from '../vehicle/garage-state.js';
import { useCarSearch } from '../vehicle/use-car-search.js';
import { EMPTY_GARAGE } from '../vehicle/wording.js';
import { SwipeableCarRow } from './swipeable-car-row.js';

function GarageTools() {
    const { navigate } = useNavigation();

    return (
        <ButtonRow>
            <Button
                variant="secondary"
                icon="compare"
                onPress={() => navigate('Compare')}
            >
                Compare
            </Button>
            <Button
                variant="secondary"
                icon="cost"
                onPress={() => navigate('ChooseCostCar')}
            >
                Cost to Own
            </Button>
        </ButtonRow>
    );
}

function CarList({ cars, onDelete }) {
    const { matches, fieldProps } = useCarSearch(cars);
    // The field answers each keystroke at once, and the rows follow.
    const shown = useDeferredValue(matches);
    const renderItem = useCallback(
        ({ item }) => <SwipeableCarRow car={item} onDelete={onDelete} />,
        [onDelete],
    );

    return (
        <>
            <Field
                {...fieldProps}
                aside={
                    <Text variant="caption" tone="muted">
                        {formatCount(matches.length, 'car')}
                    </Text>
                }
            />
            <FlatList
                data={shown}
                // By place, so that a keystroke refills the rows on screen instead of building their gestures anew.
                keyExtractor={(_car, index) => String(index)}
                renderItem={renderItem}
                initialNumToRender={6}
                maxToRenderPerBatch={4}
                windowSize={3}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerClassName="gap-3 py-3"
                ListHeaderComponent={GarageTools}
                ListEmptyComponent={
                    <EmptyState
                        icon="car"
                        text="No car matches that. Try a make, a model or the end of the VIN."
                    />
                }
            />
        </>
    );
}

export function GarageScreen() {
    const garage = useGarage();
    const [doomed, setDoomed] = useState(null);
    const closeSheet = () => setDoomed(null);

    return (
        <Screen title="Garage" hasOwnList>
            <View className="flex-1 px-4 pt-2">
                <GarageState garage={garage}>
                    {(cars) =>
                        cars.length > 0 ? (
                            <CarList cars={cars} onDelete={setDoomed} />
                        ) : (
                            <EmptyState icon="garage" text={EMPTY_GARAGE}>
                                <FindCarButtons />
                            </EmptyState>
                        )
                    }
                </GarageState>
            </View>
            {doomed ? (
                <DeleteCarSheet
                    vin={doomed.vin}
                    name={nameCar(doomed)}
                    isPaidFor={Boolean(doomed.report)}
                    onDeleted={closeSheet}
                    onClose={closeSheet}
                />
            ) : null}
        </Screen>
    );
}
