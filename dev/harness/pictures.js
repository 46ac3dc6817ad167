import bwipjs from 'bwip-js';
import sharp from 'sharp';

function blank(width, height, background) {
    return sharp({ create: { width, height, channels: 3, background } });
}

/** What a camera sees of a label. `kind` is a bwip-js name, such as `code39` or `qrcode`. */
export async function drawBarcodeLabel(kind, text) {
    const isLinear = kind.startsWith('code');
    const barcode = await bwipjs.toBuffer({
        bcid: kind,
        text,
        scale: isLinear ? 3 : 5,
        padding: 12,
        backgroundcolor: 'FFFFFF',
        ...(isLinear && { height: 12 }),
    });

    return blank(1280, 720, '#8A9399')
        .composite([{ input: barcode }])
        .jpeg({ quality: 95 })
        .toBuffer();
}

export function drawDentedDoor() {
    const door = `<svg width="1200" height="800"><rect width="1200" height="800" fill="#47708C"/><path d="M0 250h1200M880 0v800" stroke="#2C4A5E" stroke-width="8"/><rect x="640" y="300" width="170" height="40" rx="20" fill="#2C4A5E"/><ellipse cx="400" cy="520" rx="170" ry="80" fill="#3A5E77"/><path d="M260 500l290 30M290 540l220 22" stroke="#D7E1E8" stroke-width="6"/></svg>`;

    return sharp(Buffer.from(door)).jpeg().toBuffer();
}
