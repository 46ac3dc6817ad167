import { Badge } from '../design-system/badge.js';

export const STATUS_STYLES = {
    flag: { tone: 'flag', icon: 'flag', word: 'Flagged' },
    pass: { tone: 'pass', icon: 'pass', word: 'No records found' },
    noData: { tone: 'muted', icon: 'unknown', word: 'No data' },
};

export function StatusBadge({ status, words }) {
    const { tone, icon, word } = STATUS_STYLES[status];

    return (
        <Badge tone={tone} icon={icon}>
            {words?.[status] ?? word}
        </Badge>
    );
}
