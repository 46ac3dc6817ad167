import { createAppStore } from './app-store.js';
import { createGooglePlay } from './google-play.js';
import { createTitleRecords } from './vinaudit/title-records.js';
import { createValuer } from './vinaudit/valuer.js';
import { createVisionModel } from './vision-model.js';

export function createProviders(settings) {
    return {
        valuer: createValuer(settings),
        titleRecords: createTitleRecords(settings),
        model: createVisionModel(settings),
        stores: {
            ios: createAppStore(settings),
            android: createGooglePlay(settings),
        },
    };
}
