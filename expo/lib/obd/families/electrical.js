import {
    ASKED_FOR_LAMP,
    CIRCUIT,
    each,
    ERRATIC,
    FAULT,
    LEVEL,
    LOW_HIGH,
    OPEN,
    OUTPUT,
    POOR,
    RANGE,
    SENSOR,
    SIGNAL,
    SWITCH,
    TOO_LOW,
    VOLTAGE,
} from './vocabulary.js';

export function electricalFamilies() {
    return [
        ['P0512', 'Starter request', [CIRCUIT]],
        ['P0513', 'Immobilizer', ['wrong key']],
        ['P0514', 'Battery temperature sensor', [RANGE, ...SWITCH]],
        ['P0560', 'System voltage', VOLTAGE],
        ['P0600', 'Serial data link', [FAULT]],
        [
            'P0601',
            'Control module',
            [
                'memory checksum fault',
                'programming fault',
                'keep-alive memory fault',
                'working memory (RAM) fault',
                'program memory (ROM) fault',
                'processor fault',
                POOR,
                ...each('AB', 'fault in vehicle speed output #'),
                'wrong vehicle options',
            ],
        ],
        ['P0615', 'Starter relay A', SWITCH],
        [
            'P0618',
            'Alternative fuel module',
            ['keep-alive memory fault', 'RAM or ROM fault'],
        ],
        [
            'P0620',
            [
                ...each(
                    [
                        'control',
                        'lamp terminal',
                        'field terminal',
                        'warning lamp',
                    ],
                    'Alternator #',
                ),
                'Fuel cap lamp',
            ],
            [CIRCUIT],
        ],
        [
            'P0625 P2500',
            ['Alternator field terminal', 'Alternator lamp terminal'],
            LOW_HIGH,
        ],
        [
            'P0630',
            ['Engine computer', 'Transmission computer'],
            ['VIN missing or not matching'],
        ],
        [
            'P0632',
            'Engine computer',
            ['odometer not programmed', 'immobilizer key not programmed'],
        ],
        [
            'P0641 P0651 P0697',
            each('ABC', 'Sensor reference voltage #'),
            OUTPUT,
        ],
        [
            'P0644 P0648 P0649 P0655 P0656 P2668',
            [
                "Link to the driver's display",
                'Immobilizer lamp',
                'Cruise control lamp',
                'Engine overheat lamp',
                'Fuel level output',
                'Fuel mode lamp',
            ],
            [CIRCUIT],
        ],
        ['P0654', 'Engine speed output', [OPEN]],
        ['P0657 P2669 P2684', each('ABC', 'Actuator power supply #'), OUTPUT],
        [
            'P0685',
            each(['relay', 'relay monitor'], "Engine computer's power #"),
            OUTPUT,
        ],
        ['P2502', 'Charging voltage', LEVEL],
        ['P2505', "Engine computer's power supply", SENSOR],
        ['P2510', "Engine computer's power relay monitor", [RANGE, ERRATIC]],
        ['P2512', 'Event data recorder request', OUTPUT],
        ['P2610', "Engine computer's engine-off timer", [POOR]],
        [
            'U3000 U3002 U3003',
            ['Control module', 'VIN stored in a module', 'Battery voltage'],
            [FAULT],
        ],
    ];
}

export function climateFamilies() {
    return [
        ['P0530 P2515', each('AB', 'Refrigerant pressure sensor #'), SIGNAL],
        ['P0534', 'Air conditioning', ['has lost refrigerant']],
        ['P0535', 'Evaporator temperature sensor', SENSOR],
        ['P0645', 'Air conditioning clutch relay', SWITCH],
        ['P2029', 'Fuel-fired heater', ['disabled', POOR]],
        ['P2519', each('AB', 'Air conditioning request #'), SWITCH],
        ['P2561', 'Air conditioning module', [ASKED_FOR_LAMP]],
    ];
}

export function chassisFamilies() {
    return [
        ['P050F', 'Brake booster vacuum', [TOO_LOW]],
        [
            'P0550',
            ['Power steering pressure sensor', 'Brake booster pressure sensor'],
            SENSOR,
        ],
    ];
}
