// Answers are stored under these ids, so an id never changes or moves to another check.
// `when` names the trait of a car that a check needs; `traitsOf` decides them.

export const VIN_MATCH_CHECKS = [
    {
        id: 'vin-dash',
        title: 'VIN on the dash',
        look: "At the foot of the windshield, on the driver's side.",
    },
    {
        id: 'vin-door',
        title: 'VIN on the door label',
        look: "On the pillar or the edge of the driver's door.",
    },
    {
        id: 'vin-title',
        title: 'VIN on the title',
        look: 'On the paper title itself, not a photo of it.',
    },
];

export const STAGES = [
    {
        name: 'Paperwork',
        checks: [
            {
                id: 'title-name',
                title: "Seller's name is on the title",
                look: 'Compare the title with their photo ID. Look for a lender, a brand or anything erased.',
                why: 'Only the owner on the title, or a licensed dealer, can sell you the car.',
            },
            {
                id: 'service-records',
                title: 'Service records',
                look: 'Ask for receipts. Dates and mileages should rise together, with no long gap.',
                why: 'They are the best evidence of care, and of the true mileage.',
            },
            {
                id: 'recall-repairs',
                when: 'recall',
                title: 'Recall repairs',
                look: 'Enter the VIN at nhtsa.gov/recalls, or ask for the dealer invoices.',
                why: 'This model year has recalls, and the list does not say whether this car was repaired.',
            },
            {
                id: 'mileage-trail',
                when: 'rollback',
                title: 'Mileage on stickers and receipts',
                look: 'Find oil-change stickers, inspection slips and tire receipts. None should be above the dash.',
                why: 'The report casts doubt on this odometer.',
            },
            {
                id: 'rebuild-papers',
                when: 'wreck',
                title: 'Repair paperwork',
                look: 'Ask for photos of the damage and invoices for the parts, airbags above all.',
                why: 'The report shows damage, and a cheap repair can leave out what protects you.',
            },
        ],
    },
    {
        name: 'Body',
        checks: [
            {
                id: 'panel-gaps',
                title: 'Panel gaps',
                look: 'Gaps around the hood, doors and trunk should be even, and alike on both sides.',
                why: 'Uneven gaps often follow a collision repair.',
            },
            {
                id: 'paint',
                title: 'Paint',
                look: 'Sight along each side for ripples or a change of shade. Look for paint on rubber seals.',
                why: 'A repainted panel can hide a crash that no record shows.',
            },
            {
                id: 'glass-lights',
                title: 'Glass and lights',
                look: 'Look for cracks and fogged lamps. Try the headlights, turn signals and brake lights.',
                why: 'One newer headlight hints at a front repair, and glass with sensors is costly.',
            },
            {
                id: 'tires',
                title: 'Tires',
                look: "Put a quarter in the tread, head down. The tread should reach Washington's head, right across each tire.",
                why: 'Wear on one edge points to alignment or suspension trouble.',
            },
        ],
    },
    {
        name: 'Underneath',
        checks: [
            {
                id: 'leaks',
                title: 'Leaks',
                look: 'With the car off and parked, shine a light under it from the side. Look for wet patches and drips.',
                why: 'Clear water from the air conditioning is normal. Oily or colored fluid is not.',
            },
            {
                id: 'rust',
                title: 'Rust',
                look: 'Look in the wheel arches and under the doors for flaking, holes or fresh black coating.',
                why: 'Rust in the structure can cost more than the car is worth.',
            },
            {
                id: 'oil',
                when: 'engine',
                title: 'Engine oil',
                look: 'With the engine off, pull the dipstick if there is one, and look under the oil cap.',
                why: 'A low level suggests neglect. A milky paste can mean coolant in the oil.',
            },
            {
                id: 'coolant',
                title: 'Coolant',
                look: 'Read the level through the side of its plastic tank. Never open the cap while it is warm.',
                why: 'Low, rusty or oily coolant points to a leak or overheating.',
            },
            {
                id: 'battery-case',
                when: 'plug',
                title: 'Battery case',
                look: 'Look at the flat panel under the floor for dents or deep scrapes. Touch no orange cable.',
                why: 'A damaged case can mean replacing the whole battery.',
            },
            {
                id: 'silt',
                when: 'flood',
                title: 'Silt and water lines',
                look: 'Look in the spare-tire well and inside the lamps for mud or a tide mark.',
                why: 'The title shows flood damage, and these places are rarely washed.',
            },
        ],
    },
    {
        name: 'Interior',
        checks: [
            {
                id: 'damp',
                title: 'Smell and damp',
                look: 'Sit with the doors shut. Press the carpet under the mats and in the trunk.',
                why: 'Mildew or heavy air freshener can mean a leak or a flood.',
            },
            {
                id: 'seat-rails',
                when: 'flood',
                title: 'Seat rails and wiring',
                look: 'Look under the seats and dash for rusty bolts and green or white crust on plugs.',
                why: 'Metal inside the cabin rusts only if it has been wet.',
            },
            {
                id: 'wear',
                title: 'Wear fits the mileage',
                look: "Look at the pedals, the steering wheel and the edge of the driver's seat.",
                why: 'Heavy wear with low mileage casts doubt on the odometer.',
            },
            {
                id: 'cluster',
                when: 'rollback',
                title: 'Instrument panel',
                look: 'Look for scratched screws, loose trim or fingerprints behind the clear cover.',
                why: 'They suggest that the odometer was taken out or swapped.',
            },
            {
                id: 'belts',
                title: 'Seat belts and airbag covers',
                look: 'Pull each belt right out and tug it sharply. Airbag covers should sit flush and match.',
                why: 'A belt that is frayed or fails to lock, or an odd cover, can follow a crash.',
            },
            {
                id: 'controls',
                title: 'Windows, locks and keys',
                look: 'Try every window, lock, mirror, seat and screen, and each key.',
                why: 'Small electrical faults add up, and a spare key can cost hundreds.',
            },
        ],
    },
    {
        name: 'Cold start',
        checks: [
            {
                id: 'warning-lamps',
                title: 'Warning lamps',
                look: 'Switch on without starting. The lamps, airbag and ABS included, should light, then go out once it runs.',
                why: 'A lamp that stays on is a fault. One that never lights may have been disabled.',
            },
            {
                id: 'start',
                when: 'engine',
                title: 'Starting and idle',
                look: 'Check that the hood is cold first. It should start at once and settle, with no knock or rattle.',
                why: 'A warmed-up engine hides many faults.',
            },
            {
                id: 'smoke',
                when: 'engine',
                title: 'Exhaust',
                look: 'Outdoors, watch the tailpipe as the engine starts.',
                why: 'Brief steam is normal. Blue, black or thick white smoke means engine work.',
            },
            {
                id: 'battery-range',
                when: 'plug',
                title: 'Battery health',
                look: 'Note the charge and the range shown, and compare with the range when new. Ask for a battery report.',
                why: 'The battery is the costliest part of the car, and it fades with age.',
            },
            {
                id: 'charging',
                when: 'plug',
                title: 'Charging',
                look: 'Plug it in and see charging begin. Look for burnt or bent pins, and for the cable.',
                why: 'A failed port or charger leaves the car unable to charge.',
            },
            {
                id: 'climate',
                title: 'Heat and air conditioning',
                look: 'Each should work within a few minutes, at every fan speed.',
                why: 'Weak cooling usually means a leak, which a refill will not cure.',
            },
        ],
    },
    {
        name: 'Test drive',
        advice: 'Read these before you set off, and answer them once you have parked.',
        checks: [
            {
                id: 'steering',
                title: 'Steering',
                look: 'On a straight, level road it should hold its line with the wheel centered.',
                why: 'Pulling or shaking points to tires, alignment or bent parts.',
            },
            {
                id: 'brakes',
                title: 'Brakes',
                look: 'With nobody behind you, brake firmly. The pedal should be solid and the car stay straight.',
                why: 'Grinding, pulsing or a sinking pedal needs repair before more driving.',
            },
            {
                id: 'power',
                title: 'Acceleration and gears',
                look: 'It should pull smoothly, in reverse too, with no slip, clunk or delay.',
                why: 'A transmission or drive unit can cost thousands.',
            },
            {
                id: 'noises',
                title: 'Noises',
                look: 'With the radio off, listen over bumps, in tight turns and at highway speed.',
                why: 'Clunks, clicks and hums come from worn joints and bearings.',
            },
            {
                id: 'after-drive',
                title: 'After the drive',
                look: 'Look again for warning lamps, a high temperature, fresh drips or a burning smell.',
                why: 'Some faults show only when the car is hot.',
            },
        ],
    },
];
