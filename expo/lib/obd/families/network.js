import { each, FAULT, POOR } from './vocabulary.js';

/** A comma-separated run of modules, as parts. A blank skips a code. */
function modules(names) {
    return names
        .split(',')
        .map((name) => (name.trim() ? `${name.trim()} module` : null));
}

function lostContact() {
    return [
        [
            'U0100',
            modules(`Engine A, Transmission, Transfer case, Gear shift A, Cruise control, Fuel injector, Glow plug 1, Throttle A,
            Alternative fuel, Fuel pump A, Drive motor A, Drive battery A, Drive battery B, Emissions data, Four-wheel drive clutch,
            Engine B, Coolant temperature, Power take-off, Fuel additive, Fuel cell, Starter-generator, Anti-lock brake (ABS),
            Stability control, Yaw sensor, Lateral acceleration sensor, Multi-axis acceleration sensor, Steering angle sensor,
            Tire pressure, Parking brake, Brake system, Steering effort, Power steering, Suspension A, Active roll, , , ,
            Trailer brake, All-terrain, Suspension B, Body`),
        ],
        ['U0141', each('ABCDE', 'Body module #')],
        [
            'U0151',
            modules(`Airbag, Left side airbag, Right side airbag, Seat occupant sensing, Instrument cluster, Information display A,
            Information display B, Head-up display, Parking assist A, Warning chime, Compass, Navigation display, Navigation,
            Climate, Rear climate, Auxiliary heater, Immobilizer, Security, Sunroof`),
        ],
        ['U0170', each('ABCDEFGHIJ', 'Airbag system sensor #')],
        [
            'U0180',
            modules(
                'Automatic lighting, Headlamp leveling, Front lighting, Rear lighting, Radio, Antenna, Amplifier A',
            ),
        ],
        ['U0187', each('ABCD', 'Disc player #')],
        [
            'U0191',
            modules(
                'Television, Personal computer, Digital audio A, Digital audio B, Subscription radio, Rear entertainment, Telephone, Telematics',
            ),
        ],
        [
            'U0199',
            [
                ...each('ABCDEFG', 'Door module #'),
                ...modules('Folding top, Moving roof'),
                ...each('ABCD', 'Seat module #'),
            ],
        ],
        [
            'U0212',
            [
                ...modules('Steering column, Mirror A, Remote function'),
                ...each('ABCDEFG', 'Door switch #'),
                ...each('ABCDEFG', 'Window motor #'),
            ],
        ],
        [
            'U0229',
            modules(`Heated steering wheel, Tailgate, Rain sensor, Blind-spot A, , Driver memory, Front distance sensor, Column lock,
            Digital audio C, Digital audio D, Anti-trap A, Anti-trap B, Headlamp A, Headlamp B, Parking assist B, Running board A, ,
            Seat E, Seat F, Remote accessory, , Impact sensing, Running board B, , Accessory interface, Remote start, Front display,
            Front controls, Front controls and display, Radio transceiver, Special-purpose vehicle, Seat switch A, Seat switch B,
            Amplifier B, Speech recognition`),
        ],
        [
            'U0287',
            modules(`Transmission fluid pump, DC/AC converter A, DC/AC converter B, , Gear shift B, Drive motor B, Hybrid powertrain,
            Powertrain monitor, AC/AC converter, AC/DC converter A, AC/DC converter B, DC/DC converter A, DC/DC converter B`),
        ],
    ].map((family) => [...family, ['contact lost']]);
}

export function networkFamilies() {
    const buses = [
        ...each(['High', 'Medium', 'Low'], '#-speed CAN bus'),
        ...each('ABCDE', 'Data bus #'),
    ];
    const wireFaults = ['plus', 'minus'].flatMap((wire) =>
        each(['open', 'reads low', 'reads high'], `${wire} wire #`),
    );
    const coreModules =
        modules(`Engine, Transmission, Transfer case, Gear shift A, Cruise control, Fuel injector, Glow plug 1, Throttle,
        Alternative fuel, Fuel pump, Drive motor, Drive battery A, Drive battery B, Four-wheel drive clutch, Anti-lock brake (ABS),
        Stability control, Parking brake, Brake system, Steering effort, Power steering, Suspension A, Body, Instrument cluster,
        Climate, Auxiliary heater, Immobilizer, Security, Steering angle sensor, Steering column, Tire pressure, Body A,
        Multi-axis acceleration sensor`);
    const invalid = ['sent invalid data'];

    return [
        [
            'U0001',
            buses,
            [FAULT, POOR, ...wireFaults, 'wires shorted together'],
        ],
        ['U0073', each('AB', 'Data bus #'), ['switched off']],
        ...lostContact(),
        [
            'U0300',
            ['Control module', ...coreModules],
            ['software does not match'],
        ],
        [
            'U0333',
            modules('Gear shift B, Radio, Drive battery sensor, Airbag'),
            ['software does not match'],
        ],
        [
            'U0401',
            [
                ...coreModules,
                ...modules(
                    'Front distance sensor, Active roll, , , , Trailer brake, All-terrain, , Emissions data, Engine B',
                ),
            ],
            invalid,
        ],
        [
            'U0443',
            [
                ...each('BCDE', 'Body module #'),
                ...each('ABCDE', 'Gateway module #'),
                ...modules(
                    'Airbag, , , Seat occupant sensing, Coolant temperature',
                ),
            ],
            invalid,
        ],
        ['U0471', each('ABCDEFGHI', 'Airbag system sensor #'), invalid],
    ];
}
