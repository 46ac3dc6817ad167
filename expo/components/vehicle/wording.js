export const INSPECTION_DISCLAIMER =
    'Lotlamp is a research aid. It does not replace a professional pre-purchase inspection.';
export const EMPTY_GARAGE = 'No vehicles yet — scan a VIN to start.';
export const DIAGNOSIS_KINDS = {
    damage: 'Damage',
    warningLight: 'Warning light',
};

/** Why a list from NHTSA may be missing something. */
export const GAP_SENTENCES = {
    unanswered: "NHTSA didn't answer every request.",
    notDecoded:
        "NHTSA's VIN decoder isn't answering, so only the model's basic name was searched.",
    unknownVersion:
        "NHTSA files this model by version, and the VIN doesn't settle which one this is.",
};
