import { formatVinEnding } from '../../lib/format/car-name.js';
import { useDeleteCar } from '../../queries/garage.js';
import { ConfirmSheet } from '../design-system/confirm-sheet.js';
import { Notice } from '../design-system/notice.js';

export function DeleteCarSheet({ vin, name, isPaidFor, onDeleted, onClose }) {
    const deletion = useDeleteCar(vin, { onDeleted });

    return (
        <ConfirmSheet
            title={`Delete ${name}?`}
            text={`${formatVinEnding(vin)}. Its notes, price checks, cost estimate, walk-around and photos are removed from this phone.`}
            confirmLabel="Delete"
            variant="danger"
            isBusy={deletion.isPending}
            error={deletion.error}
            onConfirm={deletion.run}
            onClose={onClose}
        >
            {isPaidFor ? (
                <Notice text="The report goes too, but you can download it again at no charge, or get it back with Restore Purchases." />
            ) : null}
        </ConfirmSheet>
    );
}
