// In order: a failed query's values, any address, and any long run with a digit (a VIN, an ID, a token, a photo).
const PRIVATE_TEXT =
    /\bparams:[^]*|\b(?:[a-z]+:\/\/|data:)\S+|(?=[\w+/=-]{0,200}\d)[\w+/=-]{11,}/gi;

function scrub(text) {
    return text?.replace(PRIVATE_TEXT, '[removed]');
}

/** Leaves a crash report its stack, app version and phone model, and nothing about the buyer or a car. */
export function scrubEvent(event) {
    for (const error of event.errors) {
        error.errorMessage = scrub(error.errorMessage);
    }

    event.context = scrub(event.context);
    event.breadcrumbs = [];
    event.request = {};
    event.device.id = undefined;
    event.setUser();
}
