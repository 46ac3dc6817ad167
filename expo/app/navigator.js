import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColors } from '../components/design-system/use-colors.js';
import { DrawerContent } from '../components/root/drawer-content.js';
import { usePurchaseDrain } from '../queries/purchases.js';
import { RouteScreen } from './route-screen.js';
import { ROUTES } from './routes.js';

const Drawer = createDrawerNavigator();

const LINKING = {
    prefixes: ['lotlamp://'],
    config: {
        screens: Object.fromEntries(
            Object.entries(ROUTES).map(([name, { path }]) => [name, path]),
        ),
    },
};

// Elsewhere an edge swipe would fight swipe-to-delete, or be taken for Back.
const screenOptions = ({ route }) => ({
    headerShown: false,
    drawerType: 'front',
    drawerStyle: { width: 300 },
    swipeEnabled: route.name === 'Home',
});

export function Navigator({ children }) {
    const colors = useColors();
    const theme = useMemo(
        () => ({
            ...DefaultTheme,
            colors: {
                ...DefaultTheme.colors,
                background: colors.page,
                card: colors.card,
            },
        }),
        [colors],
    );

    usePurchaseDrain();

    return (
        <NavigationContainer
            linking={LINKING}
            theme={theme}
            documentTitle={{ enabled: false }}
        >
            <Drawer.Navigator
                backBehavior="fullHistory"
                drawerContent={(props) => <DrawerContent {...props} />}
                screenOptions={screenOptions}
            >
                {Object.keys(ROUTES).map((name) => (
                    <Drawer.Screen
                        key={name}
                        name={name}
                        component={RouteScreen}
                    />
                ))}
            </Drawer.Navigator>
            {children}
        </NavigationContainer>
    );
}
