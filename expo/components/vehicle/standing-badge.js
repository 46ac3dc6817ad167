import { Badge } from '../design-system/badge.js';
import { STATUS_STYLES } from './status-badge.js';

export const STANDING_TOPICS = {
    recalls: 'Recalls',
    title: 'Title',
    odometer: 'Odometer',
    damage: 'Damage',
    price: 'Price',
    walkAround: 'Walk-around',
};
export const STANDING_WORDS = {
    flag: 'Flagged',
    pass: 'Nothing found',
    noData: 'Not checked',
};

// No green: a column of it would read as a verdict on the car.
export const STANDING_TONES = { flag: 'flag', pass: 'brand', noData: 'muted' };

export function StandingBadge({ status }) {
    return (
        <Badge tone={STANDING_TONES[status]} icon={STATUS_STYLES[status].icon}>
            {STANDING_WORDS[status]}
        </Badge>
    );
}
