import { Pressable, View } from 'react-native';
import { formatCarName } from '../../lib/format/car-name.js';
import { formatNumber } from '../../lib/format/numbers.js';
import { findDifferingIndexes } from '../../lib/vin/doubt-vin.js';
import { identifyVin } from '../../lib/vin/identify-vin.js';
import { Card } from '../design-system/card.js';
import { Divided } from '../design-system/divided.js';
import { Icon } from '../design-system/icon.js';
import { Footnote, Text } from '../design-system/text.js';
import { VinPlate } from '../vehicle/vin-plate.js';

const MAX_CHOICES = 12;

function VinChoice({ vin, typed, onPress }) {
    const name = formatCarName(identifyVin(vin));

    return (
        <Pressable
            role="button"
            aria-label={`Use ${vin}, ${name}`}
            onPress={onPress}
            className="flex-row items-center gap-3 py-3 active:opacity-60"
        >
            <View className="flex-1 gap-1.5">
                <VinPlate
                    vin={vin}
                    markedIndexes={
                        typed ? findDifferingIndexes(typed, vin) : []
                    }
                    tone="brand"
                />
                <Text variant="label">{name}</Text>
            </View>
            <Icon name="forward" tone="muted" size={18} />
        </Pressable>
    );
}

/** VINs to pick from, each with the car it would be. Given what was `typed`, they are offered as corrections of it. */
export function VinChoices({ vins, typed, onChoose }) {
    return vins.length > 0 ? (
        <Card title={typed ? 'Did you mean' : 'VINs found'}>
            <Divided>
                {vins.slice(0, MAX_CHOICES).map((vin) => (
                    <VinChoice
                        key={vin}
                        vin={vin}
                        typed={typed}
                        onPress={() => onChoose(vin)}
                    />
                ))}
            </Divided>
            {vins.length > MAX_CHOICES ? (
                <Footnote>
                    These are the first {MAX_CHOICES} of{' '}
                    {formatNumber(vins.length)}. Paste less text to reach the
                    rest.
                </Footnote>
            ) : null}
        </Card>
    ) : null;
}
