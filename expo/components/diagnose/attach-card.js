import { useNavigation } from '@react-navigation/native';
import { nameCar } from '../../lib/garage/search-cars.js';
import { useAttachDiagnosis } from '../../queries/car.js';
import { useKnownCars } from '../../queries/garage.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Divided } from '../design-system/divided.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Notice } from '../design-system/notice.js';
import { Footnote, Text } from '../design-system/text.js';
import { CarOption } from '../vehicle/car-list-card.js';
import { GarageState } from '../vehicle/garage-state.js';
import { useCarPicker } from '../vehicle/use-car-search.js';

export function AttachCard({ diagnosis }) {
    const { navigate } = useNavigation();
    const knownCars = useKnownCars();
    const { shown, searchField } = useCarPicker(knownCars.data);
    const attach = useAttachDiagnosis();

    if (attach.isSuccess) {
        const { vin, name } = attach.variables;

        return (
            <Notice tone="brand" icon="check" title={`Attached to ${name}`}>
                <Button
                    variant="secondary"
                    onPress={() => navigate('Snapshot', { vin })}
                >
                    Open this car
                </Button>
            </Notice>
        );
    }

    return (
        <Card title="Attach to a car">
            <Footnote>
                Unless it is attached, neither the result nor the photo is kept.
            </Footnote>
            {searchField}
            <GarageState garage={knownCars}>
                {(cars) =>
                    cars.length === 0 ? (
                        <Text>
                            Cars that you look up or save will be listed here.
                        </Text>
                    ) : (
                        <Divided>
                            {shown.map((car) => (
                                <CarOption
                                    key={car.vin}
                                    icon="car"
                                    endIcon="add"
                                    car={car}
                                    onPress={() =>
                                        attach.run({
                                            vin: car.vin,
                                            name: nameCar(car),
                                            diagnosis,
                                        })
                                    }
                                />
                            ))}
                        </Divided>
                    )
                }
            </GarageState>
            <ErrorNotice error={attach.error} />
        </Card>
    );
}
