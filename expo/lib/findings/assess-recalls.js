import { formatDay } from '../format/dates.js';
import { formatCount } from '../format/numbers.js';

/** The one place that may say "No open recalls found.": of a fresh, complete and empty list. */
export function assessRecalls({ value, fetchedAt, isStale }) {
    if (!value) {
        return { status: 'noData', summary: 'Recalls not checked.' };
    }

    if (value.recalls.length > 0) {
        const count = formatCount(value.recalls.length, 'recall');
        const warning = value.recalls.some(({ doNotDrive }) => doNotDrive)
            ? ', with a do-not-drive warning'
            : '';

        return {
            status: 'flag',
            summary: `${value.gap ? `At least ${count}` : count} for this model year${warning}.`,
        };
    }

    if (value.gap) {
        return { status: 'noData', summary: "Couldn't check recalls." };
    }

    return isStale
        ? {
              status: 'noData',
              summary: `Not checked since ${formatDay(fetchedAt)}.`,
          }
        : { status: 'pass', summary: 'No open recalls found.' };
}
