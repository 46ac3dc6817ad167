import { describeRestore } from '../../lib/purchases/describe-restore.js';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Button } from '../design-system/button.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Notice } from '../design-system/notice.js';

export function RestoreButton({ restore, variant = 'secondary' }) {
    return (
        <Button
            variant={variant}
            isDisabled={!useIsOnline()}
            isBusy={restore.isPending}
            onPress={restore.run}
        >
            Restore Purchases
        </Button>
    );
}

export function RestoreStatus({
    restore: { isPending, progress, data, error },
}) {
    if (isPending) {
        return (
            <Notice
                icon="download"
                text={
                    progress?.total > 0
                        ? `Downloading reports: ${progress.done} of ${progress.total}…`
                        : 'Looking for your purchases…'
                }
            />
        );
    }

    if (!data) {
        return <ErrorNotice title="Couldn't restore" error={error} />;
    }

    const { isIncomplete, text } = describeRestore(data);

    return <Notice tone={isIncomplete ? 'caution' : 'brand'} text={text} />;
}
