const MILES_TO_HALVE_VALUE = 150_000;

/** A sample car's market value, in the reseller's wire format. */
export function valueAtMileage({ value }, mileage = value.mileage) {
    const factor = 0.5 ** ((mileage - value.mileage) / MILES_TO_HALVE_VALUE);

    return {
        mileage: Number(mileage),
        prices: {
            below: value.below * factor,
            average: value.average * factor,
            above: value.above * factor,
        },
    };
}
