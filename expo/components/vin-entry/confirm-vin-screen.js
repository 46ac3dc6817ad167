import { useState } from 'react';
import { readTypedVin } from '../../lib/vin/read-vin.js';
import { usePrefetchCar } from '../../queries/car.js';
import { VinField } from '../capture/vin-field.js';
import { Button } from '../design-system/button.js';
import { Screen } from '../root/screen.js';
import { useHistory } from '../root/use-history.js';
import { VinFeedback } from './vin-feedback.js';

/** Where a typed or scanned VIN is checked before it is looked up. `children` show while there is none. */
export function ConfirmVinScreen({
    title,
    initialText = '',
    secondaryAction,
    children,
}) {
    const { replace } = useHistory();
    const [text, setText] = useState(initialText);
    const { vin } = readTypedVin(text);
    const confirm = () => vin && replace('Snapshot', { vin });

    usePrefetchCar(vin);

    return (
        <Screen
            title={title}
            footer={
                <>
                    <Button isDisabled={!vin} onPress={confirm}>
                        Confirm
                    </Button>
                    {secondaryAction}
                </>
            }
        >
            <VinField
                text={text}
                onChange={setText}
                autoFocus={!initialText}
                returnKeyType="go"
                onSubmitEditing={confirm}
                hint={
                    text
                        ? null
                        : 'Type it, or paste a listing or a message that holds it.'
                }
            />
            {vin ? <VinFeedback vin={vin} onRepair={setText} /> : children}
        </Screen>
    );
}
