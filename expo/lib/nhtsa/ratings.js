import { AppError } from '../errors/app-error.js';
import { askUnderEveryName } from './ask-under-every-name.js';
import { readText } from './wire-values.js';

const DRIVE_PATTERNS = {
    AWD: /\b(AWD|4WD|4x4)\b/i,
    '4WD': /\b(AWD|4WD|4x4)\b/i,
    FWD: /\b(FWD|2WD)\b/i,
    RWD: /\b(RWD|2WD|4x2)\b/i,
    '2WD': /\b([FR2]WD|4x2)\b/i,
};

/** Null is "Not Rated", which is never zero stars. */
function readStars(value) {
    return /^[1-5]$/.test(readText(value)) ? Number(value) : null;
}

function normalizeRating(row) {
    // Before 2011 there are ratings by seat, but no overall ones.
    function crashTest(name, overall, driver, passenger) {
        const bySeat = [
            { name: `${name}, driver`, stars: readStars(driver) },
            { name: `${name}, passenger`, stars: readStars(passenger) },
        ];

        return !readStars(overall) && bySeat.some(({ stars }) => stars)
            ? bySeat
            : [{ name, stars: readStars(overall) }];
    }

    return {
        id: row.VehicleId,
        description:
            readText(row.VehicleDescription) ?? `Version ${row.VehicleId}`,
        tests: [
            { name: 'Overall', stars: readStars(row.OverallRating) },
            ...crashTest(
                'Front crash',
                row.OverallFrontCrashRating,
                row.FrontCrashDriversideRating,
                row.FrontCrashPassengersideRating,
            ),
            ...crashTest(
                'Side crash',
                row.OverallSideCrashRating,
                row.SideCrashDriversideRating,
                row.SideCrashPassengersideRating,
            ),
            {
                name: 'Rollover',
                stars:
                    readStars(row.RolloverRating) ??
                    readStars(row.RolloverRating2),
            },
        ],
    };
}

function contradicts({ description }, { doors, driveType }) {
    const ratedDoors = description.match(/\b(\d)[ -]DR\b/i)?.[1];
    const namesDrive = Object.values(DRIVE_PATTERNS).some((pattern) =>
        pattern.test(description),
    );

    return (
        (doors && ratedDoors && Number(ratedDoors) !== doors) ||
        (namesDrive && DRIVE_PATTERNS[driveType]?.test(description) === false)
    );
}

/** `matchingId` is the one rated body and drive that fits the car, or null when the buyer has to choose. */
export async function findRatings(search) {
    const { nhtsa, vehicle } = search;
    const { rows, gap } = await askUnderEveryName(search, {
        topic: 'ratings',
        // Unlike the recall list, the list of rated models is the service's own index.
        ask: (name) => (name.isListed ? nhtsa.listRatedVariants(name) : []),
        idField: 'VehicleId',
    });
    const ratings = (
        await Promise.all(rows.map((row) => nhtsa.listRatings(row.VehicleId)))
    ).flat();

    if (ratings.length !== rows.length) {
        throw new AppError('nhtsa_unreadable');
    }

    const variants = ratings.map(normalizeRating);
    const fitting = variants.filter(
        (variant) => !contradicts(variant, vehicle),
    );

    return {
        variants,
        matchingId: fitting.length === 1 ? fitting[0].id : null,
        gap,
    };
}
