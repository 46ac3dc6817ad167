import { useState } from 'react';
import { formatDay } from '../../lib/format/dates.js';
import { formatNumber } from '../../lib/format/numbers.js';
import { joinKnown } from '../../lib/format/text.js';
import { describePriceCheck } from '../../lib/pricing/price-check.js';
import { AMOUNT_RULES } from '../../lib/pricing/read-amount.js';
import { useRemoveDiagnosis, useSaveCar } from '../../queries/car.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { ConfirmSheet } from '../design-system/confirm-sheet.js';
import { Disclosure } from '../design-system/disclosure.js';
import { Divided } from '../design-system/divided.js';
import { Fact } from '../design-system/fact.js';
import { CarAmountField } from '../vehicle/car-amount-field.js';
import { DeleteCarButton } from '../vehicle/delete-car-button.js';
import { DiagnosisResult } from '../vehicle/diagnosis-result.js';
import { NoteField } from '../vehicle/note-field.js';
import { SavedPhoto } from '../vehicle/photo.js';
import { DIAGNOSIS_KINDS } from '../vehicle/wording.js';

function PriceChecks({ checks }) {
    return (
        <Card title="Price checks">
            {checks.map((check) => (
                <Fact
                    key={check.id}
                    name={joinKnown(
                        [
                            formatDay(check.createdAt),
                            check.mileage &&
                                `${formatNumber(check.mileage)} miles`,
                        ],
                        ' · ',
                    )}
                    value={describePriceCheck(check)}
                />
            ))}
        </Card>
    );
}

function SavedDiagnosis({ diagnosis }) {
    const removal = useRemoveDiagnosis(diagnosis.vin);
    const [isConfirming, setIsConfirming] = useState(false);
    const kind = DIAGNOSIS_KINDS[diagnosis.kind];

    return (
        <Disclosure
            icon="camera"
            title={`${kind} estimate`}
            detail={formatDay(diagnosis.createdAt)}
        >
            <SavedPhoto
                photoName={diagnosis.photoName}
                label={`${kind} photo`}
            />
            <DiagnosisResult kind={diagnosis.kind} answer={diagnosis} />
            <Button
                variant="dangerGhost"
                icon="delete"
                onPress={() => setIsConfirming(true)}
            >
                Remove diagnosis
            </Button>
            {isConfirming ? (
                <ConfirmSheet
                    title="Remove this diagnosis?"
                    text="Its photo is removed from this phone too."
                    confirmLabel="Remove"
                    variant="danger"
                    isBusy={removal.isPending}
                    error={removal.error}
                    onConfirm={() => removal.run(diagnosis)}
                    onClose={() => setIsConfirming(false)}
                />
            ) : null}
        </Disclosure>
    );
}

/** What the buyer has saved with a Garage car. */
export function SavedCards({ car }) {
    const save = useSaveCar(car.vin);

    return (
        <>
            <Card title="Your notes">
                <CarAmountField
                    car={car}
                    name="askingPrice"
                    rule={AMOUNT_RULES.price}
                    label="Asking price"
                    prefix="$"
                />
                <NoteField
                    note={car.entry.note}
                    error={save.error}
                    onSave={(note) => save.mutate({ note })}
                    placeholder="Where it is, who is selling, what they said"
                />
            </Card>
            {car.priceChecks.length > 0 ? (
                <PriceChecks checks={car.priceChecks} />
            ) : null}
            {car.diagnoses.length > 0 ? (
                <Card title="Diagnoses">
                    <Divided>
                        {car.diagnoses.map((diagnosis) => (
                            <SavedDiagnosis
                                key={diagnosis.id}
                                diagnosis={diagnosis}
                            />
                        ))}
                    </Divided>
                </Card>
            ) : null}
            <DeleteCarButton car={car} />
        </>
    );
}
