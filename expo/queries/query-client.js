import {
    focusManager,
    MutationCache,
    onlineManager,
    QueryCache,
    QueryClient,
} from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { AppError } from '../lib/errors/app-error.js';

/** Keys start with one of these: what the buyer has stored, or what was looked up and can be fetched again. */
export const STORED = 'stored';
export const LOOKUP = 'lookup';

/** For queries that read the phone itself, which would otherwise pause offline. */
export const ON_DEVICE = { networkMode: 'always', staleTime: Infinity };

function watchNetwork(setOnline) {
    const update = ({ isConnected }) => setOnline(isConnected !== false);
    const subscription = addNetworkStateListener(update);

    getNetworkStateAsync().then(update);

    return () => subscription.remove();
}

function watchForeground(setFocused) {
    const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state === 'active'),
    );

    return () => subscription.remove();
}

export function createQueryClient({ crashReporter }) {
    // An AppError is a fault that a screen explains. Anything else is a bug.
    function onError(error) {
        if (!(error instanceof AppError)) {
            crashReporter.notify(error);
        }
    }

    onlineManager.setEventListener(watchNetwork);
    focusManager.setEventListener(watchForeground);

    return new QueryClient({
        queryCache: new QueryCache({ onError }),
        mutationCache: new MutationCache({ onError }),
        // Calls are billed or throttled, so trying again is the buyer's choice.
        defaultOptions: {
            queries: { retry: false },
            mutations: { networkMode: 'always' },
        },
    });
}
