import { REPORT_PRODUCT_ID } from '@lotlamp/common/contract/purchases.js';
import { useIsFocused } from '@react-navigation/native';
import {
    focusManager,
    onlineManager,
    useMutation,
    useMutationState,
    useQuery,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { LOOKUP } from './query-client.js';
import { useServices } from './services.js';
import { useAction } from './use-action.js';

/** Settles unfinished purchases at launch, on a return to the foreground or the network, and on store events. */
export function usePurchaseDrain() {
    const { purchases, billing } = useServices();
    const { mutate } = useMutation({ mutationFn: () => purchases.drain() });

    useEffect(() => {
        const drainIf = (isBack) => isBack && mutate();
        const subscription = billing.onPurchase(() => mutate());
        const unsubscribers = [
            focusManager.subscribe(drainIf),
            onlineManager.subscribe(drainIf),
            () => subscription.remove(),
        ];

        mutate();

        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [billing, mutate]);
}

export function useReportPrice() {
    const { billing } = useServices();

    return useQuery({
        queryKey: [LOOKUP, 'report-price'],
        queryFn: () => billing.getPrice(REPORT_PRODUCT_ID),
        enabled: useIsFocused(),
    });
}

/** A download starts on one screen and is watched on another, so its state is the latest attempt's for this VIN. */
export function useReportDownload(vin) {
    const { purchases } = useServices();
    const mutationKey = ['download-report', vin];
    const { run } = useAction({
        mutationKey,
        mutationFn: () => purchases.downloadReport(vin),
    });
    const latest = useMutationState({ filters: { mutationKey } }).at(-1);

    return {
        start: () => run(),
        isPending: latest?.status === 'pending',
        error: latest?.error,
    };
}

/** Runs the flow's `buy` or `checkPayment` step. */
export function usePayment(vin) {
    const { purchases } = useServices();
    const download = useReportDownload(vin);

    return useAction({
        mutationFn: (step) => purchases[step](vin),
        onSuccess({ outcome }) {
            if (outcome === 'verified') {
                download.start();
            }
        },
    });
}

export function useRestore() {
    const { purchases } = useServices();
    const [progress, setProgress] = useState(null);

    return {
        ...useAction({
            mutationFn: () => purchases.restore(setProgress),
            onSettled: () => setProgress(null),
        }),
        progress,
    };
}
