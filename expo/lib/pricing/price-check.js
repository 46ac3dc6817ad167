import { formatDollars, formatNumber } from '../format/numbers.js';

const FAIR_PERCENT = 5;
const SUSPICIOUSLY_LOW_PERCENT = 20;

export const PRICE_LABELS = {
    below: 'Below market',
    fair: 'Fair price',
    above: 'Above market',
};

// Compared as integers, so that exactly 5% is never tipped over by rounding.
function labelOf(diffAmount, marketMean) {
    if (Math.abs(diffAmount) * 100 <= marketMean * FAIR_PERCENT) {
        return 'fair';
    }

    return diffAmount < 0 ? 'below' : 'above';
}

function signOf(number) {
    return ['−', '', '+'][Math.sign(number) + 1];
}

export function checkPrice({ askingPrice, marketMean }) {
    const diffAmount = askingPrice - marketMean;

    return {
        askingPrice,
        marketMean,
        diffAmount,
        diffPercent: (diffAmount * 100) / marketMean,
        label: labelOf(diffAmount, marketMean),
    };
}

export function formatDiffAmount({ diffAmount }) {
    return signOf(diffAmount) + formatNumber(Math.abs(diffAmount));
}

/** 5.04% is Above, so it prints as 5.1%: a rounded 5% would read as Fair. */
export function formatDiffPercent({ diffPercent, label }) {
    const tenths = Math.max(
        Math.round(Math.abs(diffPercent) * 10),
        label === 'fair' ? 0 : FAIR_PERCENT * 10 + 1,
    );

    return `${signOf(diffPercent * tenths)}${tenths / 10}%`;
}

export function describePriceCheck(check) {
    return `${PRICE_LABELS[check.label]}: ${formatDollars(check.askingPrice)} against ${formatDollars(check.marketMean)} (${formatDiffPercent(check)})`;
}

/** A low price is not good news until the title is known. */
export function findPriceWarning({ diffAmount, marketMean }, titleStatus) {
    if (titleStatus === 'flag') {
        return "This car's title is flagged. The market value is for cars in general, and this one may be worth far less.";
    }

    if (
        titleStatus === 'noData' &&
        -diffAmount * 100 >= marketMean * SUSPICIOUSLY_LOW_PERCENT
    ) {
        return 'A price this far below market usually has a reason, and the title is not checked. Ask the seller why.';
    }

    return null;
}
