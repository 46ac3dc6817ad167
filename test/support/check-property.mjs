import fc from 'fast-check';

const SEED = 17;

/** Takes `fc.property`'s arguments. The fixed seed makes a failure repeatable. */
export function checkProperty(...arbitrariesAndCheck) {
    fc.assert(fc.property(...arbitrariesAndCheck), {
        seed: SEED,
        numRuns: 300,
    });
}

export const anyVin = fc.stringMatching(
    /^[A-HJ-NPR-Z0-9]{2}[A-HJ-NPR-Z][A-HJ-NPR-Z0-9]{10}[0-9]{4}$/,
);
