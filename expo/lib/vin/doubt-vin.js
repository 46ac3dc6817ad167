import { CHECK_DIGIT_INDEX, hasValidCheckDigit } from '@lotlamp/common/vin.js';
import {
    hasRegisteredMaker,
    hasYearCode,
    identifyVin,
} from './identify-vin.js';

const MAX_REPAIRS = 3;
// More pairs than these bring more wrong suggestions than right ones.
const CONFUSED_PAIRS = ['5S', '8B', '2Z', '6G', '0D', '1L', 'UV'];
const TWINS = Object.fromEntries(
    CONFUSED_PAIRS.flatMap(([one, other]) => [
        [one, other],
        [other, one],
    ]),
);

/** The strongest reason to doubt a well-formed VIN. None of them forbids a lookup. */
export function findVinWarning(vin) {
    if (!hasValidCheckDigit(vin)) {
        return 'check-digit';
    }

    if (!hasYearCode(vin)) {
        return 'no-year';
    }

    return hasRegisteredMaker(vin) ? null : 'unknown-maker';
}

function plausibility({ vin, index }) {
    const endsInFiveDigits = /\d{5}$/.test(vin);
    const endsInSixDigits = /\d{6}$/.test(vin);

    // Nothing else vouches for a plant or serial character, so a fit there is more often luck.
    return (
        4 * endsInFiveDigits +
        2 * endsInSixDigits +
        (index <= CHECK_DIGIT_INDEX)
    );
}

/** VINs one look-alike away whose check digit holds and whose model is known, likeliest first. */
export function suggestRepairs(misread) {
    if (hasValidCheckDigit(misread)) {
        return [];
    }

    return [...misread]
        .flatMap((character, index) =>
            TWINS[character]
                ? {
                      index,
                      vin:
                          misread.slice(0, index) +
                          TWINS[character] +
                          misread.slice(index + 1),
                  }
                : [],
        )
        .filter(({ vin }) => hasValidCheckDigit(vin))
        .filter(({ vin }) => identifyVin(vin)?.model)
        .sort((one, other) => plausibility(other) - plausibility(one))
        .slice(0, MAX_REPAIRS)
        .map(({ vin }) => vin);
}

export function findDifferingIndexes(vin, otherVin) {
    return [...otherVin].flatMap((character, index) =>
        character === vin[index] ? [] : index,
    );
}
