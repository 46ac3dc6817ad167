import { Button } from '@lotlamp/app/components/design-system/button.js';
import { Sheet } from '@lotlamp/app/components/design-system/sheet.js';
import { Text } from '@lotlamp/app/components/design-system/text.js';
import { useEffect, useState } from 'react';

/** Carries the billing stand-in's question to the sheet, and the answer back. */
export function createStorePrompt() {
    let show;

    return {
        ask: () => new Promise((resolve) => show({ resolve })),
        connect(listener) {
            show = listener;
        },
    };
}

export function StoreSheet({ prompt }) {
    const [question, setQuestion] = useState(null);

    useEffect(() => prompt.connect(setQuestion), [prompt]);

    function answer(choice) {
        question.resolve(choice);
        setQuestion(null);
    }

    return question ? (
        <Sheet title="Sample store" onClose={() => answer('cancel')}>
            <Text tone="muted">
                Lotlamp history report. No real money changes hands.
            </Text>
            <Button onPress={() => answer('approve')}>Approve</Button>
            <Button variant="secondary" onPress={() => answer('pend')}>
                Leave pending
            </Button>
            <Button variant="secondary" onPress={() => answer('fail')}>
                Fail
            </Button>
            <Button variant="ghost" onPress={() => answer('cancel')}>
                Cancel
            </Button>
        </Sheet>
    ) : null;
}
