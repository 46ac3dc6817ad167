import * as z from 'zod';

const calendarDate = z.iso.date().nullable().catch(null);

/** NHTSA writes "unknown" as a blank or as "Not Applicable". */
export function readText(value) {
    const text =
        typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : '';

    return text === '' || text === 'Not Applicable' ? null : text;
}

export function readPositiveNumber(value) {
    const number = Number(readText(value));

    return number > 0 ? number : null;
}

/** Recalls put the day first. */
export function readDayFirstDate(value) {
    const [day, month, year] = String(readText(value)).split('/');

    return calendarDate.parse(`${year}-${month}-${day}`);
}

/** Complaints put the month first. */
export function readMonthFirstDate(value) {
    const [month, day, year] = String(readText(value)).split('/');

    return calendarDate.parse(`${year}-${month}-${day}`);
}
