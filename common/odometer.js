/** The largest fall from an earlier reading to a later one. Readings of one day, or of no known day, have no order. */
export function findMileageDrop(readings) {
    const dated = readings.filter((reading) => reading.date !== null);
    let largest = null;

    for (const from of dated) {
        for (const to of dated) {
            const miles = from.miles - to.miles;

            if (
                from.date < to.date &&
                miles > 0 &&
                (!largest || miles > largest.miles)
            ) {
                largest = { from, to, miles };
            }
        }
    }

    return largest;
}
