import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from './app/app.js';
import { startCrashReporter } from './lib/crashes/crash-reporter.js';
import { phoneServices } from './lib/device/phone-services.js';
import { NHTSA_URLS } from './lib/nhtsa/client.js';
import { createNhtsa } from './lib/nhtsa/nhtsa.js';
import { createStoreBilling } from './lib/purchases/store-billing.js';
import { createRelayClient } from './lib/relay/client.js';

const { relayUrl, bugsnag } = Constants.expoConfig.extra;

const services = {
    ...phoneServices,
    crashReporter: startCrashReporter(bugsnag),
    nhtsa: createNhtsa(NHTSA_URLS),
    relay: createRelayClient({ baseUrl: relayUrl }),
    billing: createStoreBilling(phoneServices),
};

registerRootComponent(() => <App services={services} />);
