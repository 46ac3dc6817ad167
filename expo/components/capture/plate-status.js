import { View } from 'react-native';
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
            <View className="flex-row flex-wrap gap-2">
                <Button
                    variant="secondary"
                    className="grow"
                    onPress={plate.dismiss}
                >
                    Try again
                </Button>
                <Button className="grow" onPress={onEnterVin}>
                    Enter VIN
                </Button>
            </View>
        </Card>
    ) : null;
}
