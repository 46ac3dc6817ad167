import { joinKnown } from '../format/text.js';
import { SYSTEMS } from './systems.js';

// The older ranges count in decimal (P0309, P0310), and those with a letter in hexadecimal (P0A09, P0A0A).
function advance(code, steps) {
    const digits = code.slice(1);
    const base = /[A-F]/.test(digits) ? 16 : 10;

    return (
        code[0] +
        (parseInt(digits, base) + steps)
            .toString(base)
            .toUpperCase()
            .padStart(4, '0')
    );
}

/**
 * A family is `[first codes, parts, faults]`: each part takes one code for each fault, in order.
 * With one first code the parts follow each other; otherwise each has its own. A null part or fault skips a code.
 */
function expandFamily([firstCodes, parts, faults = ['']]) {
    const starts = firstCodes.split(' ');

    return [parts].flat().flatMap((part, partIndex) => {
        const start =
            starts.length > 1
                ? starts[partIndex]
                : advance(starts[0], partIndex * faults.length);

        return faults.flatMap((fault, faultIndex) =>
            part === null || fault === null
                ? []
                : {
                      code: advance(start, faultIndex),
                      definition: joinKnown([part, fault], ': '),
                  },
        );
    });
}

export function listTroubleCodes() {
    return SYSTEMS.filter((system) => system.listFamilies).flatMap((system) =>
        system
            .listFamilies()
            .flatMap(expandFamily)
            .map((entry) => ({ ...entry, system })),
    );
}
