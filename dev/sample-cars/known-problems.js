// Made up for the sample Civic, in the form that NHTSA sends.

const TOPICS = [
    ['POWER TRAIN', 'The transmission shudders when pulling away.'],
    ['STEERING', 'The steering feels sticky at highway speed.'],
    ['POWER TRAIN,ENGINE', 'The car lost power on a hill.'],
    ['AIR BAGS', 'The airbag lamp stays on.'],
    ['POWER TRAIN', 'There is a delay before reverse engages.'],
    [
        'ELECTRICAL SYSTEM,STEERING',
        'Power steering cut out, and came back after a restart.',
    ],
    ['SERVICE BRAKES, HYDRAULIC', 'The brake pedal sinks at a long stop.'],
];

export function makeComplaints(count) {
    return Array.from({ length: count }, (_, index) => {
        const [components, summary] = TOPICS[index % TOPICS.length];

        return {
            odiNumber: 90_000_000 + index,
            components,
            summary: `Sample complaint. ${summary}`,
            dateComplaintFiled: `0${1 + (index % 9)}/${13 + (index % 15)}/${2016 + (index % 10)}`,
            crash: index % 14 === 0,
            fire: index % 60 === 5,
            numberOfInjuries: index % 28 === 0 ? 1 : 0,
            numberOfDeaths: 0,
        };
    });
}

export const CIVIC_RATINGS = [
    {
        VehicleId: 9001,
        VehicleDescription: '2015 Honda Civic 2 DR FWD',
        OverallRating: '4',
        OverallFrontCrashRating: '4',
        OverallSideCrashRating: 'Not Rated',
        RolloverRating: '4',
    },
    {
        VehicleId: 9002,
        VehicleDescription: '2015 Honda Civic 4 DR FWD',
        OverallRating: '5',
        OverallFrontCrashRating: '4',
        OverallSideCrashRating: '5',
        RolloverRating: '4',
    },
];
