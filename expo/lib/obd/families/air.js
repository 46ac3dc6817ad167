import {
    ACTUATOR,
    banks,
    CIRCUIT,
    DISAGREE,
    each,
    ERRATIC,
    FAULT,
    HIGH,
    LEVEL,
    LOW,
    OPEN,
    OUTPUT,
    POOR,
    RANGE,
    SENSOR,
    SIGNAL,
    STUCK_VALVE,
    SWITCH,
    TOO_HIGH,
    TOO_HOT,
    TOO_LOW,
} from './vocabulary.js';

export function intakeFamilies() {
    return [
        ['P0033', 'Turbo or supercharger bypass valve A', SWITCH],
        ['P0039', 'Turbo or supercharger bypass valve A', [RANGE]],
        ['P0045', 'Boost control A', ACTUATOR],
        ['P0049', 'Turbo or supercharger A speed', [TOO_HIGH]],
        ['P0065', 'Air-assisted injector', [RANGE, LOW, HIGH]],
        [
            'P0068',
            [
                'Airflow and throttle position',
                'Manifold and outside air pressures',
            ],
            [DISAGREE],
        ],
        ['P0070', 'Outside air temperature sensor A', SENSOR],
        [
            'P0095',
            [
                'Intake air temperature sensor 2 (bank 1)',
                'Airflow sensor A',
                'Manifold pressure sensor',
                'Intake air temperature sensor 1 (bank 1)',
            ],
            SENSOR,
        ],
        ['P00BC', each('AB', 'Airflow at sensor #'), [TOO_LOW, TOO_HIGH]],
        ['P0127', 'Intake air', [TOO_HOT]],
        [
            'P0129 P0299',
            ['Outside air pressure', 'Boost from turbo or supercharger A'],
            [TOO_LOW],
        ],
        ['P0234', 'Boost from turbo or supercharger A', [TOO_HIGH]],
        ['P0235', each('AB', 'Boost sensor #'), SIGNAL],
        ['P0243', each('AB', 'Wastegate actuator #'), SIGNAL],
        ['P0540', 'Intake air heater A', [...SWITCH, OPEN]],
        ['P0640', 'Intake air heater', [CIRCUIT]],
        ['P0660', banks('Intake tuning valve'), OUTPUT],
        ['P2004', banks('Intake runner flaps'), ['stuck open']],
        ['P2006', banks('Intake runner flaps'), ['stuck closed']],
        ['P2008', banks('Intake runner control'), OUTPUT],
        ['P2014', banks('Intake runner position sensor'), SENSOR],
        ['P2070', 'Intake tuning valve (bank 1)', STUCK_VALVE],
        [
            'P2073',
            each(['at idle', 'under load'], 'Airflow and throttle position #'),
            [DISAGREE],
        ],
        ['P2075 P207A', banks('Intake tuning valve position sensor'), SENSOR],
        ['P2199', 'Intake air temperature sensors 1 and 2', [DISAGREE]],
        ['P2226', 'Outside air pressure sensor A', SENSOR],
        [
            'P2261',
            'Turbo or supercharger A',
            ['mechanical fault in the bypass valve', 'makes no boost', POOR],
        ],
        [
            'P2279',
            'Air intake (bank 1)',
            [
                'leak',
                'leak or blockage between the filter and the airflow sensor',
            ],
        ],
        [
            'P2281',
            'Air intake',
            [
                'leak between the airflow sensor and the throttle',
                'leak between the throttle and the valves',
            ],
        ],
        ['P2562 P2586', each('AB', 'Boost control position sensor #'), SENSOR],
        ['P2578', 'Turbo or supercharger speed sensor A', SENSOR],
        ['P2604 P2609', ['Intake air heater A', 'Intake air heating'], [RANGE]],
        ['P2605', 'Intake air heater B', ACTUATOR],
        ['P2675', 'Air filter inlet control', OUTPUT],
    ];
}

