import { View } from 'react-native';
import { useIsOnline } from '../../queries/use-is-online.js';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';

export function OfflineBanner() {
    return useIsOnline() ? null : (
        <View
            accessible
            role="alert"
            className="flex-row items-center justify-center gap-2 bg-caution-soft px-4 py-2"
        >
            <Icon name="offline" tone="caution" size={16} />
            <Text variant="caption" tone="caution" className="shrink">
                You're offline. Saved cars and reports still open.
            </Text>
        </View>
    );
}
