const ACRONYMS =
    /\b(abs|ac|cng|dc|ecm|ecu|esc|hvac|lpg|ocs|pcm|tcm|tpms|vin)\b/gi;

export function capitalize(text) {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function toSentenceCase(text) {
    return capitalize(text.toLowerCase()).replace(ACRONYMS, (acronym) =>
        acronym.toUpperCase(),
    );
}

export function toTitleCase(text) {
    return text.toLowerCase().replace(/[^\s/-]+/g, capitalize);
}

/** Joins the parts that are known; null when none is. */
export function joinKnown(parts, separator = ' ') {
    return parts.filter(Boolean).join(separator) || null;
}
