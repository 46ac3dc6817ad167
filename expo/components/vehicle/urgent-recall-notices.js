import { Notice } from '../design-system/notice.js';

export function UrgentRecallNotices({ recalls: { value } }) {
    const isAdvised = (advice) =>
        value?.recalls.some((recall) => recall[advice]);

    return (
        <>
            {isAdvised('doNotDrive') ? (
                <Notice
                    tone="flag"
                    icon="caution"
                    title="Do not drive"
                    text="A recall for this model year tells owners not to drive until it is repaired. Check this VIN at nhtsa.gov/recalls before a test drive."
                />
            ) : null}
            {isAdvised('parkOutside') ? (
                <Notice
                    tone="caution"
                    title="Park outside"
                    text="A recall for this model year warns of fire, even while parked."
                />
            ) : null}
        </>
    );
}
