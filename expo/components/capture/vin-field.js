import { VIN_LENGTH } from '@lotlamp/common/vin.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../lib/format/numbers.js';
import { MAX_PASTE_LENGTH, readTypedVin } from '../../lib/vin/read-vin.js';
import { Field } from '../design-system/field.js';
import { IconButton } from '../design-system/icon-button.js';
import { Text } from '../design-system/text.js';
import { VinPlate } from '../vehicle/vin-plate.js';
import { VinChoices } from './vin-choices.js';

const PRE_1981_LENGTHS = [11, 12, 13];
// Past this it is a passage of text, not a VIN with a slip in it.
const PASSAGE_LENGTH = 30;

function describeIllegalCharacter({ text, illegalIndexes: [index] }) {
    return /[IOQ]/.test(text[index])
        ? `A VIN never has the letters I, O or Q. Check character ${index + 1}.`
        : `Character ${index + 1} isn't one of A–Z or 0–9, even if it looks like one.`;
}

function describeProblem(reading, { isLeft }) {
    const {
        problem,
        text: { length },
    } = reading;
    const wrongLength = `A VIN has 17 characters. This has ${length}.`;

    if (problem === 'several-vins') {
        return 'That text holds more than one VIN. Which is it?';
    }

    if (problem === 'too-long') {
        return length > PASSAGE_LENGTH
            ? 'No VIN found in that text. A VIN has 17 characters.'
            : wrongLength;
    }

    if (isLeft && PRE_1981_LENGTHS.includes(length)) {
        return `${wrongLength} Cars before 1981 have shorter VINs and cannot be looked up.`;
    }

    if (reading.illegalIndexes.length > 0) {
        return describeIllegalCharacter(reading);
    }

    return problem === 'too-short' && (isLeft || length === VIN_LENGTH - 1)
        ? wrongLength
        : null;
}

/** `onChange` gets the text to show next. From a paste, that is the VIN alone. */
export function VinField({ label = 'VIN', text, onChange, ...props }) {
    const [isLeft, setIsLeft] = useState(false);
    const [isRefused, setIsRefused] = useState(false);
    const reading = useMemo(() => readTypedVin(text), [text]);
    const isMarkable =
        reading.illegalIndexes.length > 0 && reading.text.length <= VIN_LENGTH;

    function handleChange(typed) {
        const next = readTypedVin(typed);
        // Rewriting the field for a keystroke's letter case would throw the cursor to the end.
        const isKeystroke =
            typed.length <= text.length + 1 &&
            typed.toUpperCase() === next.text;

        setIsLeft(false);
        setIsRefused(next.problem === 'too-much-text');

        if (next.problem !== 'too-much-text') {
            onChange(isKeystroke ? typed : next.text);
        }
    }

    return (
        <View className="gap-3">
            <Field
                label={label}
                variant="code"
                value={text}
                onChangeText={handleChange}
                onBlur={() => setIsLeft(true)}
                problem={
                    isRefused
                        ? `That is over ${formatNumber(MAX_PASTE_LENGTH)} characters. Paste just the part with the VIN.`
                        : describeProblem(reading, { isLeft })
                }
                aside={
                    reading.text.length > PASSAGE_LENGTH ? null : (
                        <Text variant="code" tone="muted">
                            {reading.text.length}/{VIN_LENGTH}
                        </Text>
                    )
                }
                accessory={
                    text ? (
                        <IconButton
                            icon="close"
                            label={`Clear ${label}`}
                            tone="muted"
                            onPress={() => handleChange('')}
                        />
                    ) : null
                }
                {...props}
            />
            {isMarkable ? (
                <VinPlate
                    vin={reading.text}
                    markedIndexes={reading.illegalIndexes}
                />
            ) : null}
            <VinChoices
                vins={reading.choices}
                typed={isMarkable ? reading.text : null}
                onChoose={onChange}
            />
        </View>
    );
}
