import { memo, useState } from 'react';
import { View } from 'react-native';
import { useSaveAnswer } from '../../queries/car.js';
import { usePreparedPhoto } from '../../queries/photos.js';
import { PhotoButtons } from '../capture/photo-buttons.js';
import { PhotoProblem } from '../capture/photo-problem.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Choice } from '../design-system/choice.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Footnote, Text } from '../design-system/text.js';
import { NoteField } from '../vehicle/note-field.js';
import { SavedPhoto } from '../vehicle/photo.js';

const RESULTS = [
    { value: 'fine', label: 'Fine', tone: 'pass' },
    { value: 'concern', label: 'Concern', tone: 'flag', icon: 'flag' },
    { value: 'skip', label: 'Skip', tone: 'muted', icon: 'unknown' },
];

function Evidence({ vin, check, answer }) {
    const saveNote = useSaveAnswer(vin);
    const savePhoto = useSaveAnswer(vin);
    const photo = usePreparedPhoto();
    const checkId = check.id;

    return (
        <>
            <NoteField
                note={answer?.note}
                error={saveNote.error}
                onSave={(note) => saveNote.mutate({ checkId, note })}
            />
            {answer?.photoName ? (
                <>
                    <SavedPhoto
                        photoName={answer.photoName}
                        label={`Photo for ${check.title}`}
                    />
                    <Button
                        variant="dangerGhost"
                        onPress={() =>
                            savePhoto.mutate({ checkId, photoName: null })
                        }
                    >
                        Remove photo
                    </Button>
                </>
            ) : (
                <PhotoButtons
                    photo={photo}
                    onPhoto={(image) => savePhoto.mutate({ checkId, image })}
                />
            )}
            <PhotoProblem error={photo.error ?? savePhoto.error} />
        </>
    );
}

export const CheckCard = memo(function CheckCard({ vin, check, answer }) {
    const save = useSaveAnswer(vin);
    const [showsEvidence, setShowsEvidence] = useState(
        Boolean(answer?.note || answer?.photoName),
    );

    return (
        <Card title={check.title}>
            <View className="gap-1">
                <Text>{check.look}</Text>
                <Footnote>{check.why}</Footnote>
            </View>
            <Choice
                label={check.title}
                options={RESULTS}
                value={save.isPending ? save.variables.result : answer?.result}
                onChange={(result) =>
                    save.mutate({ checkId: check.id, result })
                }
            />
            <ErrorNotice error={save.error} />
            {showsEvidence ? (
                <Evidence vin={vin} check={check} answer={answer} />
            ) : (
                <Button
                    variant="ghost"
                    icon="note"
                    className="-my-2"
                    onPress={() => setShowsEvidence(true)}
                >
                    Add a note or photo
                </Button>
            )}
        </Card>
    );
});
