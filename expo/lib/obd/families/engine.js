import {
    ACTUATOR,
    banks,
    bankSensors,
    CIRCUIT,
    cylinders,
    DISAGREE,
    each,
    ERRATIC,
    FAULT,
    HIGH,
    interleave,
    LOW,
    LOW_HIGH,
    OPEN,
    OUTPUT,
    POOR,
    RANGE,
    SENSOR,
    SIGNAL,
    SILENT,
    SPEED_SENSOR,
    STUCK_OFF_ON,
    SWITCH,
    TOO_HIGH,
    TOO_HOT,
    TOO_LOW,
} from './vocabulary.js';

export function timingFamilies() {
    const camshafts = (part) =>
        interleave(banks(`Camshaft A ${part}`), banks(`Camshaft B ${part}`));

    return [
        ['P0008', banks('Engine timing'), [POOR]],
        ['P000A', camshafts('timing'), ['slow to respond']],
        ['P0010 P0013 P0020 P0023', camshafts('adjuster'), [OPEN]],
        [
            'P0011 P0014 P0021 P0024',
            camshafts('timing'),
            ['too far advanced or not working as expected', 'too far retarded'],
        ],
        [
            'P0016',
            bankSensors('Crankshaft and camshaft positions', 'AB'),
            [DISAGREE],
        ],
        [
            'P0026',
            interleave(
                banks('Intake valve solenoid'),
                banks('Exhaust valve solenoid'),
            ),
            [RANGE],
        ],
        [
            'P0075',
            interleave(
                banks('Intake valve solenoid'),
                banks('Exhaust valve solenoid'),
            ),
            SWITCH,
        ],
        ['P0219', 'Engine speed', [TOO_HIGH]],
        ['P0315', 'Crankshaft position variation', ['not learned']],
        ['P0335 P0385', each('AB', 'Crankshaft position sensor #'), SENSOR],
        ['P0340', banks('Camshaft position sensor A'), SENSOR],
        ['P0365 P0390', banks('Camshaft position sensor B'), SENSOR],
        [
            'P0370',
            each('AB', 'Fine timing signal #'),
            [FAULT, 'too many pulses', 'too few pulses', ERRATIC, SILENT],
        ],
        ['P2088', camshafts('adjuster'), LOW_HIGH],
        [
            'P2614',
            [
                'Camshaft A position output (bank 1)',
                'Crankshaft position output',
            ],
            OUTPUT,
        ],
        [
            'P2645',
            interleave(
                banks('Rocker arm actuator A'),
                banks('Rocker arm actuator B'),
            ),
            [OPEN, ...STUCK_OFF_ON, LOW, HIGH],
        ],
        ['P3400 P3497', banks('Cylinder deactivation'), [FAULT]],
        [
            'P3401',
            interleave(
                cylinders('Cylinder # deactivation or intake valve control'),
                cylinders('Cylinder # exhaust valve control'),
            ),
            ACTUATOR,
        ],
    ];
}

export function ignitionFamilies() {
    const coils = each('ABCDEFGHIJKL', 'Ignition coil #');

    return [
        [
            'P0300',
            [
                'Misfire in several or random cylinders',
                ...cylinders('Cylinder # misfire'),
                'Misfire while low on fuel',
                'Misfire in one unnamed cylinder',
            ],
        ],
        [
            'P0316',
            [
                'Misfire just after starting',
                'Rough-road sensing hardware is missing',
            ],
        ],
        ['P0318', each('AB', 'Rough-road sensor #'), [CIRCUIT]],
        ['P0320', 'Engine speed input to the ignition', SPEED_SENSOR],
        ['P0325', each('AB', 'Knock sensor #'), SENSOR],
        ['P0350', 'Ignition coil', [OPEN]],
        ['P0351', coils, [`primary ${OPEN}`]],
        ['P0363', 'Misfire bad enough for fuel to be cut off'],
        ['P0380 P0382', each('AB', 'Glow plug group #'), [CIRCUIT]],
        ['P0381', 'Glow plug lamp', [OPEN]],
        ['P0383', 'Glow plug module 1', LOW_HIGH],
        ['P050B', 'Ignition timing on a cold start', [POOR]],
        [
            'P0670',
            ['Glow plug module 1', ...cylinders('Cylinder # glow plug')],
            [OPEN],
        ],
        [
            'P0683',
            'Link from glow plug module 1 to the engine computer',
            [CIRCUIT, RANGE],
        ],
        [
            'P2300',
            coils,
            [`primary ${LOW}`, `primary ${HIGH}`, `secondary ${CIRCUIT}`],
        ],
        ['P2336', cylinders('Cylinder # is knocking')],
    ];
}

export function coolingAndOilFamilies() {
    const fans = each('123', 'Cooling fan #');

    return [
        ['P00B1', 'Radiator temperature sensor', SENSOR],
        ['P00B6', 'Radiator and engine coolant temperatures', [DISAGREE]],
        ['P00B7', 'Coolant flow', [TOO_LOW]],
        ['P0115 P2182', each('12', 'Coolant temperature sensor #'), SENSOR],
        [
            'P0125',
            'Coolant',
            ['too cold for normal fuel control', 'too cold for steady running'],
        ],
        ['P0128', 'Thermostat', ['coolant stays below its normal temperature']],
        ['P0195', 'Oil temperature sensor A', SENSOR],
        ['P0217 P0298', ['Engine coolant', 'Engine oil'], [TOO_HOT]],
        ['P0480', fans, [CIRCUIT]],
        [
            'P0483',
            'Cooling fan',
            ['failed its self-check', null, `power or ground ${CIRCUIT}`],
        ],
        ['P0493', 'Cooling fan speed', [TOO_HIGH]],
        ['P050C', 'Coolant temperature on a cold start', [POOR]],
        ['P0520', 'Oil pressure sensor A', SIGNAL],
        ['P0524 P2560', ['Oil pressure', 'Coolant level'], [TOO_LOW]],
        ['P0526', 'Cooling fan speed sensor', SPEED_SENSOR],
        ['P0597', 'Thermostat heater', OUTPUT],
        ['P0691', fans, LOW_HIGH],
        ['P2181', 'Cooling system', [POOR]],
        ['P2556', 'Coolant level sensor', SIGNAL],
        ['P2600 P261A', each('AB', 'Coolant pump #'), ACTUATOR],
        [
            'P2678',
            ['Coolant air-bleed valve', 'Coolant bypass valve A'],
            OUTPUT,
        ],
    ];
}
