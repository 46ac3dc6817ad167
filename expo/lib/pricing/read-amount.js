import { MAX_MILEAGE } from '@lotlamp/common/contract/valuations.js';
import { formatNumber } from '../format/numbers.js';

/** `precision`: a `count` has no fraction, a `whole` amount rounds it away, a `decimal` keeps it. */
export const AMOUNT_RULES = {
    price: { precision: 'whole', max: 5_000_000, example: '11,000' },
    mileage: { precision: 'whole', max: MAX_MILEAGE, example: '88,000' },
    years: { precision: 'count', min: 1, max: 10, example: '5' },
    milesPerYear: { precision: 'whole', max: 200_000, example: '12,000' },
    mpg: { precision: 'decimal', min: 1, max: 150, example: '27.5' },
    fuelPrice: { precision: 'decimal', max: 25, example: '3.50' },
    kilowattHourPrice: { precision: 'decimal', max: 2, example: '0.17' },
    yearlyCost: { precision: 'whole', max: 100_000, example: '1,200' },
};

const MAX_TEXT_LENGTH = 40;
const UNITS = /^(?:us)?\$|^usd|(?:\$|usd|dollars?|miles?|mi\.?|mpge?|years?)$/g;
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))? ?(k)?$/;

function tidy(text, precision) {
    const bare = text
        .normalize('NFKC')
        .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
        .trim()
        .toLowerCase()
        .replace(UNITS, '')
        .trim();

    // Some regions' keypads offer only a comma for the decimal mark.
    return precision === 'decimal'
        ? bare.replace(/^(\d*),(\d{0,2})$/, '$1.$2')
        : bare;
}

function parse(text, { precision, example }) {
    if (/^[-−–]/.test(text)) {
        return { problem: 'Enter a number greater than 0.' };
    }

    const match = /\d/.test(text) && text.match(AMOUNT);

    if (!match) {
        return {
            problem: /^[\d., ]+$/.test(text)
                ? `Check the commas and points. Write it like ${example}.`
                : `Enter a number, like ${example}.`,
        };
    }

    const [, digits, fraction = '', thousands] = match;
    const number = Number(
        `0${digits.replace(/\D/g, '')}.${fraction}e${thousands ? 3 : 0}`,
    );
    // 11.000 and 11.5 may both mean thousands; 450.50 can only be cents.
    const mayMeanThousands =
        !thousands && number < 1000 && ![0, 2].includes(fraction.length);

    if (precision === 'whole' && mayMeanThousands) {
        return {
            problem: `That point could mean thousands or a fraction. Write it like ${example}.`,
        };
    }

    if (precision === 'count' && !Number.isInteger(number)) {
        return { problem: `Enter a whole number, like ${example}.` };
    }

    return { number: precision === 'whole' ? Math.round(number) : number };
}

function findRangeProblem(number, { min, max }) {
    if (min && (number < min || number > max)) {
        return `Enter a number from ${min} to ${max}.`;
    }

    if (number > max) {
        return `Enter ${formatNumber(max)} or less.`;
    }

    return number > 0 ? null : 'Enter a number greater than 0.';
}

/** Reads an amount as people type it. Gives a `value` or a `problem`; a blank optional field has neither. */
export function readAmount(text, rule, { isOptional = false } = {}) {
    if (text.trim() === '') {
        return {
            value: null,
            problem: isOptional
                ? null
                : `Enter a number, like ${rule.example}.`,
        };
    }

    if (text.trim().length > MAX_TEXT_LENGTH) {
        return {
            value: null,
            problem: `That is too long. Enter a number, like ${rule.example}.`,
        };
    }

    const { number, problem = findRangeProblem(number, rule) } = parse(
        tidy(text, rule.precision),
        rule,
    );

    return { value: problem ? null : number, problem };
}

/** A stored amount as a field's text. */
export function writeAmount(value) {
    if (!value) {
        return '';
    }

    return Number.isInteger(value) ? formatNumber(value) : String(value);
}
