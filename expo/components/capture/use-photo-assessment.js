import { useState } from 'react';
import { useAssessment } from '../../queries/assessment.js';
import { usePhotoConsent } from '../../queries/settings.js';
import { ConfirmSheet } from '../design-system/confirm-sheet.js';

/** An assessment that says where a photo goes, and asks, before the first one leaves. Render `consentSheet`. */
export function usePhotoAssessment() {
    const assessment = useAssessment();
    const consent = usePhotoConsent();
    const [waiting, setWaiting] = useState(null);

    function send(request, onReply) {
        if (consent.isGiven) {
            assessment.run(request, onReply);
        } else {
            setWaiting({ request, onReply });
        }
    }

    function agree() {
        consent.set(true);
        setWaiting(null);
        assessment.run(waiting.request, waiting.onReply);
    }

    const consentSheet = waiting ? (
        <ConfirmSheet
            title="Send this photo?"
            text="It goes through Lotlamp's server to a third-party AI model, with its location data removed. Lotlamp's server keeps no copy; the model's provider may. Keep people out of the picture."
            confirmLabel="Agree and send"
            onConfirm={agree}
            onClose={() => setWaiting(null)}
        />
    ) : null;

    return { ...assessment, send, consentSheet };
}
