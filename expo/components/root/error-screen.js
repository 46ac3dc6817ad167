import { View } from 'react-native';
import { Button } from '../design-system/button.js';
import { EmptyState } from '../design-system/empty-state.js';

export function ErrorScreen({ title, text, onRetry }) {
    return (
        <View className="flex-1 justify-center bg-page p-4">
            <EmptyState icon="caution" title={title} text={text}>
                <Button onPress={onRetry}>Try again</Button>
            </EmptyState>
        </View>
    );
}
