import { useNavigation, useRoute } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Icon } from '../design-system/icon.js';
import { Text } from '../design-system/text.js';
import { TABS } from './destinations.js';

export function TabBar() {
    const navigation = useNavigation();
    const current = useRoute().name;

    return (
        <View role="tablist" className="flex-row">
            {TABS.map(({ route, title, icon }) => {
                const isCurrent = route === current;
                const tone = isCurrent ? 'brand' : 'muted';

                return (
                    <Pressable
                        key={route}
                        role="tab"
                        aria-selected={isCurrent}
                        onPress={() => navigation.navigate(route)}
                        className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
                    >
                        <View
                            className={`rounded-2xl px-5 py-1 ${isCurrent ? 'bg-brand-soft' : 'bg-card'}`}
                        >
                            <Icon name={icon} tone={tone} size={22} />
                        </View>
                        <Text variant="caption" tone={tone}>
                            {title}
                        </Text>
                    </Pressable>
                );
            })}
        </View>
    );
}
