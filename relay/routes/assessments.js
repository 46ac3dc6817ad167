import {
    assessmentRequest,
    MAX_ASSESSMENT_REQUEST_BYTES,
} from '@lotlamp/common/contract/assessments.js';

export async function assessmentRoutes(app, { assessments, settings }) {
    const options = {
        schema: { body: assessmentRequest },
        bodyLimit: MAX_ASSESSMENT_REQUEST_BYTES,
        config: { rateLimit: { max: settings.ASSESSMENTS_PER_MINUTE } },
    };

    app.post('/ai/assess', options, ({ body, address }, reply) => {
        const callerLeft = new AbortController();

        reply.raw.once('close', () => callerLeft.abort());

        return assessments.assess(body, { address, signal: callerLeft.signal });
    });
}
