export const REPORT_SECTIONS = {
    title: {
        title: 'Title',
        limit: 'Some states report late or not at all, and not every lender or police force is covered. Ask to see the paper title.',
    },
    odometer: {
        title: 'Odometer',
        words: { pass: 'No drop found' },
        limit: 'Readings are recorded mostly when a title changes hands. A rollback between or after them leaves no trace.',
    },
    accident: {
        title: 'Accidents/Damage',
        limit: 'Damage that was paid for privately, or repaired without a total loss, is usually in no record.',
    },
    ownership: {
        title: 'Ownership timeline',
        words: { pass: 'Nothing flagged' },
        limit: 'A new title can also follow a move or a paid-off loan, so this is not a count of owners.',
    },
};
