import { Notice } from '../design-system/notice.js';
import { Screen } from '../root/screen.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { ComplaintsCard } from './complaints-card.js';
import { RatingsCard } from './ratings-card.js';

export function KnownProblemsScreen({ car }) {
    return (
        <Screen title="Known problems">
            <CarHeading car={car} isCompact />
            <Notice
                tone="brand"
                text="This is about the model and its year, not this car."
            />
            <RatingsCard car={car} />
            <ComplaintsCard car={car} />
        </Screen>
    );
}
