const WHOLE_NUMBER = new Intl.NumberFormat('en-US', {
    maximumFractionDigits: 0,
});
const DOLLARS = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: 'USD',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
});
const DOLLARS_AND_CENTS = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: 'USD',
});

export function formatNumber(number) {
    return WHOLE_NUMBER.format(number);
}

export function formatDollars(dollars) {
    return DOLLARS.format(dollars);
}

export function formatDollarsAndCents(dollars) {
    return DOLLARS_AND_CENTS.format(dollars);
}

/** For chart axes. Hermes has no compact notation on iOS. */
export function formatThousands(number) {
    return number < 1000 ? String(number) : `${number / 1000}k`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatCostRange({ costLow, costHigh }) {
    if (costHigh) {
        return costLow === null
            ? `Up to ${formatDollars(costHigh)}`
            : `${formatDollars(costLow)} to ${formatDollars(costHigh)}`;
    }

    return costLow ? `From ${formatDollars(costLow)}` : 'Not estimated';
}
