import { createId } from '@lotlamp/app/lib/device/create-id.js';
import { phoneServices } from '@lotlamp/app/lib/device/phone-services.js';
import { NHTSA_URLS } from '@lotlamp/app/lib/nhtsa/client.js';
import { createNhtsa } from '@lotlamp/app/lib/nhtsa/nhtsa.js';
import { createRelayClient } from '@lotlamp/app/lib/relay/client.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/browser-services.js';
import { createStorePrompt } from './components/store-sheet.js';
import { findSampleCar } from './sample-cars/sample-cars.js';
import { createBillingStandIn } from './stand-ins/billing.js';
import { createCannedRelay } from './stand-ins/canned-relay.js';

// Tests set these in the page, so that one export serves any number of servers.
const { standInsUrl, relayUrl, isLoopbackOnly } =
    globalThis.lotlampDevSettings ??
    JSON.parse(process.env.EXPO_PUBLIC_DEV_SETTINGS);

/** Sample cars are answered by the stand-in, and any other by NHTSA, even when it is of the same model. */
function createDevNhtsa() {
    const url = `${standInsUrl}/nhtsa`;
    const standIn = createNhtsa({ decoderUrl: url, safetyUrl: url });
    const real = createNhtsa(NHTSA_URLS);
    const route = (method) => (question) =>
        (isLoopbackOnly || findSampleCar(question.vin) ? standIn : real)[
            method
        ](question);

    return Object.fromEntries(
        Object.keys(real).map((method) => [method, route(method)]),
    );
}

function createRelay() {
    return relayUrl
        ? {
              ...createRelayClient({ baseUrl: relayUrl }),
              setModelBehaviour: (behaviour) =>
                  axios
                      .post(`${standInsUrl}/model/behaviour`, { behaviour })
                      .catch(console.warn),
          }
        : createCannedRelay({ keyValue: AsyncStorage, createId });
}

export function createDevServices() {
    const storePrompt = createStorePrompt();
    const billing = createBillingStandIn({
        keyValue: AsyncStorage,
        createId,
        askBuyer: storePrompt.ask,
    });
    const relay = createRelay();
    const device =
        Platform.OS === 'web' ? createBrowserServices() : phoneServices;

    return {
        services: {
            ...device,
            billing,
            relay,
            nhtsa: createDevNhtsa(),
            crashReporter: { notify: (error) => console.error(error) },
        },
        controls: {
            storePrompt,
            approvePending: billing.approvePending,
            setModelBehaviour: relay.setModelBehaviour,
        },
    };
}
