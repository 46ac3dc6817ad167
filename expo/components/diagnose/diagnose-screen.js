import { useState } from 'react';
import { usePreparedPhoto } from '../../queries/photos.js';
import { useIsOnline } from '../../queries/use-is-online.js';
import {
    AssessmentProgress,
    PHOTO_REFUSED,
} from '../capture/assessment-progress.js';
import { PhotoButtons } from '../capture/photo-buttons.js';
import { PhotoProblem } from '../capture/photo-problem.js';
import { usePhotoAssessment } from '../capture/use-photo-assessment.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Choice } from '../design-system/choice.js';
import { EmptyState } from '../design-system/empty-state.js';
import { Notice } from '../design-system/notice.js';
import { Screen } from '../root/screen.js';
import {
    DiagnosisResult,
    WarningLampAdvice,
} from '../vehicle/diagnosis-result.js';
import { Photo } from '../vehicle/photo.js';
import { DIAGNOSIS_KINDS } from '../vehicle/wording.js';
import { AttachCard } from './attach-card.js';

const KIND_OPTIONS = Object.entries(DIAGNOSIS_KINDS).map(([value, label]) => ({
    value,
    label,
}));

const TIPS = {
    damage: {
        icon: 'damage',
        title: 'Photograph the damage',
        text: 'Stand a step back, so that the whole panel shows, and keep the sun behind you.',
    },
    warningLight: {
        icon: 'odometer',
        title: 'Photograph the lamp',
        text: 'While parked with the car switched on, fill the frame with the instrument panel.',
    },
};

export function DiagnoseScreen() {
    const isOnline = useIsOnline();
    const [kind, setKind] = useState('damage');
    const [image, setImage] = useState(null);
    const photo = usePreparedPhoto();
    const assessment = usePhotoAssessment();
    const outcome = assessment.data?.outcome;
    const isAnswered = outcome === 'answered';

    function startOver(change) {
        assessment.reset();
        change();
    }

    function renderFooter() {
        if (assessment.isPending) {
            return (
                <AssessmentProgress
                    label="Assessing the photo…"
                    onCancel={assessment.cancel}
                />
            );
        }

        if (isAnswered) {
            return (
                <Button
                    variant="secondary"
                    onPress={() => startOver(() => setImage(null))}
                >
                    Diagnose another photo
                </Button>
            );
        }

        return image ? (
            <Button
                isDisabled={!isOnline || photo.isPending}
                onPress={() => assessment.send({ kind, image })}
            >
                Send photo
            </Button>
        ) : (
            photoButtons
        );
    }

    const photoButtons = (
        <PhotoButtons
            photo={photo}
            isPrimary={!image}
            onPhoto={(chosen) => startOver(() => setImage(chosen))}
        />
    );
    const isEditable = !assessment.isPending && !isAnswered;

    return (
        <Screen
            title="Diagnose Photo"
            footer={renderFooter()}
            scrollToTopOn={assessment.status}
        >
            {isEditable ? (
                <Choice
                    label="What to assess"
                    options={KIND_OPTIONS}
                    value={kind}
                    onChange={(chosen) => startOver(() => setKind(chosen))}
                />
            ) : null}
            <PhotoProblem error={photo.error ?? assessment.error} />
            {['refused', 'unusable'].includes(outcome) ? (
                <Notice
                    tone="caution"
                    title={PHOTO_REFUSED}
                    text={TIPS[kind].text}
                />
            ) : null}
            {isAnswered ? (
                <Card title={`${DIAGNOSIS_KINDS[kind]} estimate`}>
                    <DiagnosisResult kind={kind} answer={assessment.data} />
                </Card>
            ) : null}
            {isAnswered ? (
                <AttachCard
                    diagnosis={{ kind, image, answer: assessment.data }}
                />
            ) : null}
            {image ? (
                <Photo
                    uri={`data:image/jpeg;base64,${image}`}
                    label="Your photo"
                />
            ) : (
                <Card>
                    <EmptyState {...TIPS[kind]} />
                </Card>
            )}
            {image && isEditable ? photoButtons : null}
            {kind === 'warningLight' && !isAnswered ? (
                <WarningLampAdvice />
            ) : null}
            {assessment.consentSheet}
        </Screen>
    );
}
