import { formatVinEnding } from '../../lib/format/car-name.js';
import { nameCar } from '../../lib/garage/search-cars.js';
import { usePrefetchCar } from '../../queries/car.js';
import { Card } from '../design-system/card.js';
import { Divided } from '../design-system/divided.js';
import { Row } from '../design-system/row.js';

export function CarOption({ car, ...props }) {
    usePrefetchCar(car.vin);

    return (
        <Row
            title={nameCar(car)}
            detail={formatVinEnding(car.vin)}
            {...props}
        />
    );
}

/** Cars to choose from, by name and VIN ending. */
export function CarListCard({ title, icon, cars, onChoose }) {
    return cars?.length > 0 ? (
        <Card title={title}>
            <Divided>
                {cars.map((car) => (
                    <CarOption
                        key={car.vin}
                        icon={icon}
                        car={car}
                        onPress={() => onChoose(car.vin)}
                    />
                ))}
            </Divided>
        </Card>
    ) : null;
}
