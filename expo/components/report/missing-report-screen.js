import { describeError } from '../../lib/errors/app-error.js';
import { useReportDownload } from '../../queries/purchases.js';
import { Card } from '../design-system/card.js';
import { EmptyState } from '../design-system/empty-state.js';
import { Skeleton } from '../design-system/skeleton.js';
import { Screen } from '../root/screen.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { RetryButton } from '../vehicle/lookup-state.js';
import { PaymentNotice } from '../vehicle/payment-notice.js';
import { ReportButton } from '../vehicle/report-button.js';
import { REPORT_SECTIONS } from './report-sections.js';

function DownloadState({ car, download }) {
    if (download.isPending) {
        return Object.values(REPORT_SECTIONS).map(({ title }) => (
            <Card key={title}>
                <Skeleton label={`Loading ${title}`} />
            </Card>
        ));
    }

    if (car.unlock?.status === 'verified') {
        return download.error ? (
            <EmptyState
                icon="caution"
                title="Couldn't fetch your report"
                text={`${describeError(download.error)} Your purchase is kept, and trying again costs nothing.`}
            />
        ) : (
            <EmptyState
                icon="download"
                title="You own this report"
                text="It isn't on this phone. Download it at no charge."
            />
        );
    }

    return (
        <EmptyState
            icon="report"
            title="No report yet"
            text="Title, odometer, theft and accidents are not checked."
        />
    );
}

export function MissingReportScreen({ car }) {
    const download = useReportDownload(car.vin);
    const action =
        download.error && car.unlock?.status === 'verified' ? (
            <RetryButton variant="primary" onPress={download.start} />
        ) : (
            <ReportButton car={car} />
        );

    return (
        <Screen title="Report" footer={download.isPending ? null : action}>
            <CarHeading car={car} />
            <PaymentNotice car={car} />
            <DownloadState car={car} download={download} />
        </Screen>
    );
}
