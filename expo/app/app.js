import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useBundledFonts } from '../components/design-system/use-bundled-fonts.js';
import { ErrorScreen } from '../components/root/error-screen.js';
import { createQueryClient } from '../queries/query-client.js';
import { ServicesContext, useOpenedServices } from '../queries/services.js';
import { Navigator } from './navigator.js';

preventAutoHideAsync();

function Launch({ services, children }) {
    const areFontsSettled = useBundledFonts();
    const opened = useOpenedServices(services);
    const isReady = areFontsSettled && !opened.isPending;

    useEffect(() => {
        if (isReady) {
            hideSplash();
        }
    }, [isReady]);

    if (!isReady) {
        return null;
    }

    if (opened.error) {
        return (
            <ErrorScreen
                title="Couldn't open your saved cars"
                text="Nothing has been deleted. If Lotlamp is open in another window, close that one and reopen this one. Otherwise, free up some space."
                onRetry={opened.refetch}
            />
        );
    }

    return (
        <ServicesContext value={opened.data}>
            <Navigator>{children}</Navigator>
        </ServicesContext>
    );
}

/** `services` are all that the app knows of the outside world. */
export function App({ services, children }) {
    const [queryClient] = useState(() => createQueryClient(services));

    function handleCrash(error) {
        // A crash in the first render would otherwise stay hidden behind the splash.
        hideSplash();
        services.crashReporter.notify(error);
    }

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <StatusBar style="auto" />
                <View className="flex-1 items-center bg-page">
                    <View className="w-full max-w-column flex-1 overflow-hidden">
                        <ErrorBoundary
                            onError={handleCrash}
                            fallbackRender={({ resetErrorBoundary }) => (
                                <ErrorScreen
                                    title="Something went wrong"
                                    text="Your cars and reports are still on this phone."
                                    onRetry={resetErrorBoundary}
                                />
                            )}
                        >
                            <QueryClientProvider client={queryClient}>
                                <Launch services={services}>{children}</Launch>
                            </QueryClientProvider>
                        </ErrorBoundary>
                    </View>
                </View>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
