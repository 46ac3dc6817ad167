import { View } from 'react-native';
import { FLAG_GUIDANCE } from '../../lib/findings/flag-guidance.js';
import { Card } from '../design-system/card.js';
import { Fact } from '../design-system/fact.js';
import { Icon } from '../design-system/icon.js';
import { Notice } from '../design-system/notice.js';
import { Footnote, Text } from '../design-system/text.js';
import { StatusBadge } from '../vehicle/status-badge.js';
import { REPORT_SECTIONS } from './report-sections.js';

function FlagGroup({ kind, flags, isExplainedAbove }) {
    const { explanation, question } = FLAG_GUIDANCE[kind];

    return (
        <Notice
            tone="flag"
            title={flags.map(({ text }) => text).join('\n')}
            text={isExplainedAbove ? 'Explained under Title.' : explanation}
        >
            {isExplainedAbove ? null : (
                <View className="flex-row gap-2.5 rounded-lg bg-card p-2.5">
                    <Icon name="question" tone="brand" size={18} />
                    <Fact
                        name="Ask the seller"
                        value={question}
                        className="flex-1"
                    />
                </View>
            )}
        </Notice>
    );
}

export function SectionCard({ name, sections, children }) {
    const { title, words, limit } = REPORT_SECTIONS[name];
    const { status, flags, sources, summary } = sections[name];
    const isInTitle = (kind) =>
        name !== 'title' &&
        sections.title.flags.some((flag) => flag.kind === kind);

    return (
        <Card
            title={title}
            aside={<StatusBadge status={status} words={words} />}
        >
            {status === 'flag' ? null : <Text>{summary}</Text>}
            {[...new Set(flags.map(({ kind }) => kind))].map((kind) => (
                <FlagGroup
                    key={kind}
                    kind={kind}
                    flags={flags.filter((flag) => flag.kind === kind)}
                    isExplainedAbove={isInTitle(kind)}
                />
            ))}
            {sources.map((source) => (
                <View
                    key={source.name}
                    accessible
                    className="flex-row flex-wrap items-center justify-between gap-2"
                >
                    <Text variant="small">{source.name}</Text>
                    <StatusBadge status={source.status} />
                </View>
            ))}
            {children}
            <Footnote>{limit}</Footnote>
        </Card>
    );
}
