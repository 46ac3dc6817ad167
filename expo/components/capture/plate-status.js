import { ButtonRow } from '../design-system/button-row.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Notice } from '../design-system/notice.js';
import { AssessmentProgress } from './assessment-progress.js';

export function PlateStatus({ plate, onEnterVin }) {
    if (plate.isSending) {
        return (
            <Card>
                <AssessmentProgress
                    label="Reading the VIN…"
                    onCancel={plate.cancel}
                />
            </Card>
        );
    }

    return plate.failure ? (
        <Card>
            <Notice tone="caution" text={plate.failure} />
            <ButtonRow>
                <Button variant="secondary" onPress={plate.dismiss}>
                    Try again
                </Button>
                <Button onPress={onEnterVin}>Enter VIN</Button>
            </ButtonRow>
        </Card>
    ) : null;
}
