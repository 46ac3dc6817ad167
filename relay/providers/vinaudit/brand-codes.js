// NMVTIS brand codes. The grouping is ours.

/** Clear, odometer actual, exempt from disclosure, reading at renewal, and a corrected code 72. */
const HARMLESS_CODES = [0, 68, 71, 75, 78];

const NAMES_BY_GROUP = {
    salvage: {
        7: 'Dismantled',
        8: 'Junk',
        9: 'Rebuilt',
        11: 'Salvage',
        15: 'Prior salvage',
        16: 'Salvage, kept by owner',
        31: 'Totaled',
        32: 'Total loss, kept by owner',
        35: 'Parts only',
        36: 'Recovered theft',
        38: 'Prior total loss, kept by owner',
        49: 'Salvage after theft',
        50: 'Salvage, other reason',
        52: 'Repaired after being non-repairable',
        53: 'Crushed',
        56: 'Export only',
        90: 'Pending junk under the CARS program',
        91: 'Junk under the CARS program',
    },
    flood: { 1: 'Flood', 4: 'Salt water' },
    damage: {
        2: 'Fire',
        3: 'Hail',
        5: 'Vandalism',
        14: 'Collision',
        51: 'Disclosed damage',
        55: 'Hazardous substance',
    },
    rollback: {
        69: 'Odometer not actual',
        70: 'Odometer tampering',
        73: 'Odometer may be altered',
        76: 'Odometer discrepancy',
    },
    odometer: {
        72: 'Odometer past its mechanical limit',
        74: 'Odometer replaced',
        77: 'Odometer query with the title office',
    },
    defect: {
        23: 'Warranty return',
        39: 'Defect, uncorrected',
        40: 'Defect, corrected',
        41: 'Safety defect, uncorrected',
        42: 'Safety defect, corrected',
        47: 'Manufacturer buyback',
    },
    altered: {
        6: 'Kit',
        10: 'Reconstructed',
        13: 'Refurbished',
        21: 'Remanufactured',
        28: 'Street rod',
        29: 'Reissued VIN',
        30: 'Replica',
        43: 'VIN replaced',
    },
    paperwork: {
        22: 'Gray market',
        33: 'Bond posted',
        34: 'Memorandum copy',
        37: 'Undisclosed lien',
        45: 'Gray market, non-compliant',
        46: 'Gray market, compliant',
    },
    use: {
        12: 'Test vehicle',
        17: 'Prior taxi',
        18: 'Prior police',
        19: 'Taxi',
        20: 'Police',
        26: 'Agricultural',
        27: 'Logging',
        48: 'Former rental',
    },
    age: { 24: 'Antique', 25: 'Classic' },
};

/** Null for a harmless code. One that is unknown or missing is still a brand. */
export function describeBrand({ code, title }) {
    const number = /^\d+$/.test(code) ? Number(code) : NaN;

    if (HARMLESS_CODES.includes(number)) {
        return null;
    }

    const group = Object.keys(NAMES_BY_GROUP).find(
        (name) => number in NAMES_BY_GROUP[name],
    );

    return group
        ? { group, name: NAMES_BY_GROUP[group][number] }
        : { group: 'unknown', name: title ?? `Code ${code ?? 'not given'}` };
}
