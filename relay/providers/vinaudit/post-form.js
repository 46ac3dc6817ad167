import axios from 'axios';
import { failAs, RelayError } from '../../errors.js';

const DEADLINE_MS = 20_000;

/**
 * Resolves to the reply, or to null when its error is one of `meaningNone`. Any other failure throws.
 * POST keeps the credentials out of URLs, and the body is read at any status, as the vendor documents none.
 */
export async function postForm(url, fields, { meaningNone }) {
    const form = new URLSearchParams(
        Object.entries({ ...fields, format: 'json' }).filter(
            ([, value]) => value !== undefined,
        ),
    );
    const { data, status } = await axios
        .post(url, form, {
            validateStatus: null,
            maxRedirects: 0,
            signal: AbortSignal.timeout(DEADLINE_MS),
        })
        .catch(failAs('provider_unavailable', 'VinAudit'));
    const isRefusal = data?.success === false || Boolean(data?.error);

    // A refusal without a reason means "none" only when the server is otherwise well.
    if (
        isRefusal &&
        meaningNone.includes(data.error) &&
        (data.error || status === 200)
    ) {
        return null;
    }

    if (isRefusal || status !== 200 || !data || typeof data !== 'object') {
        const said = [data?.error, data?.error_message]
            .filter(Boolean)
            .join(': ');
        const secrets = [fields.key, fields.pass, fields.user].filter(Boolean);
        const detail = secrets
            .reduce(
                (text, secret) => text.replaceAll(secret, '[removed]'),
                said,
            )
            .slice(0, 200);

        throw new RelayError('provider_unavailable', {
            detail: `VinAudit answered ${status} ${detail}`,
        });
    }

    return data;
}
