import { isPaid } from '../../lib/purchases/purchase-flow.js';
import {
    usePayment,
    useReportPrice,
    useRestore,
} from '../../queries/purchases.js';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Button } from '../design-system/button.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Notice } from '../design-system/notice.js';
import { Screen } from '../root/screen.js';
import { useHistory } from '../root/use-history.js';
import { CarHeading } from '../vehicle/car-heading.js';
import { PaymentNotice } from '../vehicle/payment-notice.js';
import { ReportButton } from '../vehicle/report-button.js';
import { RestoreButton, RestoreStatus } from '../vehicle/restore-purchases.js';
import { BuyButton } from './buy-button.js';
import { ContentsCard, LimitsCard, PriceCard } from './offer-cards.js';

function PaymentResult({ payment: { data, error }, isPaidFor }) {
    const notice = {
        noRecords: {
            title: 'No title records for this VIN',
            text: 'There is no report to sell, so you were not charged. That says nothing about its history: check the VIN, and ask to see the title.',
        },
        storeFailed: {
            title: "The purchase didn't go through",
            text: data?.message,
        },
        refunded: {
            title: 'That payment was canceled or refunded',
            text: 'The store has kept no money for this report.',
        },
    }[data?.outcome];

    return notice ? (
        <Notice tone="caution" {...notice} />
    ) : (
        <ErrorNotice
            title={
                isPaidFor
                    ? "Couldn't check the payment"
                    : "Couldn't complete the purchase"
            }
            error={error}
        />
    );
}

export function UnlockScreen({ car }) {
    const { vin } = car;
    const { replace } = useHistory();
    const isOnline = useIsOnline();
    const price = useReportPrice();
    const payment = usePayment(vin);
    const restore = useRestore();
    const isOwned = Boolean(car.report) || car.unlock?.status === 'verified';
    const isPaidFor = isOwned || isPaid(car.unlock?.status);

    function pay(step) {
        payment.run(step, ({ outcome }) => {
            const route = { verified: 'Report', cancelled: 'Snapshot' }[
                outcome
            ];

            if (route) {
                replace(route, { vin });
            }
        });
    }

    function renderMainAction() {
        if (isOwned && !payment.isPending) {
            return <ReportButton car={car} />;
        }

        return isPaidFor ? (
            <Button
                isDisabled={!isOnline}
                isBusy={payment.isPending}
                onPress={() => pay('checkPayment')}
            >
                Check payment
            </Button>
        ) : (
            <BuyButton
                car={car}
                price={price.data}
                isBusy={payment.isPending}
                onBuy={() => pay('buy')}
            />
        );
    }

    return (
        <Screen
            title="Unlock Full Report"
            scrollToTopOn={[payment.status, restore.status].join()}
            footer={
                <>
                    {renderMainAction()}
                    <RestoreButton restore={restore} variant="ghost" />
                </>
            }
        >
            <CarHeading car={car} />
            <RestoreStatus restore={restore} />
            {payment.isPending ? null : <PaymentNotice car={car} />}
            {isOwned ? (
                <Notice tone="brand" icon="check" text="You own this report." />
            ) : (
                <PaymentResult payment={payment} isPaidFor={isPaidFor} />
            )}
            {isPaidFor ? null : <PriceCard price={price} />}
            <ContentsCard />
            <LimitsCard />
        </Screen>
    );
}
