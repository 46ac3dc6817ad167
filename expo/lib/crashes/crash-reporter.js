import Bugsnag from '@bugsnag/expo';
import { scrubEvent } from './scrub-event.js';

/** Without a key, crash reporting is off. */
export function startCrashReporter({ apiKey }) {
    if (!apiKey) {
        return { notify() {} };
    }

    // Breadcrumbs would hold request URLs, and sessions a device ID.
    Bugsnag.start({
        apiKey,
        enabledBreadcrumbTypes: [],
        autoTrackSessions: false,
        onError: scrubEvent,
    });

    return { notify: (error) => Bugsnag.notify(error) };
}
