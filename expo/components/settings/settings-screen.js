import Constants from 'expo-constants';
import { View } from 'react-native';
import { useRestore } from '../../queries/purchases.js';
import { useClearCache, usePhotoConsent } from '../../queries/settings.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { Checkbox } from '../design-system/checkbox.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Fact } from '../design-system/fact.js';
import { Mark } from '../design-system/mark.js';
import { Notice } from '../design-system/notice.js';
import { Footnote, Text } from '../design-system/text.js';
import { Screen } from '../root/screen.js';
import { RestoreButton, RestoreStatus } from '../vehicle/restore-purchases.js';
import { INSPECTION_DISCLAIMER } from '../vehicle/wording.js';

const DATA_SOURCES = [
    [
        'Specs, recalls, ratings and complaints',
        'The U.S. National Highway Traffic Safety Administration (NHTSA), which does not endorse Lotlamp.',
    ],
    [
        'History reports',
        'The National Motor Vehicle Title Information System (NMVTIS) and other records, through VinAudit, an approved provider.',
    ],
    ['Market value and resale', "VinAudit's estimates from recent listings."],
    [
        'Photo assessments and code explanations',
        'A third-party AI model. Its answers are estimates.',
    ],
    ['Trouble codes', 'A table of generic OBD-II codes, kept on this phone.'],
];

function PurchasesCard() {
    const restore = useRestore();

    return (
        <Card title="Purchases">
            <Footnote>
                Download every report you have bought, at no charge.
            </Footnote>
            <RestoreButton restore={restore} />
            <RestoreStatus restore={restore} />
        </Card>
    );
}

function PrivacyCard() {
    const consent = usePhotoConsent();
    const clearing = useClearCache();

    return (
        <Card title="Privacy and storage">
            <Checkbox
                label="Send photos without asking"
                detail="Only the ones you choose, to a third-party AI model."
                isChecked={consent.isGiven}
                onChange={consent.set}
            />
            <Button
                variant="secondary"
                isBusy={clearing.isPending}
                onPress={clearing.run}
            >
                Clear cache
            </Button>
            {clearing.isSuccess ? (
                <Notice tone="brand" icon="check" text="Cache cleared." />
            ) : null}
            <ErrorNotice error={clearing.error ?? consent.error} />
            <Footnote>
                Clears recent lookups and saved copies of specs, recalls and
                values. Your Garage and reports stay.
            </Footnote>
        </Card>
    );
}

export function SettingsScreen() {
    return (
        <Screen title="Settings">
            <PurchasesCard />
            <PrivacyCard />
            <Card title="Data sources">
                {DATA_SOURCES.map(([name, source]) => (
                    <Fact key={name} name={name} value={source} />
                ))}
            </Card>
            <Card title="About">
                <View className="flex-row items-center gap-3">
                    <Mark size={48} />
                    <Fact
                        name="Lotlamp"
                        value={`Version ${Constants.expoConfig.version}`}
                        className="flex-1"
                    />
                </View>
                <Text>{INSPECTION_DISCLAIMER}</Text>
                <Footnote>
                    There is no account. An anonymous ID links this phone to its
                    purchases and is used for nothing else. On Android it is
                    derived from an ID that the phone gives this app.
                </Footnote>
            </Card>
        </Screen>
    );
}
