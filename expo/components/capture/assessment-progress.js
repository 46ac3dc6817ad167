import { ActivityIndicator, View } from 'react-native';
import { Button } from '../design-system/button.js';
import { Footnote, Text } from '../design-system/text.js';
import { useColors } from '../design-system/use-colors.js';

export const PHOTO_REFUSED = "Couldn't assess this photo.";

export function AssessmentProgress({ label, onCancel }) {
    const colors = useColors();

    return (
        <View className="flex-row flex-wrap items-center gap-3">
            <ActivityIndicator aria-label={label} color={colors.brand} />
            <View aria-live="polite" className="min-w-32 flex-1">
                <Text variant="label">{label}</Text>
                <Footnote>Up to 30 seconds</Footnote>
            </View>
            <Button variant="secondary" onPress={onCancel}>
                Cancel
            </Button>
        </View>
    );
}
