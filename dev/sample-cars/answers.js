export const SAMPLE_NOTICE =
    'This is a sample report. Its records are made up.';

export const SAMPLE_ANSWERS = {
    damage: {
        description:
            'Sample answer, not based on your photo. A shallow dent and scraped paint on a rear door.',
        likelyCause: 'A low-speed knock against a post or another car.',
        severity: 'medium',
        costLow: 450,
        costHigh: 900,
    },
    warningLight: {
        description:
            'Sample answer, not based on your photo. The amber check-engine lamp is lit.',
        likelyCause:
            'A stored engine or emissions fault. A code reader will say which.',
        severity: 'medium',
        costLow: null,
        costHigh: null,
    },
    vinPlate: { text: 'Sample answer: I9XFB2F54FE999OO1' },
    troubleCode: {
        description:
            'Sample answer, not based on your code. One cylinder is not firing as it should.',
        likelyCauses: [
            'A worn spark plug',
            'A failed ignition coil',
            'A clogged fuel injector',
        ],
        costLow: 120,
        costHigh: 650,
    },
};
