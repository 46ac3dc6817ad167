// Campaign numbers and dates are NHTSA's public record. The wording is ours, and the lists are not complete.

function recall(
    campaign,
    date,
    component,
    [summary, consequence, remedy],
    flags = { parkIt: false, parkOutSide: false },
) {
    return {
        NHTSACampaignNumber: campaign,
        ReportReceivedDate: date,
        Component: component,
        Summary: summary,
        Consequence: consequence,
        Remedy: remedy,
        ...flags,
    };
}

export const F250_RECALLS = [
    recall('16V246000', '26/04/2016', 'TIRES:SIDEWALL', [
        'Some tires were damaged on their inner wall as the truck was built.',
        'A weakened tire can lose its air or burst at speed.',
        'Dealers check all four tires and replace damaged ones at no cost.',
    ]),
    recall(
        '20E090000',
        '10/12/2020',
        'STEERING',
        [
            'A steering stabilizer sold as an accessory can jam inside.',
            'The driver may be unable to turn the wheel.',
            'Its maker supplies a new stabilizer at no cost.',
        ],
        {},
    ),
    recall(
        '25V572000',
        '04/09/2025',
        'BACK OVER PREVENTION: SENSING SYSTEM: CAMERA',
        [
            'The backup camera can show a warped picture, or none.',
            'The driver may not see someone behind the truck.',
            'Dealers check the camera and replace it at no cost.',
        ],
    ),
];

export const TELLURIDE_RECALLS = [
    recall(
        '22V344000',
        '17/05/2022',
        'ELECTRICAL SYSTEM: INSTRUMENT CLUSTER/PANEL',
        [
            'The instrument screen can stay dark after starting.',
            'The driver cannot see the speed or any warning.',
            'Dealers correct the instrument cluster at no cost.',
        ],
    ),
    recall(
        '22V626000',
        '15/08/2022',
        'TRAILER HITCHES',
        [
            "Dirt and water can reach the circuit board of the tow hitch's wiring.",
            'A short there can start a fire, even while the car is parked.',
            'Dealers repair the wiring at no cost. Until then, park outdoors.',
        ],
        { parkIt: false, parkOutSide: true },
    ),
];

export const I4_RECALLS = [
    recall(
        '23V026000',
        '25/01/2023',
        'BACK OVER PREVENTION:WARNINGS:EXTERNAL/PEDESTRIAN ALERT',
        [
            'The sound that warns people on foot may fail to start.',
            'A pedestrian may not hear the car coming.',
            'Dealers update the software at no cost.',
        ],
    ),
    recall(
        '22V541000',
        '27/07/2022',
        'ELECTRICAL SYSTEM:PROPULSION SYSTEM:TRACTION BATTERY',
        [
            'Cells in the drive battery may have been damaged as they were made.',
            'A damaged cell can short and catch fire.',
            'Dealers replace the battery at no cost.',
        ],
        { parkIt: true, parkOutSide: true },
    ),
];
