import { useState } from 'react';
import {
    readCostTexts,
    suggestCostTexts,
} from '../../lib/pricing/cost-assumptions.js';
import { estimateCostToOwn } from '../../lib/pricing/cost-to-own.js';
import { useLastFuelPrice } from '../../queries/valuations.js';

/** Whatever the buyer has not typed follows what is known of the car, which may arrive later. */
export function useCostForm({ car, vehicle, marketMean, yearlyDepreciation }) {
    const [typed, setTyped] = useState({});
    const [chosenElectric, setChosenElectric] = useState(null);
    const saved = car?.costEstimate?.assumptions;
    const isElectric =
        chosenElectric ??
        saved?.isElectric ??
        vehicle?.powertrain === 'electric';
    const lastFuelPrice = useLastFuelPrice({ isElectric });
    const price = car?.entry?.askingPrice ?? marketMean;
    const texts = {
        ...suggestCostTexts({
            vehicle,
            isElectric,
            price,
            lastFuelPrice: lastFuelPrice.price,
            saved,
        }),
        ...typed,
    };
    const { fields, assumptions } = readCostTexts(texts, { isElectric });

    function change(name, text) {
        const { value } = readCostTexts(
            { ...texts, [name]: text },
            { isElectric },
        ).fields[name];

        setTyped({ ...typed, [name]: text });

        if (name === 'fuelPrice' && value) {
            lastFuelPrice.remember(value);
        }
    }

    // Gallons and kilowatt-hours do not convert, so their fields start over.
    function setIsElectric(value) {
        const { mpg, fuelPrice, ...others } = typed;

        setTyped(value === isElectric ? typed : others);
        setChosenElectric(value);
    }

    return {
        isElectric,
        setIsElectric,
        assumptions,
        estimate:
            assumptions && estimateCostToOwn(assumptions, yearlyDepreciation),
        field: (name) => ({
            value: texts[name],
            problem: fields[name].problem,
            onChangeText: (text) => change(name, text),
        }),
    };
}
