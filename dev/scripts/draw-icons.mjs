// Redraws the app icon and the splash image from the mark.
import { fileURLToPath } from 'node:url';
import { MARK_SHAPES } from '@lotlamp/app/components/design-system/mark-shapes.js';
import { MARK_COLORS } from '@lotlamp/app/components/design-system/tokens.js';
import sharp from 'sharp';

function drawMark(margin) {
    const paths = MARK_SHAPES.map(
        ({ d, opacity }) => `<path d="${d}" opacity="${opacity}"/>`,
    ).join('');
    const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(
        ' ',
    );

    return sharp(
        Buffer.from(
            `<svg width="1024" height="1024" viewBox="${viewBox}" fill="${MARK_COLORS.lamp}">${paths}</svg>`,
        ),
    );
}

const asset = (name) =>
    fileURLToPath(new URL(`../../expo/assets/${name}`, import.meta.url));

await drawMark(10)
    .flatten({ background: MARK_COLORS.night })
    .toFile(asset('icon.png'));
// Android crops both its launcher icon and its splash to a circle.
await drawMark(38).toFile(asset('mark.png'));
