export const VIN_LENGTH = 17;
export const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;
export const CHECK_DIGIT_INDEX = 8;

// 49 CFR 565.15. A character's value is its index here, modulo ten.
const CHARACTERS_BY_VALUE = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];

export function isVin(text) {
    return typeof text === 'string' && VIN_PATTERN.test(text);
}

export function computeCheckDigit(vin) {
    const sum = POSITION_WEIGHTS.reduce(
        (total, weight, index) =>
            total + weight * (CHARACTERS_BY_VALUE.indexOf(vin[index]) % 10),
        0,
    );

    return '0123456789X'[sum % 11];
}

export function hasValidCheckDigit(vin) {
    return vin[CHECK_DIGIT_INDEX] === computeCheckDigit(vin);
}
