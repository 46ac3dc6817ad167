const DAY = { year: 'numeric', month: 'short', day: 'numeric' };
const LOCAL_DAY = new Intl.DateTimeFormat('en-US', DAY);
const UTC_DAY = new Intl.DateTimeFormat('en-US', { ...DAY, timeZone: 'UTC' });

/** A `YYYY-MM-DD` date is the same day in every time zone. */
export function formatCalendarDate(date) {
    return date === null ? 'Date not given' : UTC_DAY.format(new Date(date));
}

/** The buyer's own day at an instant, given as milliseconds or ISO text. */
export function formatDay(instant) {
    return LOCAL_DAY.format(new Date(instant));
}
