import { toSentenceCase } from '../format/text.js';
import { askUnderEveryName } from './ask-under-every-name.js';
import { readMonthFirstDate, readText } from './wire-values.js';

const RECENT_EXAMPLES = 4;
const UNNAMED_COMPONENT = 'UNKNOWN OR OTHER';
// A comma followed by a space is part of a name, as in "FUEL SYSTEM, GASOLINE".
const COMPONENT_SEPARATOR = /,(?! )/;

function componentsOf(row) {
    return new Set(
        (readText(row.components) ?? UNNAMED_COMPONENT).split(
            COMPONENT_SEPARATOR,
        ),
    );
}

function countByComponent(rows) {
    const counts = new Map();

    for (const row of rows) {
        for (const component of componentsOf(row)) {
            counts.set(
                component,
                counts.has(component) ? counts.get(component) + 1 : 1,
            );
        }
    }

    return [...counts]
        .map(([name, count]) => ({ name: toSentenceCase(name), count }))
        .sort((one, other) => other.count - one.count);
}

/** Null when no row has the field, so that a dropped column does not read as zero. */
function totalOf(rows, field) {
    const values = rows
        .map((row) => row[field])
        .filter(
            (value) => typeof value === 'number' || typeof value === 'boolean',
        );

    return values.length === 0 && rows.length > 0
        ? null
        : values.reduce((sum, value) => sum + Number(value), 0);
}

function listRecent(rows) {
    return rows
        .map((row) => ({
            row,
            filedOn: readMonthFirstDate(row.dateComplaintFiled),
        }))
        .filter(({ row, filedOn }) => filedOn && row.summary)
        .sort(
            (one, other) =>
                (one.filedOn < other.filedOn) - (one.filedOn > other.filedOn),
        )
        .slice(0, RECENT_EXAMPLES)
        .map(({ row, filedOn }) => ({
            id: row.odiNumber,
            filedOn,
            components: toSentenceCase([...componentsOf(row)].join(', ')),
            summary: readText(row.summary),
        }));
}

export function summarizeComplaints(rows) {
    return {
        total: rows.length,
        crashes: totalOf(rows, 'crash'),
        fires: totalOf(rows, 'fire'),
        injuries: totalOf(rows, 'numberOfInjuries'),
        deaths: totalOf(rows, 'numberOfDeaths'),
        components: countByComponent(rows),
        recent: listRecent(rows),
    };
}

export async function findComplaints(search) {
    const { rows, gap } = await askUnderEveryName(search, {
        topic: 'complaints',
        ask: search.nhtsa.listComplaints,
        idField: 'odiNumber',
    });

    return { ...summarizeComplaints(rows), gap };
}
