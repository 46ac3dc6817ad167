import { listTroubleCodes } from './code-table.js';
import { SYSTEMS } from './systems.js';

const MAKERS_OWN = /^(P1|P3[0-3]|[BCU][12])/;

let entriesByCode;

function explainAbsence(code) {
    if (MAKERS_OWN.test(code)) {
        return "This is one of the maker's own codes, so its meaning depends on the make.";
    }

    return /^[BC]/.test(code)
        ? 'The meanings of body and chassis codes vary by make.'
        : 'Check it against the reader. It may be a newer or rarer code.';
}

/** The table is built on the first lookup, so that it costs nothing at start-up. */
export function lookUpCode(code) {
    entriesByCode ??= new Map(
        listTroubleCodes().map((entry) => [entry.code, entry]),
    );

    return (
        entriesByCode.get(code) ?? {
            code,
            definition: null,
            absence: explainAbsence(code),
            system: SYSTEMS.find(({ letter }) => letter === code[0]),
        }
    );
}
