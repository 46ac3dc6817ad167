import { Notice } from '../design-system/notice.js';

const NOTICES = {
    awaitingApproval: {
        title: 'Waiting for approval',
        text: 'The store has not taken payment yet. The report unlocks by itself once the purchase is approved.',
    },
    pending: {
        title: 'Payment received',
        text: "It isn't confirmed yet. Check payment to finish. You won't be charged again.",
    },
    failed: {
        title: "Payment couldn't be confirmed",
        text: "The store still holds your purchase, so nothing is lost. Check payment again later. You won't be charged again.",
    },
};

export function PaymentNotice({ car }) {
    const notice = NOTICES[car.unlock?.status];

    return notice ? <Notice tone="caution" icon="recent" {...notice} /> : null;
}
