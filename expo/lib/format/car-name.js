import { joinKnown, toTitleCase } from './text.js';

const VIN_ENDING_LENGTH = 6;
const OWN_SPELLINGS = [
    'AM General',
    'BrightDrop',
    'Geo',
    'Kia',
    'McLaren',
    'MINI',
    'Ram',
    'VinFast',
];

export function formatMake(make) {
    const capitals = make.toUpperCase();
    const isAcronym = make.length <= 3;

    return (
        OWN_SPELLINGS.find((spelling) => spelling.toUpperCase() === capitals) ??
        (isAcronym ? capitals : toTitleCase(make))
    );
}

export function formatCarName(identity) {
    return identity?.make
        ? joinKnown([identity.year, formatMake(identity.make), identity.model])
        : 'Unidentified vehicle';
}

export function vinEnding(vin) {
    return vin.slice(-VIN_ENDING_LENGTH);
}

export function formatVinEnding(vin) {
    return `VIN ending ${vinEnding(vin)}`;
}
