import { useState } from 'react';
import { formatNumber } from '../../lib/format/numbers.js';
import { joinKnown } from '../../lib/format/text.js';
import {
    MAX_CODES,
    MAX_CODES_TEXT_LENGTH,
    readCodes,
} from '../../lib/obd/read-codes.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Fact } from '../design-system/fact.js';
import { Field } from '../design-system/field.js';
import { IconButton } from '../design-system/icon-button.js';
import { Screen } from '../root/screen.js';
import { CodeCard } from './code-card.js';

const CODE_LENGTH = 5;
const EXPECTED_FORM =
    'A code is P, B, C or U, a digit from 0 to 3, then three more characters (0–9, A–F), like P0301.';

function HelpCard() {
    return (
        <Card title="Reading codes">
            <Fact
                name="Where the port is"
                value="Under the dash on the driver's side, in cars from 1996 on. Plug in a reader and switch the ignition on."
            />
            <Fact
                name="No codes is not an all-clear"
                value={
                    'Codes cleared just before a sale leave the reader\'s emissions monitors showing "not ready". If several do, ask why.'
                }
            />
        </Card>
    );
}

export function ObdScreen() {
    const [text, setText] = useState('');
    const [isLeft, setIsLeft] = useState(false);
    const { codes, mistyped, problem } = readCodes(text);
    const slips = mistyped.filter(
        ({ word }) =>
            isLeft ||
            word.length >= CODE_LENGTH ||
            !text.toUpperCase().endsWith(word),
    );
    const isStillTyping =
        !isLeft &&
        slips.length === 0 &&
        (mistyped.length > 0 || text.trim().length < CODE_LENGTH);
    const sentences = {
        'too-much-text': `That is over ${formatNumber(MAX_CODES_TEXT_LENGTH)} characters. Paste just the codes.`,
        'too-many-codes': `That is over ${MAX_CODES} codes. Paste fewer at a time.`,
        malformed: isStillTyping
            ? null
            : joinKnown([
                  slips.length &&
                      `${slips.map(({ word }) => word).join(', ')} can't be read.`,
                  EXPECTED_FORM,
              ]),
    };

    function handleChange(typed) {
        setText(typed);
        setIsLeft(false);
    }

    return (
        <Screen title="OBD Code">
            <Field
                label="Trouble code"
                variant="code"
                placeholder="P0301"
                hint="Type one, or paste several from your reader. Works offline."
                autoFocus
                value={text}
                problem={sentences[problem]}
                onChangeText={handleChange}
                onBlur={() => setIsLeft(true)}
                accessory={
                    text ? (
                        <IconButton
                            icon="close"
                            label="Clear"
                            tone="muted"
                            onPress={() => handleChange('')}
                        />
                    ) : null
                }
            />
            {slips
                .filter(({ suggestion }) => suggestion)
                .map(({ word, suggestion }) => (
                    <Button
                        key={word}
                        variant="secondary"
                        onPress={() =>
                            handleChange(
                                [
                                    ...codes,
                                    ...mistyped.map((slip) =>
                                        slip.word === word
                                            ? suggestion
                                            : slip.word,
                                    ),
                                ].join(' '),
                            )
                        }
                    >
                        Use {suggestion}
                    </Button>
                ))}
            {codes.map((code) => (
                <CodeCard key={code} code={code} />
            ))}
            <HelpCard />
        </Screen>
    );
}
