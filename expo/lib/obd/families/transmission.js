import {
    ACTUATOR,
    ASKED_FOR_LAMP,
    CIRCUIT,
    DISAGREE,
    each,
    ERRATIC,
    FAULT,
    HIGH,
    LEVEL,
    LOW,
    LOW_HIGH,
    OPEN,
    OUTPUT,
    RANGE,
    SENSOR,
    SIGNAL,
    SOLENOID,
    SPEED_SENSOR,
    SWITCH,
    TOO_HOT,
} from './vocabulary.js';

function hydraulicFamilies() {
    const shiftSolenoids = each('ABCDEF', 'Shift solenoid #');
    const pressureSolenoids = each(
        'ABCDEF',
        'Transmission pressure solenoid #',
    );

    return [
        ['P0218 P2783', ['Transmission fluid', 'Torque converter'], [TOO_HOT]],
        [
            'P0710 P2740',
            each('AB', 'Transmission fluid temperature sensor #'),
            SENSOR,
        ],
        ['P0740', 'Torque converter clutch', [OPEN, ...SOLENOID.slice(1)]],
        ['P0745 P0775 P0795 P2713 P2722 P2731', pressureSolenoids, SOLENOID],
        ['P0750 P0755 P0760 P0765 P0770 P2706', shiftSolenoids, SOLENOID],
        [
            'P0785',
            'Shift timing solenoid A',
            [FAULT, RANGE, LOW, HIGH, ERRATIC],
        ],
        [
            'P0840 P0845 P0870 P0875 P0987 P0992',
            each('ABCDEF', 'Transmission fluid pressure sensor #'),
            SENSOR,
        ],
        ['P0867', 'Transmission fluid pressure', LEVEL],
        [
            'P0932',
            ['Hydraulic pressure sensor', 'Hydraulic oil temperature sensor'],
            SENSOR,
        ],
        [
            'P0942',
            'Hydraulic pressure unit',
            [FAULT, 'cycles too quickly', 'loses pressure'],
        ],
        ['P0945', 'Hydraulic pump relay', ACTUATOR],
        ['P0960 P0964 P0968 P2718 P2727 P2736', pressureSolenoids, ACTUATOR],
        [
            'P0972 P0975 P0978 P0981 P0984 P0997',
            shiftSolenoids,
            [RANGE, LOW, HIGH],
        ],
        [
            'P2700',
            each('ABCDEF', 'Transmission clutch or band #'),
            ['engagement time out of range'],
        ],
        ['P2712', 'Hydraulic power unit', ['leak']],
        ['P2753', 'Transmission fluid cooler', OUTPUT],
        [
            'P2756',
            'Torque converter clutch pressure solenoid',
            [...SOLENOID, OPEN, RANGE, HIGH, LOW],
        ],
        ['P2769', 'Torque converter clutch', LOW_HIGH],
        ['P2796', 'Auxiliary transmission fluid pump A', ACTUATOR],
    ];
}

