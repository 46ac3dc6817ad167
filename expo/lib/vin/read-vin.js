import { isVin, VIN_LENGTH } from '@lotlamp/common/vin.js';

export const MAX_PASTE_LENGTH = 200_000;

const INVISIBLE = /[\0\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const SPACES_AND_DASHES = /[\s\u2010-\u2015\u2212-]/g;
// Greek and Cyrillic letters stay inside a word, so that a look-alike is marked rather than cut at.
const WORD = /[0-9A-Z\u0391-\u03A9\u0400-\u042F]+/g;
const LEADING_LABEL = /^V\.?I\.?N\.?(?:NUMBER|NO\.?)?[:#]*(?=.{17}$)/;
const PERCENT_ESCAPE = /%[0-7][0-9A-F]/g;

// I, O and Q, then Cyrillic, then Greek, each above the character it passes for.
const LOOK_ALIKES = 'IOQАВЕКМНОРСТУХІЅЈΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';
const PASSING_FOR = '100ABEKMH0PCTYX1SJABEZH1KMN0PTYX';

function normalize(text) {
    return text.normalize('NFKC').toUpperCase();
}

function replaceLookAlikes(text) {
    return [...text]
        .map(
            (character) =>
                PASSING_FOR[LOOK_ALIKES.indexOf(character)] ?? character,
        )
        .join('');
}

/** Whole words only: a sliding window finds false VINs in any long number. */
function findWords(text) {
    // An invisible mark or a link's %20 can stand inside a VIN's word or beside it.
    const readings = [
        text.replace(INVISIBLE, ''),
        text.replace(PERCENT_ESCAPE, ' '),
    ];

    return readings.flatMap((reading) => reading.match(WORD) ?? []);
}

function distinctVins(words) {
    return [
        ...new Set(words.filter((word) => isVin(word) && /[A-Z]/.test(word))),
    ];
}

function compact(text) {
    return text
        .replace(INVISIBLE, '')
        .replace(SPACES_AND_DASHES, '')
        .replace(LEADING_LABEL, '');
}

function isMistypedVin(word) {
    return (
        word.length === VIN_LENGTH &&
        /\d/.test(word) &&
        !isVin(word) &&
        isVin(replaceLookAlikes(word))
    );
}

function findProblem(length, illegalIndexes) {
    if (length === 0) {
        return 'empty';
    }

    if (length !== VIN_LENGTH) {
        return length < VIN_LENGTH ? 'too-short' : 'too-long';
    }

    return illegalIndexes.length > 0 ? 'illegal-character' : null;
}

function judge(text) {
    const illegalIndexes = [
        ...text.slice(0, VIN_LENGTH).matchAll(/[^A-HJ-NPR-Z0-9]/g),
    ].map((match) => match.index);
    const problem = findProblem(text.length, illegalIndexes);
    const corrected =
        problem === 'illegal-character' ? replaceLookAlikes(text) : null;

    return {
        text,
        vin: problem ? null : text,
        problem,
        illegalIndexes,
        choices: isVin(corrected) ? [corrected] : [],
    };
}

/**
 * Reads typed or pasted text. `text` is what the field should show, and `choices` are VINs to offer:
 * nothing is corrected or picked silently.
 */
export function readTypedVin(input) {
    if (input.length > MAX_PASTE_LENGTH) {
        return { ...judge(''), problem: 'too-much-text' };
    }

    const text = normalize(input);
    const words = findWords(text);
    const vins = distinctVins(words);

    if (vins.length > 1) {
        return {
            ...judge(''),
            text: vins.join(' '),
            problem: 'several-vins',
            choices: vins,
        };
    }

    return judge(vins[0] ?? words.find(isMistypedVin) ?? compact(text));
}

/** The VINs in a barcode. Door labels pad theirs with an I, for "import". */
export function findBarcodeVins(payload) {
    const words = findWords(normalize(payload));

    return distinctVins(
        words.map((word) =>
            word.length > VIN_LENGTH ? word.replace(/^I|I$/g, '') : word,
        ),
    );
}

/** Reads text recognised in a photo, the one source in which O becomes 0 and I becomes 1 unasked. */
export function readRecognisedVin(recognisedText) {
    const { text } = readTypedVin(recognisedText);

    return readTypedVin(text.replace(/O/g, '0').replace(/I/g, '1'));
}
