import { once } from 'node:events';
import { SAMPLE_ANSWERS } from '../../sample-cars/answers.js';

export function completion(message, finishReason = 'stop') {
    return {
        choices: [
            {
                finish_reason: finishReason,
                message: {
                    role: 'assistant',
                    content: null,
                    refusal: null,
                    ...message,
                },
            },
        ],
    };
}

export async function visionModelStandIn(app) {
    let behaviour = 'answer';

    app.post('/behaviour', ({ body }) => {
        behaviour = body.behaviour;

        return body;
    });

    app.post(
        '/v1/chat/completions',
        { bodyLimit: 2 * 1024 * 1024 },
        async ({ body }, reply) => {
            if (behaviour === 'hang') {
                await once(reply.raw, 'close');
            }

            const answer = {
                usable: true,
                ...SAMPLE_ANSWERS[body.response_format.json_schema.name],
            };

            return completion(
                behaviour === 'refuse'
                    ? { refusal: 'Sample refusal.' }
                    : { content: JSON.stringify(answer) },
            );
        },
    );
}
