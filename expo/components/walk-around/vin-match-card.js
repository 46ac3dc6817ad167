import { useState } from 'react';
import { formatCount } from '../../lib/format/numbers.js';
import { findDifferingIndexes } from '../../lib/vin/doubt-vin.js';
import { readTypedVin } from '../../lib/vin/read-vin.js';
import { useSaveAnswer } from '../../queries/car.js';
import { VinField } from '../capture/vin-field.js';
import { VinScanner } from '../capture/vin-scanner.js';
import { Badge } from '../design-system/badge.js';
import { ButtonRow } from '../design-system/button-row.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { FullScreenModal } from '../design-system/full-screen-modal.js';
import { Notice } from '../design-system/notice.js';
import { Text } from '../design-system/text.js';
import { VinPlate } from '../vehicle/vin-plate.js';

function Comparison({ vin, seenVin }) {
    const differing = findDifferingIndexes(vin, seenVin);

    return differing.length === 0 ? (
        <Badge tone="pass">Matches</Badge>
    ) : (
        <Notice
            tone="flag"
            title={formatCount(
                differing.length,
                'character differs',
                'characters differ',
            )}
            text="Read it again. If it really differs, don't buy until the DMV has explained why."
        >
            <Text variant="caption">Looked up</Text>
            <VinPlate vin={vin} markedIndexes={differing} tone="brand" />
            <Text variant="caption">Seen here</Text>
            <VinPlate vin={seenVin} markedIndexes={differing} />
        </Notice>
    );
}

export function VinMatchCard({ vin, check, answer }) {
    const save = useSaveAnswer(vin);
    const [text, setText] = useState(answer?.seenVin ?? '');
    const [isScanning, setIsScanning] = useState(false);
    const typedVin = readTypedVin(text).vin;
    const stopScanning = () => setIsScanning(false);

    function handleChange(typed) {
        const seenVin = readTypedVin(typed).vin;

        setText(typed);
        stopScanning();

        if (seenVin !== typedVin) {
            save.mutate({
                checkId: check.id,
                seenVin,
                result: seenVin && (seenVin === vin ? 'fine' : 'concern'),
            });
        }
    }

    return (
        <Card
            title={check.title}
            aside={
                answer?.result === 'skip' ? (
                    <Badge icon="unknown">Skipped</Badge>
                ) : null
            }
        >
            <Text>{check.look}</Text>
            <VinField label="VIN seen" text={text} onChange={handleChange} />
            {typedVin ? (
                <Comparison vin={vin} seenVin={typedVin} />
            ) : (
                <ButtonRow>
                    <Button
                        variant="secondary"
                        icon="scan"
                        onPress={() => setIsScanning(true)}
                    >
                        Scan
                    </Button>
                    <Button
                        variant="secondary"
                        onPress={() =>
                            save.mutate({ checkId: check.id, result: 'skip' })
                        }
                    >
                        Skip
                    </Button>
                </ButtonRow>
            )}
            <ErrorNotice error={save.error} />
            {isScanning ? (
                <FullScreenModal label="Scan VIN" onClose={stopScanning}>
                    <VinScanner
                        onRead={handleChange}
                        onEnterVin={stopScanning}
                        onBack={stopScanning}
                    />
                </FullScreenModal>
            ) : null}
        </Card>
    );
}
