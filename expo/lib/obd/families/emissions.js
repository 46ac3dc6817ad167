import {
    ACTUATOR,
    banks,
    bankSensors,
    CIRCUIT,
    each,
    ERRATIC,
    FAULT,
    HIGH,
    LEVEL,
    LOW,
    LOW_HIGH,
    OPEN,
    OUTPUT,
    POOR,
    RANGE,
    SENSOR,
    SHORT,
    SIGNAL,
    STUCK_VALVE,
    SWITCH,
    TOO_HIGH,
    TOO_HOT,
    TOO_LOW,
    WEAK,
} from './vocabulary.js';

export function exhaustFamilies() {
    const temperature = (sensors) =>
        bankSensors('Exhaust temperature sensor', sensors);

    return [
        ['P0400', 'Exhaust recirculation (EGR) flow', LEVEL],
        ['P0403', 'Exhaust recirculation (EGR) control', [CIRCUIT, RANGE]],
        ['P0405', each('AB', 'Exhaust recirculation (EGR) sensor #'), LOW_HIGH],
        [
            'P0409 P0486',
            each('AB', 'Exhaust recirculation (EGR) sensor #'),
            [CIRCUIT],
        ],
        ['P0410', 'Secondary air system', [FAULT, 'wrong flow']],
        ['P0412', each('AB', 'Secondary air valve #'), [CIRCUIT, OPEN, SHORT]],
        ['P0418', each('AB', 'Secondary air control #'), [CIRCUIT]],
        [
            'P0420 P0430',
            banks('Catalytic converter'),
            [
                WEAK,
                `first stage's ${WEAK}`,
                `second stage's ${WEAK}`,
                `heated stage's ${WEAK}`,
                'heated stage too cold',
            ],
        ],
        [
            'P0425 P0435',
            bankSensors('Catalytic converter temperature sensor', '1'),
            SIGNAL,
        ],
        ['P0429 P0439', banks('Catalytic converter heater'), [OPEN]],
        ['P0470', 'Exhaust pressure sensor A', SENSOR],
        [
            'P0475',
            'Exhaust pressure valve A',
            [FAULT, RANGE, LOW, HIGH, ERRATIC],
        ],
        ['P0487', 'Exhaust recirculation (EGR) throttle', [OPEN, RANGE]],
        [
            'P0489 P2141',
            each(['control', 'throttle'], 'Exhaust recirculation (EGR) #'),
            LOW_HIGH,
        ],
        ['P0544 P2031 P0547 P2034', temperature('12'), SWITCH],
        ['P2080 P2084 P2082 P2086', temperature('12'), [RANGE, ERRATIC]],
        [
            'P2143 P2425',
            each(['vent', 'cooling valve'], 'Exhaust recirculation (EGR) #'),
            OUTPUT,
        ],
        ['P2169', 'Exhaust pressure regulator vent solenoid', OUTPUT],
        ['P2257', each('AB', 'Secondary air control #'), LOW_HIGH],
        ['P2413', 'Exhaust recirculation (EGR)', [POOR]],
        ['P2423', banks('Hydrocarbon trap'), [WEAK]],
        ['P2428', banks('Exhaust gas'), [TOO_HOT]],
        [
            'P242A P246E P2473',
            [temperature('3')[0], ...temperature('4')],
            SENSOR,
        ],
        ['P2430', banks('Secondary air flow or pressure sensor'), SENSOR],
        ['P2440', banks('Secondary air valve'), STUCK_VALVE],
        ['P2444', banks('Secondary air pump'), ['stuck on', 'stuck off']],
        ['P2448', banks('Secondary air flow'), [TOO_HIGH]],
        ['P0491', banks('Secondary air flow'), [TOO_LOW]],
        [
            'P245A',
            'Exhaust recirculation (EGR) cooler bypass (bank 1)',
            ACTUATOR,
        ],
        ['P2466', temperature('3')[1], SIGNAL],
        ['P2478', temperature('12').slice(0, 2), ['reading out of range']],
        ['P2480', temperature('5'), [...OUTPUT, RANGE, ERRATIC]],
        [
            'P2567',
            each(['temperature', 'wear'], 'Ozone catalyst # sensor'),
            SENSOR,
        ],
        ['P2577', 'Ozone catalyst', [WEAK]],
    ];
}

