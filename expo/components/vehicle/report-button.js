import { useNavigation } from '@react-navigation/native';
import { isPaid } from '../../lib/purchases/purchase-flow.js';
import { useReportDownload } from '../../queries/purchases.js';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Button } from '../design-system/button.js';

/** The next step towards a car's report. Once it is paid for, that is never a purchase. */
export function useReportStep({ vin, report, unlock }) {
    const navigation = useNavigation();
    const download = useReportDownload(vin);
    const isDisabled = !useIsOnline();
    const open = (route) => () => navigation.navigate(route, { vin });

    if (report) {
        return { label: 'Open Report', onPress: open('Report') };
    }

    if (unlock?.status === 'verified') {
        return {
            label: 'Download again',
            isDisabled,
            onPress() {
                download.start();
                navigation.navigate('Report', { vin });
            },
        };
    }

    return {
        label: isPaid(unlock?.status) ? 'Check payment' : 'Unlock Full Report',
        isDisabled,
        onPress: open('Unlock'),
    };
}

export function ReportButton({ car }) {
    const { label, ...step } = useReportStep(car);

    return <Button {...step}>{label}</Button>;
}
