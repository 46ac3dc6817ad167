import { View } from 'react-native';
import { formatCarName } from '../../lib/format/car-name.js';
import { suggestRepairs } from '../../lib/vin/doubt-vin.js';
import { identifyVin } from '../../lib/vin/identify-vin.js';
import { VinChoices } from '../capture/vin-choices.js';
import { Card } from '../design-system/card.js';
import { Text } from '../design-system/text.js';
import { VinWarning } from '../vehicle/vin-warning.js';

/** What the phone can say of a VIN by itself: which car it is, and whether it looks misread. */
export function VinFeedback({ vin, onRepair }) {
    const identity = identifyVin(vin);

    return (
        <>
            {identity ? (
                <Card>
                    <View aria-live="polite">
                        <Text variant="title">{formatCarName(identity)}</Text>
                        <Text tone="muted">
                            Is this the car in front of you?
                        </Text>
                    </View>
                </Card>
            ) : null}
            <VinWarning vin={vin} />
            <VinChoices
                vins={suggestRepairs(vin)}
                typed={vin}
                onChoose={onRepair}
            />
        </>
    );
}
