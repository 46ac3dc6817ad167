import { useEffect, useRef } from 'react';
import { startAssessment } from '../lib/relay/start-assessment.js';
import { useServices } from './services.js';
import { useAction } from './use-action.js';

/** One request to the model. Leaving the screen cancels it. */
export function useAssessment() {
    const { relay } = useServices();
    const running = useRef(null);
    const cancel = () => running.current?.cancel();
    const action = useAction({
        // The request holds a photo, which should not linger in memory.
        gcTime: 0,
        mutationFn(request) {
            running.current = startAssessment(relay, request);

            return running.current.result;
        },
    });

    useEffect(() => cancel, []);

    return { ...action, cancel };
}
