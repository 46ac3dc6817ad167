import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { rethrowAs } from '../../lib/errors/app-error.js';
import { listSellerFindings } from '../../lib/findings/seller-findings.js';
import { useSaveFinding } from '../../queries/car.js';
import { useRecalls } from '../../queries/safety.js';
import { useServices } from '../../queries/services.js';
import { useAction } from '../../queries/use-action.js';
import { ButtonRow } from '../design-system/button-row.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Checkbox } from '../design-system/checkbox.js';
import { Disclosure } from '../design-system/disclosure.js';
import { Divided } from '../design-system/divided.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { FullScreenModal } from '../design-system/full-screen-modal.js';
import { IconButton } from '../design-system/icon-button.js';
import { Screen } from '../root/screen.js';
import { MissingReportScreen } from './missing-report-screen.js';
import { SummaryCard } from './summary-card.js';

function ShowToSeller({ onClose, children }) {
    const insets = useSafeAreaInsets();

    return (
        <FullScreenModal label="Seller Summary" onClose={onClose}>
            <View
                className="flex-1"
                style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
            >
                <View className="items-end px-1">
                    <IconButton icon="close" label="Close" onPress={onClose} />
                </View>
                <ScrollView tabIndex={0} contentContainerClassName="px-3 pb-4">
                    {children}
                </ScrollView>
            </View>
        </FullScreenModal>
    );
}

function SellerSummary({ car }) {
    const { sharing } = useServices();
    const card = useRef(null);
    const [isShowing, setIsShowing] = useState(false);
    const save = useSaveFinding(car.vin);
    const share = useAction({
        mutationFn: () =>
            sharing
                .shareView(card.current, { title: 'Seller Summary' })
                .catch(rethrowAs('share_failed')),
    });
    const findings = listSellerFindings({
        report: car.report,
        recalls: useRecalls(car),
        dashMiles: car.entry.dashMiles,
    });
    const ticked = findings.filter(
        ({ text }) => !car.untickedFindings.includes(text),
    );

    const footer = (
        <>
            <ErrorNotice error={share.error ?? save.error} />
            <ButtonRow>
                <Button
                    variant="secondary"
                    icon="share"
                    isDisabled={ticked.length === 0}
                    isBusy={share.isPending}
                    onPress={share.run}
                >
                    Share
                </Button>
                <Button
                    icon="show"
                    isDisabled={ticked.length === 0}
                    onPress={() => setIsShowing(true)}
                >
                    Show
                </Button>
            </ButtonRow>
        </>
    );

    return (
        <Screen title="Seller Summary" footer={footer}>
            <Card>
                <Divided>
                    <Disclosure
                        title="Choose findings"
                        detail={`${ticked.length} of ${findings.length} on the card`}
                    >
                        <Divided>
                            {findings.map((finding) => (
                                <Checkbox
                                    key={finding.text}
                                    label={finding.text}
                                    isChecked={ticked.includes(finding)}
                                    onChange={(included) =>
                                        save.mutate({ ...finding, included })
                                    }
                                />
                            ))}
                        </Divided>
                    </Disclosure>
                </Divided>
            </Card>
            <SummaryCard ref={card} car={car} findings={ticked} />
            {isShowing ? (
                <ShowToSeller onClose={() => setIsShowing(false)}>
                    <SummaryCard car={car} findings={ticked} />
                </ShowToSeller>
            ) : null}
        </Screen>
    );
}

export function SellerSummaryScreen({ car }) {
    return car.report ? (
        <SellerSummary car={car} />
    ) : (
        <MissingReportScreen car={car} />
    );
}
