import {
    ANSWER_SCHEMAS,
    MAX_PHOTO_SIDE_PX,
} from '@lotlamp/common/contract/assessments.js';
import { imageMeta } from 'image-meta';
import { RelayError } from '../errors.js';
import { ASSESSMENT_KINDS } from './assessment-kinds.js';

function measure(bytes) {
    try {
        return imageMeta(bytes);
    } catch (cause) {
        throw new RelayError('not_a_jpeg', { cause });
    }
}

function readJpeg(base64) {
    const bytes = Buffer.from(base64, 'base64');
    const { type, width, height } = measure(bytes);

    if (type !== 'jpg') {
        throw new RelayError('not_a_jpeg');
    }

    if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
        throw new RelayError('too_large');
    }

    return bytes;
}

export function createAssessmentService({ budget, model }) {
    return {
        /** All that a caller adds to a prompt is a checked JPEG or a five-character code. The photo is not kept. */
        async assess({ kind, image, code }, { address, signal }) {
            const jpeg = image && readJpeg(image);

            await budget.spend('DAILY_ASSESSMENTS', address);

            const { outcome, answer } = await model.ask({
                ...ASSESSMENT_KINDS[kind],
                name: kind,
                text: code ?? 'Here is the photo.',
                jpeg,
                signal,
            });

            if (outcome !== 'answered') {
                return { outcome };
            }

            if (answer?.usable === false) {
                return { outcome: 'unusable' };
            }

            const { data } = ANSWER_SCHEMAS[kind].safeParse(answer);

            if (!data || answer.usable !== true) {
                throw new RelayError('provider_unavailable', {
                    detail: "the model's answer broke its schema",
                });
            }

            return { outcome, ...data };
        },
    };
}
