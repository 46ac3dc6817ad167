import { memo } from 'react';
import { View } from 'react-native';
import { formatCostRange } from '../../lib/format/numbers.js';
import { lookUpCode } from '../../lib/obd/look-up-code.js';
import { useAssessment } from '../../queries/assessment.js';
import { useIsOnline } from '../../queries/use-is-online.js';
import { AssessmentProgress } from '../capture/assessment-progress.js';
import { Badge } from '../design-system/badge.js';
import { Button } from '../design-system/button.js';
import { Card } from '../design-system/card.js';
import { ErrorNotice } from '../design-system/error-notice.js';
import { Fact } from '../design-system/fact.js';
import { Notice } from '../design-system/notice.js';
import { Text } from '../design-system/text.js';
import { EstimateDisclaimer } from '../vehicle/diagnosis-result.js';

function Explanation({ code }) {
    const isOnline = useIsOnline();
    const { data: answer, error, isPending, run, cancel } = useAssessment();

    if (isPending) {
        return (
            <AssessmentProgress label="Asking the model…" onCancel={cancel} />
        );
    }

    if (answer?.outcome === 'answered') {
        return (
            <View className="gap-3 border-t border-line pt-3">
                <Fact name="AI estimate" value={answer.description} />
                <Fact
                    name="Likely causes"
                    value={answer.likelyCauses
                        .map((cause) => `• ${cause}`)
                        .join('\n')}
                />
                <Fact
                    name="Estimated repair cost"
                    variant="plate"
                    value={formatCostRange(answer)}
                />
                <EstimateDisclaimer />
            </View>
        );
    }

    return (
        <>
            <ErrorNotice error={error} />
            {['refused', 'unusable'].includes(answer?.outcome) ? (
                <Notice tone="caution" text="Couldn't explain this code." />
            ) : null}
            <Button
                variant="secondary"
                icon="question"
                aria-label={`Explain ${code}`}
                isDisabled={!isOnline}
                onPress={() => run({ kind: 'troubleCode', code })}
            >
                Explain
            </Button>
        </>
    );
}

export const CodeCard = memo(function CodeCard({ code }) {
    const { definition, absence, system } = lookUpCode(code);

    return (
        <Card>
            <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Text role="heading" aria-level={2} variant="plate">
                    {code}
                </Text>
                <Badge icon="code">{system.name}</Badge>
            </View>
            <Text variant="headline">{definition ?? 'Code not in table'}</Text>
            {absence ? <Text>{absence}</Text> : null}
            <Fact
                name="What a fault here means for a buyer"
                value={system.forBuyer}
            />
            <Explanation code={code} />
        </Card>
    );
});
