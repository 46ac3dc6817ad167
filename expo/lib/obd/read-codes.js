import { TROUBLE_CODE_PATTERN } from '@lotlamp/common/contract/assessments.js';

export const MAX_CODES_TEXT_LENGTH = 10_000;
export const MAX_CODES = 50;

// "P 0301", "P-0301" and "P0 301" are one code.
const SPLIT_CODE = /\b([PBCU])[ -]?([0-3O])(?:[ -](?=\d))?([0-9A-FO]{3})\b/g;
// Readers write "B1 S2" for bank 1, sensor 2.
const BANK_AND_SENSOR = /\bB[12](S\d)?\b/g;
// Newer readers add two characters for the kind of failure: P030100.
const FAILURE_TYPE = /^(.{5})[0-9A-F]{2}$/;
const ATTEMPT_AT_A_CODE = /^[PBCU](O+[A-F]*)?\d[0-9A-Z]*$/;

const isCode = (word) => TROUBLE_CODE_PATTERN.test(word);
const distinct = (words) => [...new Set(words)];

/** Finds every code in typed or pasted text. A mistyped one is reported, never corrected or dropped unseen. */
export function readCodes(text) {
    if (text.length > MAX_CODES_TEXT_LENGTH) {
        return { codes: [], mistyped: [], problem: 'too-much-text' };
    }

    const words = text
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[\u200B-\u200F]/g, '')
        .replace(SPLIT_CODE, '$1$2$3')
        .replace(BANK_AND_SENSOR, '')
        .split(/[^0-9A-Z]+/)
        .map((word) =>
            isCode(word.slice(0, 5)) ? word.replace(FAILURE_TYPE, '$1') : word,
        );
    const codes = distinct(words.filter(isCode));
    const mistyped = distinct(
        words.filter((word) => !isCode(word) && ATTEMPT_AT_A_CODE.test(word)),
    ).map((word) => {
        const corrected = word.replace(/O/g, '0').replace(/[IL]/g, '1');

        return { word, suggestion: isCode(corrected) ? corrected : null };
    });

    if (codes.length + mistyped.length > MAX_CODES) {
        return { codes: [], mistyped: [], problem: 'too-many-codes' };
    }

    const isMalformed =
        mistyped.length > 0 || (codes.length === 0 && text.trim() !== '');

    return { codes, mistyped, problem: isMalformed ? 'malformed' : null };
}
