import { describeError } from '../../lib/errors/app-error.js';
import { Notice } from './notice.js';

export function ErrorNotice({ error, ...props }) {
    return error ? (
        <Notice tone="caution" text={describeError(error)} {...props} />
    ) : null;
}
