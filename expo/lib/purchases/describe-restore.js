import { formatCount } from '../format/numbers.js';
import { joinKnown } from '../format/text.js';

/** "No purchases found" is said only when the store and the relay both answered. */
export function describeRestore({
    restored,
    notDownloaded,
    alreadyHere,
    unspent,
    unconfirmed,
    isStoreUnanswered,
}) {
    const isIncomplete =
        notDownloaded > 0 || unconfirmed > 0 || isStoreUnanswered;
    const text = joinKnown([
        restored && `${formatCount(restored, 'report')} restored.`,
        alreadyHere &&
            `${formatCount(alreadyHere, 'report was', 'reports were')} already on this phone.`,
        unspent &&
            `${formatCount(unspent, 'purchase is', 'purchases are')} unused, so your next Buy costs nothing.`,
        notDownloaded &&
            `${formatCount(notDownloaded, 'report')} couldn't be downloaded.`,
        unconfirmed &&
            `${formatCount(unconfirmed, 'purchase')} couldn't be confirmed.`,
        isStoreUnanswered &&
            "The app store didn't answer, so there may be more.",
        isIncomplete && 'Restoring again costs nothing.',
    ]);

    return {
        isIncomplete,
        text: text ?? 'No purchases found for this phone or store account.',
    };
}
