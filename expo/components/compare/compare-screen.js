import { useState } from 'react';
import { View } from 'react-native';
import { describeError } from '../../lib/errors/app-error.js';
import { formatVinEnding } from '../../lib/format/car-name.js';
import { nameCar, nameCarBriefly } from '../../lib/garage/search-cars.js';
import { useCar } from '../../queries/car.js';
import { useGarage } from '../../queries/garage.js';
import { Card } from '../design-system/card.js';
import { Checkbox } from '../design-system/checkbox.js';
import { Divided } from '../design-system/divided.js';
import { EmptyState } from '../design-system/empty-state.js';
import { Footnote, Text } from '../design-system/text.js';
import { useIsTextLarge } from '../design-system/use-is-text-large.js';
import { Screen } from '../root/screen.js';
import { FindCarButtons } from '../vehicle/find-car-buttons.js';
import { GarageState } from '../vehicle/garage-state.js';
import { STANDING_TOPICS } from '../vehicle/standing-badge.js';
import { useCarPicker } from '../vehicle/use-car-search.js';
import {
    CostCell,
    MileageCell,
    PriceCell,
    StandingCell,
} from './compare-cells.js';

const MAX_CARS = 3;

const standingRow = (topic) => ({
    title: STANDING_TOPICS[topic],
    cell: StandingCell,
    topic,
});

const ROWS = [
    { title: 'Asking price against value', cell: PriceCell },
    { title: 'Mileage', cell: MileageCell },
    ...['recalls', 'title', 'odometer', 'damage'].map(standingRow),
    { title: 'Cost to own', cell: CostCell },
    standingRow('walkAround'),
];

function Column({ entry, cell: Cell, topic, isStacked }) {
    const { data: car, error } = useCar(entry.vin);

    return (
        <View accessible className={isStacked ? 'gap-1' : 'flex-1 gap-1'}>
            <Text
                variant="caption"
                tone="muted"
                className="border-b border-line pb-1"
            >
                {nameCarBriefly(entry)}
            </Text>
            {car?.entry ? (
                <Cell car={car} topic={topic} />
            ) : (
                <Footnote>{error ? describeError(error) : 'Loading…'}</Footnote>
            )}
        </View>
    );
}

function CarChooser({ cars, chosen, onChange }) {
    const { shown, searchField } = useCarPicker(cars);

    return (
        <Card title="Choose two or three cars">
            {searchField}
            <Divided>
                {[...new Set([...shown, ...chosen])].map((car) => (
                    <Checkbox
                        key={car.vin}
                        label={nameCar(car)}
                        detail={formatVinEnding(car.vin)}
                        isChecked={chosen.includes(car)}
                        isDisabled={
                            chosen.length === MAX_CARS && !chosen.includes(car)
                        }
                        onChange={(isChecked) =>
                            onChange(
                                isChecked
                                    ? [...chosen, car]
                                    : chosen.filter((other) => other !== car),
                            )
                        }
                    />
                ))}
            </Divided>
        </Card>
    );
}

function Comparison({ cars }) {
    const [vins, setVins] = useState(() =>
        cars.slice(0, 2).map(({ vin }) => vin),
    );
    const isStacked = useIsTextLarge();
    const chosen = cars.filter(({ vin }) => vins.includes(vin));

    return (
        <>
            <CarChooser
                cars={cars}
                chosen={chosen}
                onChange={(next) => setVins(next.map(({ vin }) => vin))}
            />
            {chosen.length < 2
                ? null
                : ROWS.map(({ title, ...row }) => (
                      <Card key={title} title={title}>
                          <View
                              className={
                                  isStacked ? 'gap-5' : 'flex-row gap-2.5'
                              }
                          >
                              {chosen.map((entry) => (
                                  <Column
                                      key={entry.vin}
                                      entry={entry}
                                      isStacked={isStacked}
                                      {...row}
                                  />
                              ))}
                          </View>
                      </Card>
                  ))}
        </>
    );
}

export function CompareScreen() {
    return (
        <Screen title="Compare">
            <GarageState garage={useGarage()}>
                {(cars) =>
                    cars.length > 1 ? (
                        <Comparison cars={cars} />
                    ) : (
                        <EmptyState
                            icon="compare"
                            title="Two cars make a comparison"
                            text="Save at least two cars to your Garage to see them side by side."
                        >
                            <FindCarButtons />
                        </EmptyState>
                    )
                }
            </GarageState>
        </Screen>
    );
}
