import { listNameParts, squash } from './name-parts.js';
import {
    WORDS_BY_POWERTRAIN,
    WORDS_FOR_ANOTHER_CAR,
} from './name-vocabulary.js';

const MAX_NAMES = 8;
const CUT_NAME_LENGTH = 25;
// Chassis codes, seats and roof heights tell versions apart, never cars.
const EQUIPMENT_NOTE =
    /\([^)]*\d[^)]*\)| (WITH |WITHOUT |W\/|(HIGH|MEDIUM|LOW) ROOF).*/g;
const RULED_OUT = [...WORDS_FOR_ANOTHER_CAR, ...WORDS_BY_POWERTRAIN.electric];

function essenceOf(listedModel) {
    return squash(listedModel.replace(EQUIPMENT_NOTE, ''));
}

/** NHTSA cuts long names, so the last word of one may be a stump. */
function readingsOf(listedModel) {
    return listedModel.length === CUT_NAME_LENGTH
        ? [listedModel, listedModel.replace(/ \S*$/, '')]
        : [listedModel];
}

/** Whether the model is also filed by version (C 300, 911 CARRERA) when the decode does not say which this is. */
function hasUndecidedVersion({ parts, otherModels, isListed }) {
    const letterStems = parts.stems.filter((stem) => !/\d/.test(stem));
    const isNumberedVersion = (model) =>
        letterStems.includes(squash(model).match(/^([A-Z]+)\d{2}/)?.[1]);
    const isTrimVersion = (model) =>
        parts.spellings.some(
            (spelling) =>
                model.startsWith(`${spelling} `) &&
                !model
                    .slice(spelling.length)
                    .split(' ')
                    .some((word) => RULED_OUT.includes(squash(word))),
        );

    return otherModels.some((model) =>
        isNumberedVersion(model)
            ? !parts.hasVersionNumber
            : !isListed && isTrimVersion(model),
    );
}

/**
 * Picks the `{ make, model }` names to ask under, from NHTSA's listed names and our own spellings.
 * A wrong name gets the same reply as a car with no records, so `isExhaustive` says whether any doubt is left.
 */
export function selectNames(vehicle, listedNames) {
    const parts = listNameParts(vehicle);
    const thisCar = new RegExp(
        `^(${parts.prefixes.join('|')})*(${parts.stems.join('|')})(${parts.words.join('|')})*$`,
    );
    const names = new Map();
    const otherModels = [];

    for (const listed of listedNames) {
        const model = listed.model.toUpperCase();

        if (
            readingsOf(model).some((reading) =>
                thisCar.test(essenceOf(reading)),
            )
        ) {
            names.set(`${listed.make}/${model}`, {
                make: listed.make,
                model,
                isListed: true,
            });
        } else {
            otherModels.push(model);
        }
    }

    const listedCount = names.size;
    const hasOwnVersion = [...names.values()].some(
        ({ model }) => !parts.stems.includes(essenceOf(model)),
    );
    const isUndecided =
        !hasOwnVersion &&
        hasUndecidedVersion({ parts, otherModels, isListed: listedCount > 0 });
    const make = vehicle.make.toUpperCase();

    for (const model of parts.spellings.filter(
        (spelling) => !names.has(`${make}/${spelling}`),
    )) {
        names.set(`${make}/${model}`, { make, model, isListed: false });
    }

    return {
        names: [...names.values()].slice(0, MAX_NAMES),
        isExhaustive: listedCount <= MAX_NAMES && !isUndecided,
    };
}
