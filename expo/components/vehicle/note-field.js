import { useState } from 'react';
import { describeError } from '../../lib/errors/app-error.js';
import { formatNumber } from '../../lib/format/numbers.js';
import { Field } from '../design-system/field.js';

const MAX_NOTE_LENGTH = 5000;

/** A note that is saved as it is typed. When a save fails, the text stays and the field says so. */
export function NoteField({ note, onSave, error, ...props }) {
    const [text, setText] = useState(note ?? '');
    const problem =
        text.length > MAX_NOTE_LENGTH
            ? `Not saved. A note can hold ${formatNumber(MAX_NOTE_LENGTH)} characters.`
            : error && describeError(error);

    function handleChange(typed) {
        setText(typed);

        if (typed.length <= MAX_NOTE_LENGTH) {
            onSave(typed.trim() || null);
        }
    }

    return (
        <Field
            label="Note"
            multiline
            value={text}
            problem={problem}
            onChangeText={handleChange}
            {...props}
        />
    );
}