function shiftingFamilies() {
    return [
        [
            'P0729',
            ['Gear 6', 'Transmission', ...each('12345', 'Gear #'), 'Reverse'],
            ['wrong gear ratio'],
        ],
        [
            'P0780',
            [
                'Gear shift',
                ...each(
                    ['1 to 2', '2 to 3', '3 to 4', '4 to 5'],
                    'Shift from gear #',
                ),
            ],
            [FAULT],
        ],
        ['P0801 P0817', ['Reverse lockout', 'Starter lockout'], [OPEN]],
        ['P0803', ['Skip-shift solenoid', 'Skip-shift lamp'], [CIRCUIT]],
        ['P0805', 'Clutch position sensor A', SENSOR],
        ['P0810', 'Clutch', ['position control fault', 'slips too much']],
        [
            'P0812',
            [
                'Reverse input',
                'Reverse output',
                'Gear display',
                'Upshift switch',
                'Downshift switch',
            ],
            [CIRCUIT],
        ],
        [
            'P0820',
            each(['X-Y', 'X', 'Y'], 'Gear lever # position sensor'),
            [CIRCUIT],
        ],
        ['P0823', each('XY', 'Gear lever # position sensor'), [ERRATIC]],
        [
            'P0825 P0829',
            ['Gear lever push-pull switch', 'Shift from gear 5 to 6'],
            [FAULT],
        ],
        ['P0826', 'Up and down shift switch', SWITCH],
        ['P0830', each('AB', 'Clutch pedal switch #'), SWITCH],
        ['P0850', ['Park and neutral switch', 'Drive switch'], SWITCH],
        [
            'P0893',
            'Transmission',
            [
                'more than one gear engaged',
                'slipping',
                'shifts too quickly',
                'shifts too slowly',
                'fluid worn out',
            ],
        ],
        [
            'P0900 P0910 P0920 P0924 P0928',
            [
                'Clutch actuator A',
                'Gate select actuator',
                'Forward shift actuator',
                'Reverse shift actuator',
                'Shift lock solenoid A',
            ],
            ACTUATOR,
        ],
        [
            'P0904 P0914',
            ['Gate select position', 'Gear shift position'],
            [...SENSOR, 'control fault'],
        ],
        [
            'P0949',
            'Automated manual gearbox',
            ['learning not finished', ...SENSOR],
        ],
        ['P0955', 'Automated manual mode', SENSOR],
        ['P2711', 'Transmission', ['dropped out of gear unexpectedly']],
        [
            'P2775',
            ['Upshift switch', 'Downshift switch'],
            [RANGE, LOW, HIGH, ERRATIC],
        ],
        [
            'P2785',
            ['Clutch actuator', 'Gear shift actuator', 'Clutch A'],
            [TOO_HOT],
        ],
        [
            'P2788',
            ['Automated manual gearbox', 'Clutch A'],
            ['has run out of adjustment'],
        ],
        ['P2790', ['Gate select direction', 'Gear shift direction'], SWITCH],
    ];
}

export function transmissionFamilies() {
    return [
        ...hydraulicFamilies(),
        ...shiftingFamilies(),
        [
            'P0613',
            'Transmission computer',
            ['processor fault', 'does not match the engine computer'],
        ],
        [
            'P0700',
            'Transmission control',
            [ASKED_FOR_LAMP, RANGE, 'electrical fault'],
        ],
        [
            'P0704 P0790 P0818',
            [
                'Clutch switch',
                'Drive mode switch',
                'Driveline disconnect switch',
            ],
            [CIRCUIT],
        ],
        ['P0705', 'Gear selector sensor A', SENSOR],
        [
            'P0715 P2765',
            each('AB', 'Transmission input speed sensor #'),
            SPEED_SENSOR,
        ],
        [
            'P0720 P0725',
            ['Transmission output speed sensor', 'Engine speed input'],
            SPEED_SENSOR,
        ],
        [
            'P0737 P0860',
            [
                "Transmission computer's engine speed output",
                'Link to gear shift module A',
            ],
            SWITCH,
        ],
        [
            'P0791 P2745 P2749',
            each('ABC', 'Intermediate shaft speed sensor #'),
            SPEED_SENSOR,
        ],
        ['P0800', 'Transfer case control', [ASKED_FOR_LAMP]],
        ['P0802', "Transmission's line to the check-engine lamp", [OPEN]],
        [
            'P0819 P2784',
            [
                'Shift switch and gear selector',
                'Transmission input speed sensors A and B',
            ],
            [DISAGREE],
        ],
        [
            'P0836 P2771',
            ['Four-wheel drive switch', 'Four-wheel drive low-range switch'],
            SIGNAL,
        ],
        [
            'P0856 P0863',
            ['Traction control input', 'Link to the transmission computer'],
            SIGNAL,
        ],
        [
            'P0880 P0888',
            each(
                ['supply', 'relay monitor'],
                "Transmission computer's power #",
            ),
            SENSOR,
        ],
        ['P0885', "Transmission computer's power relay", OUTPUT],
        ['P0898', "Transmission's line to the check-engine lamp", LOW_HIGH],
        ['P2544', each('AB', 'Torque request signal #'), SIGNAL],
        ['P2637', each('AB', 'Torque feedback signal #'), SIGNAL],
    ];
}
