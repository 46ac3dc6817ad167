import { describeError } from '../../lib/errors/app-error.js';
import { formatDay } from '../../lib/format/dates.js';
import { joinKnown } from '../../lib/format/text.js';
import { PASSING_GAPS } from '../../lib/nhtsa/ask-under-every-name.js';
import { useIsSlow } from '../../queries/use-clock.js';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Button } from '../design-system/button.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Notice } from '../design-system/notice.js';
import { Skeleton } from '../design-system/skeleton.js';
import { Footnote } from '../design-system/text.js';
import { GAP_SENTENCES } from './wording.js';

export function RetryButton(props) {
    return (
        <Button
            variant="secondary"
            icon="retry"
            isDisabled={!useIsOnline()}
            {...props}
        >
            Retry
        </Button>
    );
}

function Missing({ lookup, subject, failure, shape }) {
    if (lookup.isUnnamed) {
        return (
            <Notice
                icon="unknown"
                title="Not checked"
                text={`NHTSA files ${subject} by year, make and model, and this VIN didn't decode to all three.`}
            />
        );
    }

    if (lookup.isOffline) {
        return <Notice icon="offline" text="Connect to fetch vehicle data." />;
    }

    if (lookup.error) {
        return (
            <ErrorNotice title={failure} error={lookup.error}>
                <RetryButton onPress={lookup.retry} />
            </ErrorNotice>
        );
    }

    return <Skeleton label={`Loading ${subject}`} shape={shape} />;
}

function Shortcomings({ lookup }) {
    const {
        value: { gap },
        isStale,
        fetchedAt,
        error,
        isLoading,
        retry,
    } = lookup;
    const text = joinKnown([
        GAP_SENTENCES[gap],
        isStale && `Saved on ${formatDay(fetchedAt)}.`,
        error && `Couldn't refresh. ${describeError(error)}`,
    ]);

    return text ? (
        <Notice
            tone={gap || error ? 'caution' : 'muted'}
            title={gap ? 'Partial list' : undefined}
            text={text}
        >
            {error || PASSING_GAPS.includes(gap) ? (
                <RetryButton isBusy={isLoading} onPress={retry} />
            ) : null}
        </Notice>
    ) : null;
}

/** Every state of a cached lookup. `children` draws its value, and is called only when there is one. */
export function LookupState({ lookup, children, ...missing }) {
    const isSlow = useIsSlow(lookup.isLoading);

    return (
        <>
            {lookup.value ? (
                <>
                    {children(lookup.value)}
                    <Shortcomings lookup={lookup} />
                </>
            ) : (
                <Missing lookup={lookup} {...missing} />
            )}
            {isSlow ? (
                <Footnote aria-live="polite">
                    This is taking longer than usual. Still trying…
                </Footnote>
            ) : null}
        </>
    );
}
