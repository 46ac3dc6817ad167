import { formatCount } from '../format/numbers.js';
import { joinKnown } from '../format/text.js';
import { assessRecalls } from './assess-recalls.js';
import { assessReport } from './assess-report.js';

const FLAGS_IN_A_FINDING = 3;
const CLAIM_KINDS = ['theft', 'lien'];

function flagged(category, flags) {
    const more = flags.length - FLAGS_IN_A_FINDING;
    // The first flag of each kind leads, so that two thefts cannot crowd out a lien.
    const leading = flags.filter(
        (flag) => flags.find(({ kind }) => kind === flag.kind) === flag,
    );
    const texts = [...new Set([...leading, ...flags])]
        .slice(0, FLAGS_IN_A_FINDING)
        .map(({ text }) => text);

    return flags.length === 0
        ? null
        : {
              category,
              status: 'flag',
              text: joinKnown(
                  [
                      ...texts,
                      more > 0 && `${formatCount(more, 'more record')}.`,
                  ],
                  '\n',
              ),
          };
}

/** At most six findings, flagged first, from the report and the recalls alone. */
export function listSellerFindings({ report, recalls, dashMiles }) {
    const { title, odometer, accident, ownership } = assessReport(report);
    const recall = assessRecalls(recalls);
    const isDashFlagged =
        assessReport(report, { dashMiles }).odometer.status === 'flag';
    const unflagged = (category, { status, summary }) =>
        status === 'flag' ? null : { category, status, text: summary };
    const notInTitle = (flags) =>
        flags.filter(({ text }) =>
            title.flags.every((flag) => flag.text !== text),
        );
    const echo = (category, text) => ({ category, status: 'flag', text });

    const findings = [
        unflagged('title', title),
        flagged(
            'title',
            title.flags.filter(({ kind }) => !CLAIM_KINDS.includes(kind)),
        ),
        flagged(
            'title',
            title.flags.filter(({ kind }) => CLAIM_KINDS.includes(kind)),
        ),
        // The dash reading was typed by the buyer, so it stays off the card, and so does the pass it contradicts.
        flagged('odometer', odometer.flags) ??
            (isDashFlagged ? null : unflagged('odometer', odometer)),
        unflagged('accident', accident) ??
            flagged('accident', notInTitle(accident.flags)) ??
            echo(
                'accident',
                'The title records also flag this car for damage.',
            ),
        {
            category: 'recall',
            status: recall.status,
            text:
                recall.status === 'noData'
                    ? 'Recalls not checked.'
                    : recall.summary,
        },
        unflagged('ownership', ownership) ??
            echo(
                'ownership',
                'The title records show fleet, work or test use.',
            ),
    ].filter(Boolean);

    return [
        ...findings.filter(({ status }) => status === 'flag'),
        ...findings.filter(({ status }) => status !== 'flag'),
    ];
}
