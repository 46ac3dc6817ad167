import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Skeleton } from '../design-system/skeleton.js';

/** Calls `children` with the cars once they are read, so that an unread Garage never looks empty. */
export function GarageState({ garage, children }) {
    if (garage.data) {
        return children(garage.data);
    }

    return garage.error ? (
        <ErrorNotice error={garage.error}>
            <Button variant="secondary" onPress={garage.refetch}>
                Retry
            </Button>
        </ErrorNotice>
    ) : (
        <Card>
            <Skeleton label="Loading your Garage" />
        </Card>
    );
}
