import { Button } from './button.js';
import { ErrorNotice } from './error-notice.js';
import { Sheet } from './sheet.js';
import { Text } from './text.js';

export function ConfirmSheet({
    title,
    text,
    confirmLabel,
    variant = 'primary',
    isBusy,
    error,
    onConfirm,
    onClose,
    children,
}) {
    return (
        <Sheet title={title} onClose={onClose}>
            <Text tone="muted">{text}</Text>
            {children}
            <ErrorNotice error={error} />
            <Button
                variant={variant}
                isBusy={isBusy}
                onPress={onConfirm}
                className="mt-1"
            >
                {confirmLabel}
            </Button>
            <Button variant="secondary" onPress={onClose}>
                Cancel
            </Button>
        </Sheet>
    );
}