export function throttleFamilies() {
    const sensors = each('ABCDEF', 'Throttle or pedal position sensor #');
    const cruiseSwitch = ['stuck', RANGE, LOW, HIGH];

    return [
        ['P0120 P0220 P0225 P2120 P2125 P2130', sensors, SENSOR],
        [
            'P0297 P0574',
            ['Vehicle speed', 'Vehicle speed for cruise control'],
            [TOO_HIGH],
        ],
        [
            'P0500 P2158',
            each('AB', 'Vehicle speed sensor #'),
            [CIRCUIT, RANGE, LOW, 'signal comes and goes, or reads high'],
        ],
        [
            'P0504 P2162 P2299',
            [
                'Brake switches A and B',
                'Vehicle speed sensors A and B',
                'Brake and accelerator pedal positions',
            ],
            [DISAGREE],
        ],
        ['P0505', 'Idle speed', LEVEL],
        ['P0508', 'Idle air control', [LOW, HIGH, null, CIRCUIT]],
        ['P050A', 'Idle on a cold start', [POOR, null, null, 'rough']],
        ['P0510', 'Closed-throttle switch', [FAULT]],
        ['P0518', 'Idle air control', [ERRATIC, POOR]],
        ['P0525', 'Cruise control servo', [RANGE]],
        ['P0564 P0589', each('AB', 'Cruise control switch input #'), [CIRCUIT]],
        [
            'P0565',
            each(
                ['On', 'Off', 'Resume', 'Set', 'Coast', 'Accelerate'],
                'Cruise control # signal',
            ),
            [FAULT],
        ],
        ['P0571 P0575', ['Brake switch A', 'Cruise control input'], SWITCH],
        [
            'P0578 P0590',
            each('AB', 'Cruise control switch input #'),
            cruiseSwitch,
        ],
        [
            'P0582 P0586 P0594',
            each(['vacuum valve', 'vent valve', 'servo'], 'Cruise control #'),
            OUTPUT,
        ],
        ['P0585', 'Cruise control switch inputs A and B', [DISAGREE]],
        ['P0638', banks('Electronic throttle'), [RANGE]],
        ['P0703', 'Brake switch B', [CIRCUIT]],
        ['P0719', 'Brake switch B', [LOW]],
        ['P0724', 'Brake switch B', [HIGH]],
        ['P2072', 'Electronic throttle (bank 1)', ['blocked by ice']],
        ['P2100', 'Throttle motor A', ACTUATOR],
        [
            'P2104',
            'Electronic throttle',
            [
                'has forced the engine to idle',
                'has shut the engine down',
                'has limited power',
            ],
        ],
        [
            'P2107',
            'Electronic throttle A',
            [
                'processor fault',
                `module ${POOR}`,
                null,
                'has limited engine speed',
                ...STUCK_VALVE,
            ],
        ],
        [
            'P2109 P2113 P2114 P2115 P2116 P2117',
            sensors,
            ['wrong reading at its minimum stop'],
        ],
        ['P2118', ['Throttle motor A current', 'Throttle body A'], [RANGE]],
        [
            'P2135',
            each(
                [
                    'A and B',
                    'A and C',
                    'B and C',
                    'D and E',
                    'D and F',
                    'E and F',
                ],
                'Throttle or pedal position sensors #',
            ),
            [DISAGREE],
        ],
        ['P2163', sensors, ['wrong reading at its maximum stop']],
        [
            'P2172',
            'Airflow through the throttle',
            ['suddenly too high', TOO_HIGH, 'suddenly too low', TOO_LOW],
        ],
        ['P2176', 'Electronic throttle A', ['idle position not learned']],
        ['P2552', 'Throttle and fuel inhibit A', SIGNAL],
        ['P2583', 'Cruise control front distance sensor', [FAULT]],
        ['P2620', 'Throttle position output', OUTPUT],
    ];
}
