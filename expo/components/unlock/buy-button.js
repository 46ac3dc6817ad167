import { hasValidCheckDigit } from '@lotlamp/common/vin.js';
import { useState } from 'react';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Button } from '../design-system/button.js';
import { ConfirmSheet } from '../design-system/confirm-sheet.js';
import { VinPlate } from '../vehicle/vin-plate.js';

function findDoubt({ vin, unlock }) {
    // A declined approval sends no event, so only the buyer can know that it is over.
    if (unlock?.status === 'awaitingApproval') {
        return {
            title: 'Ask to buy again?',
            text: 'Do this only if the first request was declined. If both are approved, you pay twice and the spare unlocks your next car.',
            confirmLabel: 'Ask again',
        };
    }

    return hasValidCheckDigit(vin)
        ? null
        : {
              title: 'VIN may be misread',
              text: "Its check digit doesn't match. A report is for one exact VIN, so compare each character with the car before paying.",
              confirmLabel: 'The VIN is right',
          };
}

export function BuyButton({ car, price, isBusy, onBuy }) {
    const isOnline = useIsOnline();
    const [isConfirming, setIsConfirming] = useState(false);
    const doubt = findDoubt(car);

    function confirm() {
        setIsConfirming(false);
        onBuy();
    }

    return (
        <>
            <Button
                isDisabled={!isOnline || !price}
                isBusy={isBusy}
                onPress={doubt ? () => setIsConfirming(true) : onBuy}
            >
                {price ? `Buy for ${price}` : 'Buy'}
            </Button>
            {isConfirming && doubt ? (
                <ConfirmSheet
                    {...doubt}
                    onConfirm={confirm}
                    onClose={() => setIsConfirming(false)}
                >
                    <VinPlate vin={car.vin} />
                </ConfirmSheet>
            ) : null}
        </>
    );
}
