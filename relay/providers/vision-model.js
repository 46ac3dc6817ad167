import OpenAI from 'openai';
import { RelayError } from '../errors.js';

// The upload also counts against the app's 30 s.
const DEADLINE_MS = 25_000;
// Hidden reasoning counts against this too.
const MAX_COMPLETION_TOKENS = 4000;

const OUTCOMES_BY_ERROR_CODE = {
    content_filter: 'refused',
    content_policy_violation: 'refused',
    invalid_image_format: 'unusable',
    sanitizer_server_error: 'unusable',
};

function readCompletion(completion) {
    const [{ message, finish_reason: finishReason }] = completion.choices;

    if (finishReason === 'content_filter' || message.refusal) {
        return { outcome: 'refused' };
    }

    if (finishReason === 'length') {
        throw new RelayError('provider_unavailable', {
            detail: 'the answer was cut off',
        });
    }

    return { outcome: 'answered', answer: JSON.parse(message.content) };
}

export function createVisionModel(settings, { deadlineMs = DEADLINE_MS } = {}) {
    // A retry would wait out any Retry-After, however long, and no signal cuts that wait short.
    const client = new OpenAI({
        baseURL: settings.MODEL_URL,
        apiKey: settings.MODEL_KEY,
        maxRetries: 0,
    });

    async function ask({ name, instructions, schema, text, jpeg, signal }) {
        const images = jpeg
            ? [
                  {
                      type: 'image_url',
                      image_url: {
                          url: `data:image/jpeg;base64,${jpeg.toString('base64')}`,
                      },
                  },
              ]
            : [];
        const deadline = AbortSignal.timeout(deadlineMs);
        const request = {
            model: settings.MODEL_NAME,
            max_completion_tokens: MAX_COMPLETION_TOKENS,
            response_format: {
                type: 'json_schema',
                json_schema: { name, schema, strict: true },
            },
            messages: [
                { role: 'system', content: instructions },
                { role: 'user', content: [{ type: 'text', text }, ...images] },
            ],
        };

        try {
            return readCompletion(
                await client.chat.completions.create(request, {
                    signal: AbortSignal.any([deadline, signal]),
                }),
            );
        } catch (cause) {
            const outcome =
                cause.status === 400 && OUTCOMES_BY_ERROR_CODE[cause.code];

            if (outcome) {
                return { outcome };
            }

            throw new RelayError('provider_unavailable', {
                detail: deadline.aborted
                    ? 'the model missed its deadline'
                    : 'the model',
                cause,
            });
        }
    }

    return { ask };
}
