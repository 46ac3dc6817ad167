import { formatCount } from '../format/numbers.js';
import { assessWalkAround } from '../inspection/assess-walk-around.js';
import { planWalkAround } from '../inspection/plan-walk-around.js';
import {
    describePriceCheck,
    findPriceWarning,
} from '../pricing/price-check.js';
import { assessRecalls } from './assess-recalls.js';
import { assessReport } from './assess-report.js';

const NEEDS_REPORT = { status: 'noData', summary: 'Needs the history report.' };

function assessPrice({ entry, priceChecks: [latest] }, titleStatus) {
    if (!latest || latest.askingPrice !== entry?.askingPrice) {
        return {
            status: 'noData',
            summary: latest
                ? 'The asking price changed after the last check.'
                : 'No price check saved.',
        };
    }

    const isFlagged =
        latest.label === 'above' ||
        findPriceWarning(latest, titleStatus) !== null;
    const caveat =
        titleStatus === 'flag' ? ', before allowing for the flagged title' : '';

    return {
        status: isFlagged ? 'flag' : 'pass',
        summary: `${describePriceCheck(latest)}${caveat}.`,
    };
}

function assessDamage(section, diagnoses) {
    const photos = diagnoses.filter(({ kind }) => kind === 'damage').length;

    return photos > 0 && section.status !== 'flag'
        ? {
              status: 'flag',
              summary: `${formatCount(photos, 'photo')} of damage attached.`,
          }
        : section;
}

/** Sorts what is known of a car into `flag`, `pass` and `noData`, topic by topic. There is no overall verdict. */
export function assessStanding({ car, vehicle, recalls }) {
    const sections =
        car.report &&
        assessReport(car.report, { dashMiles: car.entry?.dashMiles });
    const {
        title = NEEDS_REPORT,
        odometer = NEEDS_REPORT,
        accident = NEEDS_REPORT,
    } = { ...sections };

    return {
        recalls: assessRecalls(recalls),
        title,
        odometer,
        damage: assessDamage(accident, car.diagnoses),
        price: assessPrice(car, title.status),
        walkAround: assessWalkAround(
            planWalkAround({ car, vehicle, recalls }),
            car.answers,
        ),
    };
}
