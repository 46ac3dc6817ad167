import { createId } from '@lotlamp/app/lib/device/create-id.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureRef } from 'react-native-view-shot';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

const INSTALL_ID_KEY = 'stand-in:install-id';
const photoKey = (name) => `stand-in:photo:${name}`;

function download(href, name) {
    Object.assign(document.createElement('a'), {
        href,
        download: name,
    }).click();
}

// Left alone, the browser's barcode reader would fetch its wasm from a CDN.
async function serveBarcodeReaderLocally() {
    const { prepareZXingModule } = await import('barcode-detector');

    prepareZXingModule({ overrides: { locateFile: () => readerWasm } });
}

/** Browser versions of what only a phone has. Sharing becomes a download. */
export function createBrowserServices() {
    serveBarcodeReaderLocally();
    // Without this, the captured image has its text shifted down.
    document.head.insertAdjacentHTML(
        'beforeend',
        '<style>body > div > img { display: inline-block; }</style>',
    );

    return {
        async getInstallId() {
            localStorage[INSTALL_ID_KEY] ??= createId();

            return localStorage[INSTALL_ID_KEY];
        },
        photoFiles: {
            write: (name, base64) =>
                AsyncStorage.setItem(
                    photoKey(name),
                    `data:image/jpeg;base64,${base64}`,
                ),
            findUri: (name) => AsyncStorage.getItem(photoKey(name)),
            remove: (name) => AsyncStorage.removeItem(photoKey(name)),
            discard: async (uri) => URL.revokeObjectURL(uri),
        },
        sharing: {
            shareView: async (view, { title }) =>
                download(
                    await captureRef(view, {
                        format: 'png',
                        result: 'data-uri',
                    }),
                    `${title}.png`,
                ),
            shareText: async (text, { title }) =>
                download(
                    `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
                    `${title}.txt`,
                ),
        },
        openSystemSettings: () =>
            alert(
                "In a browser, allow the camera from the address bar's site settings.",
            ),
    };
}
