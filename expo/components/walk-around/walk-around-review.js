import { rethrowAs } from '../../lib/errors/app-error.js';
import {
    assessWalkAround,
    writeNoteForMechanic,
} from '../../lib/inspection/assess-walk-around.js';
import { useServices } from '../../queries/services.js';
import { useAction } from '../../queries/use-action.js';
import { useVehicle } from '../../queries/vehicle.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Divided } from '../design-system/divided.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Notice } from '../design-system/notice.js';
import { Row } from '../design-system/row.js';
import { Footnote, Text } from '../design-system/text.js';
import { STATUS_STYLES } from '../vehicle/status-badge.js';
import { INSPECTION_DISCLAIMER } from '../vehicle/wording.js';

export function ShareConcernsButton({ car, stages }) {
    const { sharing } = useServices();
    const { name } = useVehicle(car);
    const note = writeNoteForMechanic({
        carName: name,
        vin: car.vin,
        stages,
        answers: car.answers,
    });
    const share = useAction({
        mutationFn: () =>
            sharing
                .shareText(note, { title: `Walk-around of ${name}` })
                .catch(rethrowAs('share_failed')),
    });

    return (
        <>
            <ErrorNotice error={share.error} />
            <Button icon="share" isBusy={share.isPending} onPress={share.run}>
                Share with a mechanic
            </Button>
        </>
    );
}

export function WalkAroundReview({ stages, answers, onOpenStage }) {
    const { concerns } = assessWalkAround(stages, answers);

    return (
        <>
            <Card title="Concerns">
                {concerns.length === 0 ? (
                    <Text>
                        None noted. What you skipped or didn't reach is not
                        checked.
                    </Text>
                ) : null}
                {concerns.map(({ id, title }) => (
                    <Notice
                        key={id}
                        tone="flag"
                        title={title}
                        text={
                            answers[id].seenVin
                                ? `Reads ${answers[id].seenVin}`
                                : answers[id].note
                        }
                    />
                ))}
            </Card>
            <Card title="Stages">
                <Divided>
                    {stages.map((stage, index) => {
                        const { status, summary } = assessWalkAround(
                            [stage],
                            answers,
                        );

                        return (
                            <Row
                                key={stage.name}
                                icon={STATUS_STYLES[status].icon}
                                iconTone={STATUS_STYLES[status].tone}
                                title={stage.name}
                                detail={summary}
                                onPress={() => onOpenStage(index)}
                            />
                        );
                    })}
                </Divided>
            </Card>
            <Footnote className="text-center">{INSPECTION_DISCLAIMER}</Footnote>
        </>
    );
}
