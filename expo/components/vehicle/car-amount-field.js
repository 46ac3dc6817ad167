import { useState } from 'react';
import { describeError } from '../../lib/errors/app-error.js';
import { readAmount, writeAmount } from '../../lib/pricing/read-amount.js';
import { useSaveCar } from '../../queries/car.js';
import { AmountField } from '../design-system/amount-field.js';

/**
 * One amount of a car's Garage entry. It is saved once the buyer leaves the field, since its first digits are
 * another amount. Text that cannot be read or saved stays in the field.
 */
export function CarAmountField({ car, name, rule, ...props }) {
    const save = useSaveCar(car.vin);
    const [draft, setDraft] = useState(null);
    const text = draft ?? writeAmount(car.entry[name]);
    const { value, problem } = readAmount(text, rule, { isOptional: true });

    function commit() {
        if (draft !== null && !problem) {
            save.mutate(
                { [name]: value },
                {
                    onSuccess: () =>
                        setDraft((latest) =>
                            latest === draft ? null : latest,
                        ),
                },
            );
        }
    }

    return (
        <AmountField
            value={text}
            problem={problem ?? (save.error && describeError(save.error))}
            onChangeText={setDraft}
            onBlur={commit}
            {...props}
        />
    );
}
