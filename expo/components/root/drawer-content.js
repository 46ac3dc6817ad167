import {
    DrawerContentScrollView,
    useDrawerStatus,
} from '@react-navigation/drawer';
import { View } from 'react-native';
import { Mark } from '../design-system/mark.js';
import { Row } from '../design-system/row.js';
import { Text } from '../design-system/text.js';
import { DRAWER_GROUPS } from './destinations.js';

export function DrawerContent({ navigation }) {
    // A browser would otherwise let the Tab key into a closed drawer.
    const visibility = useDrawerStatus() === 'open' ? '' : 'web:invisible';

    function open(route) {
        navigation.closeDrawer();
        navigation.navigate(route);
    }

    return (
        <DrawerContentScrollView>
            <View
                role="navigation"
                aria-label="Menu"
                className={`px-2 ${visibility}`}
            >
                <View className="flex-row items-center gap-3 pb-4 pt-2">
                    <Mark size={40} />
                    <Text variant="headline">Lotlamp</Text>
                </View>
                {DRAWER_GROUPS.map((group) => (
                    <View
                        key={group[0].route}
                        className="border-t border-line py-1"
                    >
                        {group.map(({ route, title, icon }) => (
                            <Row
                                key={route}
                                icon={icon}
                                title={title}
                                onPress={() => open(route)}
                            />
                        ))}
                    </View>
                ))}
            </View>
        </DrawerContentScrollView>
    );
}
