import { Button } from '../design-system/button.js';
import { EmptyState } from '../design-system/empty-state.js';
import { Screen } from './screen.js';
import { useHistory } from './use-history.js';

export function BadLinkScreen({ hasBadVin = false }) {
    const { replace } = useHistory();

    return (
        <Screen title="Lotlamp">
            <EmptyState
                icon="caution"
                title={
                    hasBadVin
                        ? "This link doesn't hold a valid VIN"
                        : "This link doesn't lead anywhere"
                }
                text="It may have been cut short. You can still look the car up by its 17-character VIN."
            >
                <Button icon="keyboard" onPress={() => replace('EnterVin')}>
                    Enter VIN
                </Button>
            </EmptyState>
        </Screen>
    );
}
