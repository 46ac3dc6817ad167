import { formatCount, formatDollars } from '../format/numbers.js';

const PERCENT_KEPT_A_YEAR = 85n;
const KILOWATT_HOURS_A_GALLON = 33.7;

// In floating point, 20,000 × 0.85² falls just short of 14,450.
function depreciate(dollars, years) {
    let numerator = BigInt(dollars);
    let denominator = 1n;

    for (let year = 0; year < years; year += 1) {
        numerator *= PERCENT_KEPT_A_YEAR;
        denominator *= 100n;
    }

    return Number(numerator / denominator);
}

function sum(numbers) {
    return numbers.reduce((total, number) => total + number, 0);
}

/** For an electric car, `mpg` is MPGe and `fuelPrice` is per kWh. */
export function estimateCostToOwn(
    {
        price,
        years,
        milesPerYear,
        mpg,
        fuelPrice,
        insurance,
        maintenance,
        isElectric,
    },
    yearlyDepreciation = null,
) {
    const usesProviderResale =
        yearlyDepreciation !== null && sum(yearlyDepreciation) < price;
    const losses = usesProviderResale ? yearlyDepreciation : [];
    const fuelPerYear =
        (milesPerYear *
            fuelPrice *
            (isElectric ? KILOWATT_HOURS_A_GALLON : 1)) /
        mpg;

    const yearly = Array.from({ length: years }, (_, index) => {
        const year = index + 1;
        const knownLosses = losses.slice(0, year);
        const resale = depreciate(
            price - sum(knownLosses),
            year - knownLosses.length,
        );

        return {
            year,
            resale,
            cumulativeCost:
                price -
                resale +
                Math.round(year * (fuelPerYear + insurance + maintenance)),
        };
    });
    const totalCost = yearly.at(-1).cumulativeCost;

    return {
        yearly,
        totalCost,
        costPerMile: totalCost / (years * milesPerYear),
        fuelPerYear: Math.round(fuelPerYear),
        usesProviderResale,
    };
}

export function describeCostEstimate({ assumptions, estimate }) {
    return `${formatDollars(estimate.totalCost)} over ${formatCount(assumptions.years, 'year')}`;
}
