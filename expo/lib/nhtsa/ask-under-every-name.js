import { listMakeNames } from './name-parts.js';
import { selectNames } from './select-names.js';

/** Gaps that another try can close. A list with one is shown, but not cached. */
export const PASSING_GAPS = ['unanswered', 'notDecoded'];

function valuesOf(results) {
    return results
        .filter(({ status }) => status === 'fulfilled')
        .flatMap(({ value }) => value);
}

/**
 * Merges, by `idField`, the rows filed under each of a car's names. `gap` says why they may not be all of them.
 * A failure that leaves nothing to show is thrown, so an empty list is never the result of one.
 */
export async function askUnderEveryName(
    { nhtsa, vehicle, isDecoded = true },
    { topic, ask, idField },
) {
    const { year } = vehicle;
    const listings = await Promise.allSettled(
        listMakeNames(vehicle).map(async (make) =>
            (await nhtsa.listModelNames({ topic, year, make })).map(
                (model) => ({ make, model }),
            ),
        ),
    );
    const { names, isExhaustive } = selectNames(vehicle, valuesOf(listings));
    const answers = await Promise.allSettled(
        names.map((name) => ask({ year, ...name })),
    );
    const rows = [
        ...new Map(
            valuesOf(answers).map((row) => [row[idField], row]),
        ).values(),
    ];
    const failure = [...answers, ...listings].find(
        ({ status }) => status === 'rejected',
    );

    if (failure && rows.length === 0) {
        throw failure.reason;
    }

    if (failure || !isDecoded) {
        return { rows, gap: isDecoded ? 'unanswered' : 'notDecoded' };
    }

    return { rows, gap: isExhaustive ? null : 'unknownVersion' };
}