export function aftertreatmentFamilies() {
    const fluid = (part) => `Exhaust fluid (DEF) ${part}`;
    const nox = (part) => [`${part} (bank 1, sensor 1)`, `${part} (bank 2)`];

    return [
        [
            'P2000',
            [...banks('NOx trap'), ...banks('Particulate filter')],
            [WEAK],
        ],
        [
            'P2037',
            [fluid('air pressure sensor A'), fluid('temperature sensor A')],
            SENSOR,
        ],
        [
            'P2047',
            [
                ...banks(fluid('injector 1')),
                ...banks(fluid('injector 2')),
                fluid('air pump'),
                fluid('supply control'),
            ],
            OUTPUT,
        ],
        ['P204A', fluid('pressure sensor'), SENSOR],
        ['P204F', fluid('system (bank 1)'), [POOR]],
        ['P207F', fluid('quality'), ['out of range']],
        ['P20B9', each('AB', fluid('heater #')), ACTUATOR],
        [
            'P20E6',
            [fluid('air pressure'), fluid('pressure')],
            [TOO_LOW, TOO_HIGH],
        ],
        [
            'P20EC',
            ['NOx catalyst (bank 1)', 'NOx pre-catalyst (bank 1)'],
            [TOO_HOT],
        ],
        [
            'P20EE',
            ['NOx catalyst (bank 1)', 'NOx pre-catalyst (bank 1)'],
            [WEAK],
        ],
        ['P2200 P2213', nox('NOx sensor'), SENSOR],
        ['P2205 P2218', nox('NOx sensor heater'), OUTPUT],
        ['P2208 P2221', nox('NOx sensor heater monitor'), SENSOR],
        ['P242F', 'Particulate filter (bank 1)', ['clogged with ash']],
        [
            'P244A P2464',
            banks('Pressure drop across the particulate filter'),
            [TOO_LOW, TOO_HIGH],
        ],
        [
            'P244C',
            banks('Exhaust temperature for burning off the particulate filter'),
            [TOO_LOW, TOO_HIGH],
        ],
        [
            'P2452 P245E',
            each('AB', 'Particulate filter pressure sensor #'),
            SENSOR,
        ],
        [
            'P2458',
            'Particulate filter burn-off (bank 1)',
            ['duration out of limits', 'frequency out of limits'],
        ],
        ['P2463', 'Particulate filter (bank 1)', ['clogged with soot']],
        ['P2697', 'Exhaust fuel injector A', [OPEN, POOR, LOW]],
    ];
}

export function vaporFamilies() {
    return [
        [
            'P0440',
            'Fuel vapor system',
            [FAULT, 'wrong purge flow', 'small leak'],
        ],
        [
            'P0443',
            ['Fuel vapor purge valve', 'Fuel vapor vent control'],
            [CIRCUIT, OPEN, SHORT],
        ],
        ['P0449', 'Fuel vapor vent valve', [OPEN]],
        [
            'P0450 P0465 P2024',
            each(
                ['pressure', 'purge flow', 'temperature'],
                'Fuel vapor # sensor',
            ),
            SENSOR,
        ],
        [
            'P0455',
            'Fuel vapor system',
            [
                'large leak',
                'very small leak',
                'leak, as from a loose or missing fuel cap',
            ],
        ],
        [
            'P0458 P0498',
            ['Fuel vapor purge valve', 'Fuel vapor vent valve'],
            LOW_HIGH,
        ],
        ['P0496', 'Fuel vapor purge flow', [TOO_HIGH, TOO_LOW]],
        [
            'P2400 P2418',
            ['Fuel vapor leak-test pump', 'Fuel vapor switching valve'],
            OUTPUT,
        ],
        ['P2403', 'Fuel vapor leak-test pump monitor', [...ACTUATOR, ERRATIC]],
        ['P2408', 'Fuel cap sensor', SENSOR],
        ['P2421', 'Fuel vapor vent valve', STUCK_VALVE],
        [
            'P2450',
            'Fuel vapor switching valve',
            [`stuck open or ${POOR}`, 'stuck closed'],
        ],
    ];
}
