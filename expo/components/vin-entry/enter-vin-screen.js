import { useRecentLookups } from '../../queries/garage.js';
import { useHistory } from '../root/use-history.js';
import { CarListCard } from '../vehicle/car-list-card.js';
import { ConfirmVinScreen } from './confirm-vin-screen.js';
import { VinPlacesCard } from './vin-places-card.js';

export function EnterVinScreen() {
    const { replace } = useHistory();
    const { data: recentLookups } = useRecentLookups();

    return (
        <ConfirmVinScreen title="Enter VIN">
            <CarListCard
                title="Recent lookups"
                icon="recent"
                cars={recentLookups}
                onChoose={(vin) => replace('Snapshot', { vin })}
            />
            <VinPlacesCard />
        </ConfirmVinScreen>
    );
}
