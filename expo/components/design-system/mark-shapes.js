const BARS = [
    [14, 5],
    [22, 2],
    [27, 8],
    [38, 2],
    [43, 5],
    [52, 2],
    [57, 8],
    [68, 2],
    [73, 4],
    [81, 5],
];

/** A lot lamp's beam falling on a barcode, on a square of 100. */
export const MARK_SHAPES = [
    { d: 'M33 24v-3a8 8 0 0 1 8-8h18a8 8 0 0 1 8 8v3z', opacity: 1 },
    { d: 'M37 27h26l23 35H14z', opacity: 0.3 },
    {
        d: BARS.map(([x, width]) => `M${x} 62h${width}v25h-${width}z`).join(''),
        opacity: 1,
    },
];
