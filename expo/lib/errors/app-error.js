const SENTENCES = {
    nhtsa_unavailable: "NHTSA isn't answering.",
    nhtsa_busy: 'NHTSA is turning requests away. Try again in a minute.',
    nhtsa_unreadable: "NHTSA sent a reply that Lotlamp couldn't read.",
    nhtsa_unreachable:
        "NHTSA couldn't be reached. Connect to fetch vehicle data.",
    relay_unavailable:
        "Lotlamp's server couldn't be reached. Check your connection.",
    database_unavailable: "Lotlamp's server is busy. Try again in a minute.",
    provider_unavailable: "The data provider isn't answering.",
    budget_spent:
        "Today's limit for this has been reached. Try again tomorrow.",
    rate_limited: 'Too many requests at once. Try again in a minute.',
    store_unavailable: "The app store isn't answering.",
    not_unlocked:
        "This phone isn't linked to that purchase yet. Tap Restore Purchases in Settings.",
    earlier_purchase_open:
        'The store is still holding an earlier purchase, so nothing was charged. Try again once it has cleared.',
    assessment_unavailable: 'Assessment unavailable, try again.',
    photo_unreadable: "Couldn't open that photo. Try another.",
    camera_denied:
        'Lotlamp needs the camera to take this photo. You can allow it in Settings.',
    camera_unavailable:
        "Couldn't take a photo with the camera. Pick one instead.",
    library_denied:
        'Lotlamp needs access to your photos to pick one. You can allow it in Settings.',
    share_failed: "Couldn't open sharing. Try again.",
    read_failed: "Couldn't read what is saved on this phone.",
    save_failed:
        "Couldn't save to this phone. Free up some space and try again.",
    unexpected: 'Something went wrong. Try again.',
};

export class AppError extends Error {
    constructor(code, options) {
        super(code, options);
        this.name = 'AppError';
        this.code = code;
    }
}

export function describeError(error) {
    return SENTENCES[error.code] ?? SENTENCES.unexpected;
}

/** For `.catch()`: turns whatever a library threw into one of our codes. */
export function rethrowAs(code) {
    return (cause) => {
        throw new AppError(code, { cause });
    };
}
