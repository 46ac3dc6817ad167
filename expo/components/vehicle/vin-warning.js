import { findVinWarning } from '../../lib/vin/doubt-vin.js';
import { Notice } from '../design-system/notice.js';

const WARNINGS = {
    'check-digit': {
        title: 'VIN may be misread',
        text: "Its check digit doesn't match. Compare it with the car. Cars built for other markets often fail this test.",
    },
    'no-year': {
        title: 'No model year in this VIN',
        text: "Character 10 isn't a year code. The car may have been built for another market.",
    },
    'unknown-maker': {
        title: 'Maker not recognized',
        text: "The first three characters don't match a maker known in the U.S. Compare them with the car.",
    },
};

export function VinWarning({ vin }) {
    const warning = findVinWarning(vin);

    return warning ? <Notice tone="caution" {...WARNINGS[warning]} /> : null;
}
