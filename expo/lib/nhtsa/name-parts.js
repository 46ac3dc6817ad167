import { joinKnown } from '../format/text.js';
import {
    ENDINGS_BY_POWERTRAIN,
    MAKE_ALIASES,
    MODEL_ALIASES,
    VERSION_ENDING,
    WORDS_BY_FIELD,
    WORDS_BY_POWERTRAIN,
    WORDS_FOR_ANOTHER_CAR,
    WORDS_FOR_ANY_CAR,
} from './name-vocabulary.js';

const BRACKETED_NOTE = / ?\(.*\)/;
const WEIGHT_CLASSES = {
    '1/2 TON': '1500',
    '3/4 TON': '2500',
    '1 TON': '3500',
};

export function squash(name) {
    return name.replace(/[^A-Z0-9]/g, '');
}

/** Makers disagree on what is a series and what is a trim, so the two are read as one. */
function readGrade({ series, trim }) {
    const grade = joinKnown([series, trim], ' / ') ?? '';

    return grade
        .toUpperCase()
        .replace(/\b(1\/2|3\/4|1) TON\b/g, (tons) => WEIGHT_CLASSES[tons])
        .replace(/(\d\d) (?=[SE]\b)| (?=TURISMO)/g, '$1');
}

function listModels(model) {
    const names = model.replace(BRACKETED_NOTE, '').split(/ ?\/ ?/);
    const parents = names.map((name) => name.replace(VERSION_ENDING, ''));
    const aliases = MODEL_ALIASES.map(([pattern, alias]) =>
        model.replace(pattern, alias),
    );

    return [model, ...names, ...parents, ...aliases];
}

/** A lettered family (C-Class, RX) is filed by the badge on its trunk (C300, RX 350). */
function listBadges(family, grade) {
    const badge = new RegExp(
        `(?:^|[ /,(])(${family}[A-Z]?)? ?(\\d{2,3}[A-Z]{0,2})(?![\\w.])`,
        'g',
    );

    return [...grade.matchAll(badge)].flatMap(
        ([, letters = family, number]) => [
            `${letters}${number}`,
            `${letters} ${number}`,
            `${letters}${number.replace(/(S|SE|L)$/, '')}`,
        ],
    );
}

/** BMW files by series and drive, MINI by engine line, and Porsche by trim. */
function listMakersNames({ make, trim }, model, grade) {
    const series = grade.match(/\b(\d)-SERIES\b/);
    const line = grade
        .replace('JOHN COOPER WORKS', 'JCW')
        .match(/\b(COOPER( SE?)?|JCW)\b/);

    return [
        make === 'PORSCHE' &&
            trim &&
            `${model} ${trim.split(' / ')[0].toUpperCase()}`,
        series && `${series[1]} SERIES`,
        grade.includes('XDRIVE') &&
            model.replace(/^(M?\d{3}L?)([ID])$/, '$1X$2'),
        line &&
            (/^(HARDTOP|COOPER)/.test(model) ? line[1] : `${line[1]} ${model}`),
    ].filter(Boolean);
}

function listFittingWords(vehicle, text) {
    const ownWords = text
        .split(/[\s/,()]+/)
        .map(squash)
        .filter((word) => word && !WORDS_FOR_ANOTHER_CAR.includes(word));
    const fieldWords = Object.entries(WORDS_BY_FIELD).flatMap(
        ([field, options]) =>
            options
                .filter(
                    ([pattern]) =>
                        !vehicle[field] || pattern.test(vehicle[field]),
                )
                .flatMap(([, words]) => words),
    );

    return [
        ...new Set([
            ...ownWords,
            ...fieldWords,
            ...WORDS_BY_POWERTRAIN[vehicle.powertrain ?? 'combustion'],
            ...WORDS_FOR_ANY_CAR,
        ]),
    ];
}

export function listMakeNames(vehicle) {
    const description =
        `${vehicle.make} ${vehicle.model} ${readGrade(vehicle)}`.toUpperCase();

    return [
        vehicle.make.toUpperCase(),
        ...MAKE_ALIASES.filter(([pattern]) => pattern.test(description)).map(
            ([, make]) => make,
        ),
    ];
}

/**
 * What a name for this car is made of: `prefixes`, one of its `stems`, then `words` that are true of it.
 * `spellings` are worth asking for even when NHTSA's own list leaves them out.
 */
export function listNameParts(vehicle) {
    const model = vehicle.model.toUpperCase();
    const grade = readGrade(vehicle);
    const models = listModels(model);
    const parent = model
        .replace(BRACKETED_NOTE, '')
        .replace(VERSION_ENDING, '');
    const family = parent.match(/^(?:AMG )?([A-Z]{1,3})(-CLASS)?$/)?.[1];
    const weightClass = /\d/.test(parent)
        ? null
        : `${model} ${grade}`.match(/\b[1-6]500/)?.[0];
    const numbered = [
        ...(family ? listBadges(family, grade) : []),
        ...(weightClass ? [`${parent} ${weightClass}`] : []),
    ];
    const electrified = ENDINGS_BY_POWERTRAIN.filter(
        ([powertrain]) => powertrain === vehicle.powertrain,
    ).map(([, ending]) => `${parent} ${ending}`);
    const spellings = [
        ...new Set([
            ...models,
            ...numbered,
            ...listMakersNames(vehicle, model, grade),
            ...electrified,
        ]),
    ];

    return {
        spellings,
        hasVersionNumber: numbered.length > 0,
        prefixes: [
            'REDUNDANT',
            'NEW',
            squash(vehicle.make.toUpperCase()),
            ...['AMG', 'MAYBACH'].filter((prefix) => grade.includes(prefix)),
        ],
        stems: [...spellings, family].filter(Boolean).map(squash),
        words: listFittingWords(
            vehicle,
            `${model.slice(parent.length)} ${grade}`,
        ),
    };
}
