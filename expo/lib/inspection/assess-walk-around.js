import { formatCount } from '../format/numbers.js';
import { joinKnown } from '../format/text.js';

/** Only a walk-around in which every check is fine has found nothing: a skipped check is not checked. */
export function assessWalkAround(stages, answers) {
    const checks = stages.flatMap((stage) => stage.checks);
    const withResult = (result) =>
        checks.filter(({ id }) => answers[id]?.result === result);
    const [fine, concerns, skipped] = ['fine', 'concern', 'skip'].map(
        withResult,
    );
    const statusWithoutConcerns =
        fine.length === checks.length ? 'pass' : 'noData';
    const answered = fine.length + concerns.length + skipped.length;
    const progress = joinKnown(
        [
            concerns.length && formatCount(concerns.length, 'concern'),
            `${fine.length + concerns.length} of ${checks.length} checked`,
            skipped.length && `${skipped.length} skipped`,
        ],
        ', ',
    );

    return {
        status: concerns.length > 0 ? 'flag' : statusWithoutConcerns,
        summary: answered === 0 ? 'Not started.' : `${progress}.`,
        concerns,
        unchecked: checks.filter(
            (check) => !fine.includes(check) && !concerns.includes(check),
        ),
        answered,
        total: checks.length,
    };
}

export function writeNoteForMechanic({ carName, vin, stages, answers }) {
    const { concerns, unchecked, summary } = assessWalkAround(stages, answers);
    const lines = concerns.map(({ id, title }) => {
        const { seenVin, note } = answers[id];

        return `- ${joinKnown([title, seenVin && `reads ${seenVin}`, note?.trim()], ': ')}`;
    });

    return joinKnown(
        [
            `${carName}\nVIN ${vin}\nBuyer's walk-around: ${summary}`,
            lines.length && `Concerns\n${lines.join('\n')}`,
            unchecked.length &&
                `Not checked: ${unchecked.map(({ title }) => title).join('; ')}.`,
            'Noted with Lotlamp. This is not a professional inspection.',
        ],
        '\n\n',
    );
}
