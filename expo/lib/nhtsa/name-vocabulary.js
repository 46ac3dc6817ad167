// Words that NHTSA puts after a model's name, without spaces or punctuation.

export const WORDS_FOR_ANY_CAR = [
    'SD',
    'SUPERDUTY',
    'HD',
    'NA',
    'SAV',
    'CLASS',
    'EARLYRELEASE',
    'LATERRELEASE',
];

export const WORDS_BY_POWERTRAIN = {
    combustion: ['GAS', 'GASOLINE', 'ICE'],
    mildHybrid: ['GAS', 'MHEV', 'MILDHYBRID', 'EASSIST'],
    hybrid: ['HYBRID', 'SPORTHYBRID', 'HEV', 'H'],
    plugInHybrid: [
        'HYBRID',
        'PLUGIN',
        'PHEV',
        '4XE',
        'ENERGI',
        'PRIME',
        'RECHARGE',
        'ETRON',
        'E',
        'H',
    ],
    electric: [
        'EV',
        'BEV',
        'ELECTRIC',
        'ELECTRIFIED',
        'ETRON',
        'LIGHTNING',
        'RECHARGE',
        'E',
    ],
    fuelCell: ['FUELCELL', 'FCEV', 'FCV', 'EV'],
};

/** Common enough to ask for even when NHTSA's own list leaves them out. */
export const ENDINGS_BY_POWERTRAIN = [
    ['hybrid', 'HYBRID'],
    ['plugInHybrid', 'HYBRID'],
    ['plugInHybrid', 'PLUG-IN HYBRID'],
    ['plugInHybrid', 'PHEV'],
];

/** By decoded field: the words that fit a value. When the field is unknown, any of them may fit. */
export const WORDS_BY_FIELD = {
    bodyClass: [
        [/Sedan/, ['SEDAN', '4DR']],
        [/Coupe/, ['COUPE', 'KOUP', '2DR']],
        [
            /Convertible|Roadster/,
            ['CONVERTIBLE', 'CABRIOLET', 'CABRIO', 'ROADSTER'],
        ],
        [/Hatchback/, ['HATCHBACK', 'HATCH', 'SPORTBACK', '5DR']],
        [/Wagon/, ['WAGON', 'AVANT']],
        [/SUV/, ['SUV']],
        [/van/i, ['VAN', 'CARGO', 'PASSENGER']],
        [/Incomplete/, ['INCOMPLETE', 'CUTAWAY', 'CHASSIS', 'CAB', 'VAN']],
    ],
    cab: [
        [/Regular/, ['REGULARCAB']],
        [
            /Extra|Extended/,
            [
                'SUPERCAB',
                'EXTENDEDCAB',
                'DOUBLECAB',
                'QUADCAB',
                'KINGCAB',
                'ACCESSCAB',
            ],
        ],
        [
            /Crew|Mega/,
            ['SUPERCREW', 'CREWCAB', 'CREWMAX', 'DOUBLECAB', 'MEGACAB'],
        ],
    ],
    driveType: [
        [
            /AWD|4WD/,
            ['AWD', '4WD', '4X4', '4MATIC', 'ALL4', 'QUATTRO', 'XDRIVE'],
        ],
        [/FWD|2WD/, ['FWD', '2WD']],
        [/RWD|2WD/, ['RWD', '2WD']],
    ],
    fuelType: [[/Diesel/, ['DIESEL', 'TDI']]],
};

/** These make another car of a name even where they are also a trim: a Rogue Sport is no Rogue. */
export const WORDS_FOR_ANOTHER_CAR = [
    'SPORT',
    'CONNECT',
    'CROSS',
    'CITY',
    'SELECT',
    'MACH',
    'EVOQUE',
    'VELAR',
];

/** A model that ends in one of these is a version, often filed under its parent. */
export const VERSION_ENDING =
    / (EL|MAX|L|XL|XD|ESV|EXT|JK|HD|LD|LTD|LIMITED|UNLIMITED|CLASSIC|SI|TYPE R|N|[1-5]500|CHASSIS CAB|HATCHBACK|SEDAN|COUPE|CONVERTIBLE|WAGON|SUV|MPV|PLUG-IN|(PLUG-IN )?HYBRID|ELECTRIC)$/;

/** Oddities that no rule reaches: a decoded model, and what else it is filed as. */
export const MODEL_ALIASES = [
    [/^(?:GOLF|COROLLA|JETTA) (GTI|MATRIX|GLI)$/, '$1'],
    [/^(?:NISSAN|SCION|NEW) (.+)$/, '$1'],
    [/^(.+) CROSS COUNTRY$/, '$1CC'],
    [/^F-[2-7]50$/, '$& SD'],
    [/^F-[2-7]50$/, '$& SUPER DUTY'],
    [/^C40$/, 'C40BEV'],
    [/^SUPRA$/, 'GR SUPRA'],
    [/^CAPRICE POLICE VEHICLE$/, 'CAPRICE POLICE PURSUIT'],
    [/^SS$/, 'CHEVEROLET SS'],
];

/** A decoded make and model, and the other make it can be filed under. */
export const MAKE_ALIASES = [
    [/^MERCEDES-BENZ /, 'MERCEDES BENZ'],
    [/^MERCEDES-BENZ .*MAYBACH/, 'MERCEDES-MAYBACH'],
    [/^RAM \d/, 'DODGE'],
    [/^TOYOTA SCION /, 'SCION'],
    [/^VOLVO TRUCK /, 'VOLVO'],
];
