import { joinKnown, toTitleCase } from '../format/text.js';
import { readPositiveNumber, readText } from './wire-values.js';

const SAFETY_EQUIPMENT = {
    ABS: 'Anti-lock brakes',
    ESC: 'Stability control',
    TractionControl: 'Traction control',
    ForwardCollisionWarning: 'Collision warning',
    CIB: 'Automatic braking',
    BlindSpotMon: 'Blind-spot warning',
    LaneDepartureWarning: 'Lane-departure warning',
    LaneKeepSystem: 'Lane keeping',
    AdaptiveCruiseControl: 'Adaptive cruise',
    RearVisibilitySystem: 'Backup camera',
    RearCrossTrafficAlert: 'Rear cross-traffic alert',
    TPMS: 'Tire-pressure monitor',
    AirBagLocFront: 'Front airbags',
    AirBagLocSide: 'Side airbags',
    AirBagLocCurtain: 'Curtain airbags',
    AirBagLocKnee: 'Knee airbags',
};

const POWERTRAINS = {
    BEV: 'electric',
    PHEV: 'plugInHybrid',
    FCEV: 'fuelCell',
    'Mild HEV': 'mildHybrid',
    'Strong HEV': 'hybrid',
    HEV: 'hybrid',
};
const HYBRID_NAMES = {
    plugInHybrid: 'plug-in hybrid',
    mildHybrid: 'mild hybrid',
    hybrid: 'hybrid',
};
const CYLINDER_LAYOUTS = { 'V-Shaped': 'V', 'W Shaped': 'W' };

function readPowertrain(row) {
    const level = readText(row.ElectrificationLevel);
    const named = Object.keys(POWERTRAINS).find((prefix) =>
        level?.startsWith(prefix),
    );
    const fuels = [row.FuelTypePrimary, row.FuelTypeSecondary]
        .map(readText)
        .filter(Boolean);

    if (named) {
        return POWERTRAINS[named];
    }

    if (!fuels.includes('Electric')) {
        return null;
    }

    const hasEngine =
        fuels.some((fuel) => fuel !== 'Electric') ||
        readPositiveNumber(row.DisplacementL);

    return hasEngine ? 'hybrid' : 'electric';
}

function readEngine(row, powertrain) {
    const litres = readPositiveNumber(row.DisplacementL);
    const cylinders = readPositiveNumber(row.EngineCylinders);
    const horsepower = readPositiveNumber(row.EngineHP);
    const layout = CYLINDER_LAYOUTS[readText(row.EngineConfiguration)];
    const motor =
        powertrain === 'electric'
            ? joinKnown(
                  ['Electric', readText(row.EVDriveUnit)?.toLowerCase()],
                  ', ',
              )
            : joinKnown([
                  litres && `${litres.toFixed(1)} L`,
                  cylinders &&
                      (layout
                          ? `${layout}${cylinders}`
                          : `${cylinders}-cylinder`),
                  row.Turbo === 'Yes' && 'turbo',
              ]);

    return joinKnown(
        [motor, horsepower && `${Math.round(horsepower)} hp`],
        ', ',
    );
}

function readBody(value) {
    const body = readText(value);

    return (
        body &&
        (/[([]SUV[)\]]/.test(body)
            ? 'SUV'
            : body
                  .split('/')[0]
                  .replace(/ [([].*/, '')
                  .trim())
    );
}

function readDrive(value) {
    const drive = readText(value);

    return drive && drive.split('/')[0].replace('4x2', '2WD');
}

export function normalizeDecode(row) {
    const powertrain = readPowertrain(row);
    const country = readText(row.PlantCountry);
    const identity = {
        year: readPositiveNumber(row.ModelYear),
        make: readText(row.Make),
        model: readText(row.Model),
    };

    return {
        ...identity,
        isPartial: row.ErrorCode !== '0' || !isFullyNamed(identity),
        series: readText(row.Series),
        trim: readText(row.Trim),
        engine: readEngine(row, powertrain),
        powertrain,
        transmission:
            readText(row.TransmissionStyle)?.replace('/Standard', '') ?? null,
        bodyClass: readBody(row.BodyClass),
        cab: readText(row.BodyCabType),
        doors: readPositiveNumber(row.Doors),
        driveType: readDrive(row.DriveType),
        fuelType: joinKnown(
            [readText(row.FuelTypePrimary), HYBRID_NAMES[powertrain]],
            ', ',
        ),
        plantCountry: country && toTitleCase(country.replace(/ \(.*\)$/, '')),
        safetyEquipment: Object.entries(SAFETY_EQUIPMENT)
            .map(([field, name]) => ({ name, fitment: readText(row[field]) }))
            .filter(({ fitment }) => fitment !== null),
    };
}

/** NHTSA files recalls, complaints and ratings under all three. */
export function isFullyNamed(vehicle) {
    return Boolean(vehicle?.year && vehicle.make && vehicle.model);
}
