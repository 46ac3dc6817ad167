import { formatCarName, vinEnding } from '../format/car-name.js';
import { identifyVin } from '../vin/identify-vin.js';

/** The decoded name where there is one, else the on-device table's. */
function identityOf(car) {
    return car.make ? car : identifyVin(car.vin);
}

export function nameCar(car) {
    return formatCarName(identityOf(car));
}

/** For a narrow column, where the VIN's ending tells two of one model apart. */
export function nameCarBriefly(car) {
    return `${identityOf(car)?.model ?? 'Vehicle'}\n…${vinEnding(car.vin)}`;
}

// "f150" finds an F-150, "11000" finds $11,000, and a curly apostrophe finds a straight one.
function fold(text) {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[-.,$'’]|[\u0300-\u036F]/g, '');
}

/** Returns a search that keeps the cars whose name, VIN, price or note holds every word of a query. */
export function createCarSearch(cars) {
    const texts = cars.map((car) =>
        fold([nameCar(car), car.vin, car.askingPrice, car.note].join(' ')),
    );

    return (query) => {
        const words = fold(query).split(/\s+/);

        return cars.filter((_, index) =>
            words.every((word) => texts[index].includes(word)),
        );
    };
}
