import {
    ACTUATOR,
    banks,
    bankSensors,
    CIRCUIT,
    cylinders,
    each,
    ERRATIC,
    FAULT,
    HIGH,
    LOW,
    OPEN,
    OUTPUT,
    POOR,
    RANGE,
    SENSOR,
    SIGNAL,
    SWITCH,
    TOO_HIGH,
    TOO_HOT,
    TOO_LOW,
} from './vocabulary.js';

export function fuelSupplyFamilies() {
    return [
        ['P0001', 'Fuel volume regulator A', ACTUATOR],
        ['P0005 P2665', each('AB', 'Fuel shutoff valve #'), OUTPUT],
        [
            'P000E',
            [
                'Fuel volume regulator has run out of adjustment',
                'Fuel pressure relief valve has opened',
            ],
        ],
        ['P0087', 'Fuel pressure (bank 1)', [TOO_LOW, TOO_HIGH]],
        ['P0089', 'Fuel pressure regulator A', [POOR, ...OUTPUT]],
        ['P0093', 'Fuel system', ['large leak', 'small leak']],
        ['P0148', ['Fuel delivery', 'Fuel timing'], [FAULT]],
        ['P0168', 'Fuel', [TOO_HOT, 'wrong blend']],
        ['P0176', 'Fuel blend sensor', SIGNAL],
        [
            'P0180',
            [
                ...each('AB', 'Fuel temperature sensor #'),
                'Fuel rail pressure sensor (bank 1)',
            ],
            SENSOR,
        ],
        ['P0200', 'Fuel injector', [OPEN]],
        ['P0201', cylinders('Cylinder # injector'), [CIRCUIT]],
        [
            'P0213',
            [...each('12', 'Cold-start injector #'), 'Engine shutoff solenoid'],
            [FAULT],
        ],
        [
            'P0216 P0230',
            ['Injection timing control', 'Fuel pump, primary side'],
            [CIRCUIT],
        ],
        ['P0231', 'Fuel pump, secondary side', [LOW, HIGH, ERRATIC]],
        [
            'P0251',
            each('AB', 'Injection pump metering control #'),
            [FAULT, RANGE, LOW, HIGH, ERRATIC],
        ],
        [
            'P0261',
            cylinders('Cylinder #'),
            [
                `injector ${LOW}`,
                `injector ${HIGH}`,
                'power out of balance with the others',
            ],
        ],
        ['P0460 P2065', each('AB', 'Fuel level sensor #'), SENSOR],
        ['P0611', 'Fuel injector module', [POOR, 'relay fault']],
        ['P0627 P2632', each('AB', 'Fuel pump #'), OUTPUT],
        ['P2146', each('ABCD', 'Power supply to injector group #'), OUTPUT],
        ['P2264', 'Water-in-fuel sensor A', [...SENSOR, 'water found']],
        ['P2283', 'Injector control pressure sensor', SENSOR],
        [
            'P2288',
            'Injector control pressure',
            [
                TOO_HIGH,
                'too high with the engine off',
                TOO_LOW,
                'too low while cranking',
                'erratic',
            ],
        ],
        ['P2539', 'Low-pressure fuel sensor', SENSOR],
        ['P2623 P2687', ['Injector pressure regulator', 'Fuel heater'], OUTPUT],
        ['P2635', each('AB', 'Fuel pump #'), ['flow too low']],
        [
            'P2672',
            'Injection pump',
            [
                'timing is off',
                'timing calibration not learned',
                'fuel calibration not learned',
            ],
        ],
        [
            'P268C',
            cylinders('Cylinder # injector').slice(0, 10),
            ['calibration data does not match'],
        ],
    ];
}

export function mixtureFamilies() {
    const leanRich = ['too lean', 'too rich'];
    const sensors = bankSensors('Oxygen sensor');
    const heaters = bankSensors('Oxygen sensor heater');
    const front = (part = 'Oxygen sensor') => bankSensors(part, '1');
    const rear = bankSensors('Oxygen sensor', '2');
    const swings = (manner) => [
        `${manner} going from rich to lean`,
        `${manner} going from lean to rich`,
    ];

    return [
        ['P0030 P0036 P0042 P0050 P0056 P0062', heaters, SWITCH],
        [
            'P0040 P0041 P2278',
            each('123', 'Oxygen sensor # of banks 1 and 2'),
            ['wires swapped'],
        ],
        ['P0053 P0054 P0055 P0059 P0060 P0061', heaters, ['wrong resistance']],
        [
            'P0130 P0136 P0142 P0150 P0156 P0162',
            sensors,
            [...SWITCH, 'slow to respond', 'no activity', `heater ${CIRCUIT}`],
        ],
        ['P013A P013C P014C P014E', [...rear, ...front()], swings('slow')],
        ['P013E P014A P015A P015C', [...rear, ...front()], swings('late')],
        [
            'P0170',
            banks('Fuel mixture'),
            ['correction out of limits', ...leanRich],
        ],
        [
            'P2096',
            banks('Fuel mixture after the catalytic converter'),
            leanRich,
        ],
        ['P2177', banks('Fuel mixture above idle'), leanRich],
        [
            'P2187',
            [
                ...banks('Fuel mixture at idle'),
                ...banks('Fuel mixture under load'),
            ],
            leanRich,
        ],
        [
            'P2195 P2197 P2270 P2272 P2274 P2276',
            [...front(), ...rear, ...bankSensors('Oxygen sensor', '3')],
            ['stuck reading lean', 'stuck reading rich'],
        ],
        ['P219A', banks('Fuel mixture'), ['uneven between cylinders']],
        ['P2231', sensors, ['signal shorted to its heater']],
        ['P2237', front('Oxygen sensor positive current'), OUTPUT],
        ['P2243', front('Oxygen sensor reference voltage'), ACTUATOR],
        ['P2251', front('Oxygen sensor negative current'), OUTPUT],
        ['P2297', front(), ['out of range while slowing down']],
        ['P2414', front(), ['not sampling the exhaust properly']],
        ['P2416', banks('Oxygen sensors 2 and 3'), ['wires swapped']],
        ['P2626', front('Oxygen sensor pump current trim'), OUTPUT],
        ['P2A00', sensors, [RANGE]],
        ['P2A06 P2A07 P2A08 P2A09 P2A10 P2A11', sensors, ['negative voltage']],
    ];
}
