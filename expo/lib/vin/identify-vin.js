import { loadVinTable } from './vin-table.generated.js';

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;

let loadedTable;
const parsedSpans = new Map();
const compiledSchemas = new Map();

function getTable() {
    if (!loadedTable) {
        const table = loadVinTable();

        loadedTable = {
            ...table,
            lightVehicleMakers: new Set(table.lightVehicleMakers.split(' ')),
            registeredPrefixes: new Set(table.registeredPrefixes.split(' ')),
        };
    }

    return loadedTable;
}

function getSchema(reference) {
    if (!compiledSchemas.has(reference)) {
        const { names, schemas } = getTable();
        const models = schemas[parseInt(reference, 36)]
            .split(';')
            .map((entry) => {
                const [nameReference, ...keys] = entry.split(' ');
                const alternatives = keys.map((key) =>
                    key.replace('|', '').replace(/\*/g, '.'),
                );

                return {
                    name: names[parseInt(nameReference, 36)],
                    pattern: new RegExp(`^(?:${alternatives.join('|')})`),
                };
            });

        compiledSchemas.set(reference, models);
    }

    return compiledSchemas.get(reference);
}

/** The years in which a maker used each of its schemas. */
function getSpans(makerCode) {
    if (!parsedSpans.has(makerCode)) {
        const spans = getTable()
            .makers[makerCode]?.split(';')
            .map((span) => span.split(' '));

        parsedSpans.set(
            makerCode,
            spans?.map(([from, to, reference]) => ({
                from: Number(from),
                to: Number(to),
                reference,
            })),
        );
    }

    return parsedSpans.get(makerCode);
}

function makerCodeOf(vin) {
    // Small makers share a prefix ending in 9, and continue at position 12.
    return vin.slice(0, 3) + (vin[2] === '9' ? vin.slice(11, 14) : '');
}

function candidateYears(vin) {
    const earlier = FIRST_CODED_YEAR + YEAR_CODES.indexOf(vin[9]);
    const later = earlier + YEAR_CODES.length;

    if (!getTable().lightVehicleMakers.has(makerCodeOf(vin))) {
        return [earlier, later];
    }

    // Year codes repeat every 30 years. On light vehicles, a letter in position 7 means the later one.
    return [/\d/.test(vin[6]) ? earlier : later];
}

function findNames(vin, year, spans) {
    const descriptor = vin.slice(3, 8) + vin.slice(9);

    return spans
        .filter(({ from, to }) => from <= year && year <= to)
        .flatMap(({ reference }) => getSchema(reference))
        .filter(({ pattern }) => pattern.test(descriptor))
        .map(({ name }) => name.split('|'))
        .map(([make, model]) => ({ year, make, model }));
}

export function hasYearCode(vin) {
    return YEAR_CODES.includes(vin[9]);
}

export function hasRegisteredMaker(vin) {
    return getTable().registeredPrefixes.has(vin.slice(0, 3));
}

/** Names a car without the network. Whatever its matches disagree on stays null. */
export function identifyVin(vin) {
    const spans = getSpans(makerCodeOf(vin));

    if (!spans || !hasYearCode(vin)) {
        return null;
    }

    const matches = candidateYears(vin).flatMap((year) =>
        findNames(vin, year, spans),
    );
    const agreed = (field) =>
        new Set(matches.map((match) => match[field])).size === 1
            ? matches[0][field]
            : null;
    const make = agreed('make');
    const model = agreed('model');

    return make && { year: model && agreed('year'), make, model };
}
