import { useState } from 'react';
import { VinScanner } from '../capture/vin-scanner.js';
import { Button } from '../design-system/button.js';
import { useHistory } from '../root/use-history.js';
import { ConfirmVinScreen } from './confirm-vin-screen.js';

export function ScanScreen() {
    const { goBack, replace } = useHistory();
    const [scanned, setScanned] = useState(null);

    return scanned ? (
        <ConfirmVinScreen
            title="Confirm VIN"
            initialText={scanned}
            secondaryAction={
                <Button
                    variant="ghost"
                    icon="scan"
                    onPress={() => setScanned(null)}
                >
                    Scan again
                </Button>
            }
        />
    ) : (
        <VinScanner
            onRead={setScanned}
            onEnterVin={() => replace('EnterVin')}
            onBack={goBack}
        />
    );
}
