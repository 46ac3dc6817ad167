// Usage: node expo/scripts/build-vin-table.mjs <path to vPIC as SQLite>
import { readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import initSqlJs from 'sql.js';

const OUTPUT = new URL('../lib/vin/vin-table.generated.js', import.meta.url);
const MODEL_ELEMENT = 28;
// Car, truck, bus, multipurpose and incomplete: some pickups and vans are filed under the last three.
const VEHICLE_TYPES = '2, 3, 5, 7, 10';

const [databasePath] = process.argv.slice(2);

if (!databasePath) {
    console.error('Give the path of a vPIC database in SQLite form.');
    process.exit(1);
}

const { Database } = await initSqlJs();
const database = new Database(readFileSync(databasePath));
const select = (query) => database.exec(query)[0].values;

function groupByFirstColumn(rows) {
    const groups = new Map();

    for (const [key, ...rest] of rows) {
        groups.set(key, [...(groups.get(key) ?? []), rest]);
    }

    return groups;
}

/** Gives each distinct text a short reference, so that it is stored once. */
function createPool() {
    const references = new Map();

    return {
        refer(text) {
            if (!references.has(text)) {
                references.set(text, references.size.toString(36));
            }

            return references.get(text);
        },
        texts: () => [...references.keys()],
    };
}

const [[dataDate]] = select('SELECT date(max(CreatedOn)) FROM Pattern');
// A schema with no last year says nothing of model years that came after the data.
const lastModelYear = Number(dataDate.slice(0, 4)) + 1;

const patternsBySchema = groupByFirstColumn(
    select(`
    SELECT DISTINCT p.VinSchemaId, upper(trim(make.Name)) || '|' || trim(model.Name), p.Keys
    FROM Pattern p
    JOIN Model model ON model.Id = CAST(p.AttributeId AS INTEGER)
    JOIN Make_Model link ON link.ModelId = model.Id
    JOIN Make make ON make.Id = link.MakeId
    WHERE p.ElementId = ${MODEL_ELEMENT}
    ORDER BY 1, 2, 3`),
);

const schemasByMaker = groupByFirstColumn(
    select(`
    SELECT w.Wmi, s.VinSchemaId, s.YearFrom, coalesce(s.YearTo, ${lastModelYear})
    FROM Wmi w JOIN Wmi_VinSchema s ON s.WmiId = w.Id
    WHERE w.VehicleTypeId IN (${VEHICLE_TYPES})
    ORDER BY 1, 3, 2`).filter(([, schemaId]) => patternsBySchema.has(schemaId)),
);

const names = createPool();
const schemas = createPool();

function referToSchema(schemaId) {
    const models = [...groupByFirstColumn(patternsBySchema.get(schemaId))];

    return schemas.refer(
        models
            .map(([name, keys]) => [names.refer(name), ...keys].join(' '))
            .join(';'),
    );
}

const makers = Object.fromEntries(
    [...schemasByMaker].map(([code, spans]) => [
        code,
        spans
            .map(
                ([schemaId, from, to]) =>
                    `${from} ${to} ${referToSchema(schemaId)}`,
            )
            .join(';'),
    ]),
);

const table = {
    makers,
    names: names.texts(),
    schemas: schemas.texts(),
    lightVehicleMakers: select(
        'SELECT Wmi FROM Wmi WHERE VehicleTypeId IN (2, 7) OR (VehicleTypeId = 3 AND TruckTypeId = 1) ORDER BY 1',
    ).join(' '),
    registeredPrefixes: select(
        'SELECT DISTINCT substr(Wmi, 1, 3) FROM Wmi ORDER BY 1',
    ).join(' '),
};

const source = `// Made by expo/scripts/build-vin-table.mjs from NHTSA's public vPIC data of ${dataDate}.
export function loadVinTable() {
return ${JSON.stringify(table, null, 1).replace(/^ +/gm, '')};
}
`;

writeFileSync(OUTPUT, source);
console.log(
    `${table.names.length} models, ${Math.round(gzipSync(source).length / 1000)} KB gzipped`,
);
