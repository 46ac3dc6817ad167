import { VIN_LENGTH } from '@lotlamp/common/vin.js';
import { choosePhoto } from '../../lib/device/choose-photo.js';
import { describeError } from '../../lib/errors/app-error.js';
import { readRecognisedVin } from '../../lib/vin/read-vin.js';
import { usePreparedPhoto } from '../../queries/photos.js';
import { PHOTO_REFUSED } from './assessment-progress.js';
import { usePhotoAssessment } from './use-photo-assessment.js';

const NO_VIN = 'No VIN found in this photo.';

// Text that is nearly a VIN is worth showing: the buyer can mend one character faster than type 17.
function readPlate({ text }) {
    const reading = text && readRecognisedVin(text);
    const isNearlyVin =
        reading &&
        /\d{3}/.test(reading.text) &&
        Math.abs(reading.text.length - VIN_LENGTH) <= 1;

    return reading && (reading.vin || reading.choices.length > 0 || isNearlyVin)
        ? reading.text
        : null;
}

function describeFailure({ error, data: reply }) {
    if (error) {
        return describeError(error);
    }

    if (!reply || reply.outcome === 'cancelled' || readPlate(reply)) {
        return null;
    }

    return reply.outcome === 'refused' ? PHOTO_REFUSED : NO_VIN;
}

/** Has the model read a VIN from a photo. `read` takes a function that gets the photo's URI. */
export function usePlateReader({ onRead }) {
    const photo = usePreparedPhoto();
    const assessment = usePhotoAssessment();

    function dismiss() {
        photo.reset();
        assessment.reset();
    }

    function handleReply(reply) {
        const text = readPlate(reply);

        if (text) {
            onRead(text);
        }
    }

    function read(getUri) {
        assessment.reset();
        photo.run(
            getUri,
            (image) =>
                image &&
                assessment.send({ kind: 'vinPlate', image }, handleReply),
        );
    }

    return {
        read,
        dismiss,
        pickPhoto: () => read(() => choosePhoto('library')),
        cancel: assessment.cancel,
        consentSheet: assessment.consentSheet,
        isSending: assessment.isPending,
        isBusy:
            photo.isPending ||
            assessment.isPending ||
            Boolean(assessment.consentSheet),
        failure: describeFailure({
            ...assessment,
            error: photo.error ?? assessment.error,
        }),
    };
}
