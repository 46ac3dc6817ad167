import { View } from 'react-native';
import { Text } from '../design-system/text.js';
import { SOFT_BACKGROUNDS } from '../design-system/tones.js';

/** A VIN set like the plate on a dash. The characters at `markedIndexes` are picked out. */
export function VinPlate({ vin, markedIndexes = [], tone = 'flag' }) {
    const mark = (character, index) =>
        markedIndexes.includes(index) ? (
            <Text
                key={index}
                variant="plate"
                tone={tone}
                className={`underline ${SOFT_BACKGROUNDS[tone]}`}
            >
                {character}
            </Text>
        ) : (
            character
        );

    return (
        <View className="max-w-full self-start rounded-lg border border-outline bg-card px-2.5 py-1">
            <Text variant="plate" className="tracking-wider">
                {[...vin].map(mark)}
            </Text>
        </View>
    );
}
