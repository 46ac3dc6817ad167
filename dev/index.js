import '@expo/metro-runtime';
import { App } from '@lotlamp/app/app/app.js';
import { registerRootComponent } from 'expo';
import { SampleCarsControl } from './components/sample-cars-control.js';
import { StoreSheet } from './components/store-sheet.js';
import { createDevServices } from './dev-services.js';

const { services, controls } = createDevServices();

registerRootComponent(() => (
    <App services={services}>
        <SampleCarsControl controls={controls} />
        <StoreSheet prompt={controls.storePrompt} />
    </App>
));
