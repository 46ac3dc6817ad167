import { AMOUNT_RULES, readAmount, writeAmount } from './read-amount.js';

const TYPICAL = {
    years: 5,
    milesPerYear: 12_000,
    insurance: 1800,
    maintenance: 900,
};
const TYPICAL_ELECTRIC = { mpg: 100, fuelPrice: 0.17 };
const TYPICAL_GALLON_PRICE = 3.25;

function typicalMpg(vehicle) {
    if (['hybrid', 'plugInHybrid'].includes(vehicle?.powertrain)) {
        return 40;
    }

    if (/Pickup|Van|Truck|Incomplete/.test(vehicle?.bodyClass)) {
        return 17;
    }

    return /SUV|Minivan/.test(vehicle?.bodyClass) ? 23 : 28;
}

/** What the form starts with: the saved estimate, else what is known of the car, else round typical figures. */
export function suggestCostTexts({
    vehicle,
    isElectric,
    price,
    lastFuelPrice,
    saved,
}) {
    const energy = isElectric
        ? TYPICAL_ELECTRIC
        : { mpg: typicalMpg(vehicle), fuelPrice: TYPICAL_GALLON_PRICE };
    const sameEnergy = saved?.isElectric === isElectric ? saved : null;
    const fuelPrice =
        sameEnergy?.fuelPrice ?? lastFuelPrice ?? energy.fuelPrice;

    return {
        ...Object.fromEntries(
            Object.entries({ ...TYPICAL, price }).map(([name, typical]) => [
                name,
                writeAmount(saved?.[name] ?? typical),
            ]),
        ),
        mpg: writeAmount(sameEnergy?.mpg ?? energy.mpg),
        fuelPrice: fuelPrice.toFixed(3).replace(/0$/, ''),
    };
}

/** `assumptions` is null until every field is right; `fields` holds each one's value or problem. */
export function readCostTexts(texts, { isElectric }) {
    const {
        price,
        years,
        milesPerYear,
        mpg,
        fuelPrice,
        kilowattHourPrice,
        yearlyCost,
    } = AMOUNT_RULES;
    const rules = {
        price,
        years,
        milesPerYear,
        mpg,
        fuelPrice: isElectric ? kilowattHourPrice : fuelPrice,
        insurance: yearlyCost,
        maintenance: yearlyCost,
    };
    const readings = Object.entries(rules).map(([name, rule]) => [
        name,
        readAmount(texts[name], rule),
    ]);
    const values = Object.fromEntries(
        readings.map(([name, { value }]) => [name, value]),
    );

    return {
        fields: Object.fromEntries(readings),
        assumptions: readings.some(([, { problem }]) => problem)
            ? null
            : { ...values, isElectric },
    };
}
