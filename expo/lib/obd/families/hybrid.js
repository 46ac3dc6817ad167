import {
    ACTUATOR,
    ASKED_FOR_LAMP,
    CIRCUIT,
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
    STUCK_OFF_ON,
    TOO_HOT,
    TOO_LOW,
    VOLTAGE,
} from './vocabulary.js';

export function hybridFamilies() {
    const machines = (part) =>
        each(
            ['Drive motor A', 'Drive motor B', 'Generator'],
            `# ${part}`.trim(),
        );
    const contactors = each(
        ['positive', 'negative', 'precharge'],
        'Drive battery # contactor',
    );

    return [
        ['P0A00', 'Motor electronics coolant temperature sensor A', SENSOR],
        ['P0A05 P0B38', each('AB', 'Motor electronics coolant pump #'), OUTPUT],
        ['P0A08', 'DC/DC converter status', [CIRCUIT, LOW]],
        ['P0A0A', 'High-voltage interlock A', SENSOR],
        ['P0A0F', 'Engine did not start when the hybrid system asked'],
        ['P0A10', 'DC/DC converter status', [HIGH]],
        ['P0A11', 'DC/DC converter enable line', OUTPUT],
        ['P0A14 P0AB6', each('AB', 'Active engine mount #'), OUTPUT],
        ['P0A17', 'Motor torque sensor', [CIRCUIT, RANGE, LOW]],
        [
            'P0A1A P0A1D P0A1E P0AFC',
            each(
                [
                    'Generator',
                    'Hybrid powertrain',
                    'Starter-generator',
                    'Drive battery sensor',
                ],
                '# module',
            ),
            [FAULT],
        ],
        ['P0A20', 'Motor torque sensor', [HIGH, ERRATIC]],
        ['P0A22', 'Generator torque sensor', SENSOR],
        ['P0A2A P0A30 P0A36', machines('temperature sensor'), SENSOR],
        ['P0A2F P0A35 P0A3B', machines(''), [TOO_HOT]],
        ['P0A3C', machines('inverter'), [TOO_HOT]],
        ['P0A3F', machines('position sensor'), [...SENSOR, 'speed too high']],
        ['P0A51', machines('current sensor'), SIGNAL],
        [
            'P0A5D',
            machines('phase').flatMap((phase) =>
                each('UVW', `${phase} # current`),
            ),
            LEVEL,
        ],
        ['P0A78', machines('inverter'), [POOR]],
        [
            'P0A7B P0AC4',
            ['Drive battery module', 'Hybrid powertrain module'],
            [ASKED_FOR_LAMP],
        ],
        [
            'P0A7C P0AF7',
            ['Motor electronics', '14-volt power module'],
            [TOO_HOT],
        ],
        [
            'P0A7D',
            'Drive battery',
            ['charge too low', TOO_HOT, 'has deteriorated', 'needs replacing'],
        ],
        [
            'P0A81 P0A96 P0ACF',
            each('123', 'Drive battery cooling fan #'),
            [OPEN, ...STUCK_OFF_ON, LOW, HIGH],
        ],
        ['P0A86', '14-volt power module current sensor A', SENSOR],
        ['P0A8B', '14-volt power module voltage', VOLTAGE],
        [
            'P0A8F',
            [
                '14-volt power module',
                ...machines(''),
                'Inverter A cooling',
                'DC/DC converter A',
            ],
            [POOR],
        ],
        ['P0A95', 'High-voltage fuse A', [FAULT]],
        [
            'P0A9B P0AC5 P0ACA P0AE8',
            each('ABCD', 'Drive battery temperature sensor #'),
            SENSOR,
        ],
        [
            'P0AA0 P0AA3 P0AE1',
            contactors,
            [CIRCUIT, 'stuck closed', 'stuck open'],
        ],
        [
            'P0AA6',
            'Drive battery',
            ['high voltage is not isolated from the body'],
        ],
        [
            'P0AA7',
            [
                'Drive battery isolation sensor',
                ...each('AB', 'Drive battery air temperature sensor #'),
            ],
            SENSOR,
        ],
        ['P0AB9', 'Hybrid system', [POOR]],
        [
            'P0ABA',
            [
                'Drive battery pack voltage sensor A',
                'Drive battery current sensor A',
            ],
            SENSOR,
        ],
        [
            'P0AD4 P0AFD',
            ['Drive battery airflow', 'Drive battery temperature'],
            [TOO_LOW],
        ],
        ['P0AD5', 'Drive battery airflow valve A', ACTUATOR],
        ['P0AD9 P0ADD P0AE4', contactors, ACTUATOR],
        [
            'P0AED',
            each('AB', 'Drive motor inverter temperature sensor #'),
            SENSOR,
        ],
        ['P0AF8', 'Drive battery voltage', VOLTAGE],
        [
            'P0AFE',
            [
                'Drive battery voltage for stepping up',
                'System voltage for stepping down',
            ],
            [TOO_LOW],
        ],
        ['P0B33', 'High-voltage service plug', [...SIGNAL, 'open']],
        [
            'P0B3B',
            each(
                'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
                'Drive battery voltage sensor #',
            ),
            SENSOR,
        ],
        [
            'P0BBD',
            'Drive battery voltages',
            ['uneven beyond their limit', 'uneven'],
        ],
    ];
}
