import { MAX_PHOTO_SIDE_PX } from '@lotlamp/common/contract/assessments.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { AppError } from '../errors/app-error.js';

const TARGET_BYTES = 160_000;
const BYTES_PER_BASE64_CHARACTER = 0.75;
// Quality goes before pixels, since small print needs the pixels.
const ATTEMPTS = [
    { side: MAX_PHOTO_SIDE_PX, compress: 0.7 },
    { side: MAX_PHOTO_SIDE_PX, compress: 0.4 },
    { side: 1280, compress: 0.4 },
    { side: 1024, compress: 0.35 },
    { side: 800, compress: 0.3 },
];

async function render(source, size) {
    const context = ImageManipulator.manipulate(source);

    try {
        return await (size ? context.resize(size) : context).renderAsync();
    } finally {
        context.release();
    }
}

function sizeWithin(side, { width, height }) {
    return width >= height
        ? { width: Math.min(side, width) }
        : { height: Math.min(side, height) };
}

/** Resolves to a small JPEG in base64. Drawing it afresh turns it upright and drops its EXIF, location included. */
export async function preparePhoto(uri, { photoFiles }) {
    const bitmaps = [];
    const temporaryUris = [uri];
    let image;

    try {
        const upright = await render(uri);

        bitmaps.push(upright);

        for (const { side, compress } of ATTEMPTS) {
            bitmaps.push(await render(upright, sizeWithin(side, upright)));
            image = await bitmaps
                .at(-1)
                .saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
            temporaryUris.push(image.uri);

            if (
                image.base64.length * BYTES_PER_BASE64_CHARACTER <=
                TARGET_BYTES
            ) {
                break;
            }
        }

        return image.base64;
    } catch (cause) {
        throw new AppError('photo_unreadable', { cause });
    } finally {
        bitmaps.forEach((bitmap) => bitmap.release());
        await Promise.allSettled(
            temporaryUris.map((temporary) => photoFiles.discard(temporary)),
        );
    }
}
