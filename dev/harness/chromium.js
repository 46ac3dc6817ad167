import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
    const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
        PROGRAM_NAMES.map((name) => join(folder, name)),
    );

    return (
        process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath
    ).find(existsSync);
}

/** With a `cameraFile`, a JPEG named .mjpeg, Chromium has a camera that shows it. */
export function chromiumOptions({ cameraFile } = {}) {
    return {
        executablePath: findChromium(),
        args: [
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
            ...(cameraFile
                ? [
                      '--use-fake-device-for-media-stream',
                      `--use-file-for-fake-video-capture=${cameraFile}`,
                  ]
                : []),
        ],
    };
}
