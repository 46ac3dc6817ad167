import { formatCostRange } from '../../lib/format/numbers.js';
import { capitalize } from '../../lib/format/text.js';
import { Badge } from '../design-system/badge.js';
import { Fact } from '../design-system/fact.js';
import { Notice } from '../design-system/notice.js';
import { Footnote, Text } from '../design-system/text.js';
import { INSPECTION_DISCLAIMER } from './wording.js';

const SEVERITY_TONES = { low: 'muted', medium: 'caution', high: 'flag' };

export function EstimateDisclaimer() {
    return (
        <Footnote>
            This is an estimate by an AI model. It can be wrong, and it cannot
            see hidden faults. {INSPECTION_DISCLAIMER}
        </Footnote>
    );
}

export function WarningLampAdvice() {
    return (
        <Notice
            tone="flag"
            icon="caution"
            text="A red or flashing lamp means stop and have the car checked."
        />
    );
}

export function DiagnosisResult({ kind, answer }) {
    return (
        <>
            <Badge tone={SEVERITY_TONES[answer.severity]}>
                {capitalize(answer.severity)} severity
            </Badge>
            {kind === 'warningLight' ? <WarningLampAdvice /> : null}
            <Text>{answer.description}</Text>
            <Fact name="Likely cause" value={answer.likelyCause} />
            <Fact
                name="Estimated repair cost"
                variant="plate"
                value={formatCostRange(answer)}
            />
            <EstimateDisclaimer />
        </>
    );
}
