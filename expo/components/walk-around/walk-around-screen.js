import { useState } from 'react';
import { View } from 'react-native';
import { assessWalkAround } from '../../lib/inspection/assess-walk-around.js';
import {
    planWalkAround,
    VIN_MATCH_STAGE,
} from '../../lib/inspection/plan-walk-around.js';
import { useRecalls } from '../../queries/safety.js';
import { useVehicle } from '../../queries/vehicle.js';
import { Bar } from '../design-system/bar.js';
import { ButtonRow } from '../design-system/button-row.js';
import { Button } from '../design-system/button.js';
import { Notice } from '../design-system/notice.js';
import { Footnote, Text } from '../design-system/text.js';
import { Screen } from '../root/screen.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { UrgentRecallNotices } from '../vehicle/urgent-recall-notices.js';
import { CheckCard } from './check-card.js';
import { VinMatchCard } from './vin-match-card.js';
import { ShareConcernsButton, WalkAroundReview } from './walk-around-review.js';

/** Where the buyer left off: the last stage that they began, or the one after it if they finished it. */
function findStageToResume(stages, answers) {
    const isAnswered = ({ id }) => answers[id]?.result;
    const last = stages
        .map(({ checks }) => checks.some(isAnswered))
        .lastIndexOf(true);

    return last >= 0 && !stages[last].checks.every(isAnswered)
        ? last
        : last + 1;
}

export function WalkAroundScreen({ car }) {
    const { vin, answers } = car;
    const recalls = useRecalls(car);
    const stages = planWalkAround({
        car,
        vehicle: useVehicle(car).value,
        recalls,
    });
    const [stageIndex, setStageIndex] = useState(() =>
        findStageToResume(stages, answers),
    );
    const { summary, answered, total } = assessWalkAround(stages, answers);
    const stage = stages[stageIndex];
    const StageCard = stage === VIN_MATCH_STAGE ? VinMatchCard : CheckCard;

    const footer = stage ? (
        <ButtonRow>
            {stageIndex > 0 ? (
                <Button
                    variant="secondary"
                    onPress={() => setStageIndex(stageIndex - 1)}
                >
                    Previous
                </Button>
            ) : null}
            <Button onPress={() => setStageIndex(stageIndex + 1)}>
                Next: {stages[stageIndex + 1]?.name ?? 'Review'}
            </Button>
        </ButtonRow>
    ) : (
        <ShareConcernsButton car={car} stages={stages} />
    );

    return (
        <Screen
            title="Walk-around"
            footer={footer}
            scrollToTopOn={stageIndex}
            aside={
                stage ? (
                    <Button
                        variant="ghost"
                        onPress={() => setStageIndex(stages.length)}
                    >
                        Review
                    </Button>
                ) : null
            }
        >
            <UrgentRecallNotices recalls={recalls} />
            <CarHeading car={car} isCompact />
            <View className="gap-1.5">
                <Bar share={answered / total} />
                <Footnote>{summary}</Footnote>
            </View>
            <Text role="heading" aria-level={2} variant="title">
                {stage?.name ?? 'Review'}
            </Text>
            {stage?.advice ? <Notice tone="brand" text={stage.advice} /> : null}
            {stage ? (
                stage.checks.map((check) => (
                    <StageCard
                        key={check.id}
                        vin={vin}
                        check={check}
                        answer={answers[check.id]}
                    />
                ))
            ) : (
                <WalkAroundReview
                    stages={stages}
                    answers={answers}
                    onOpenStage={setStageIndex}
                />
            )}
        </Screen>
    );
}
