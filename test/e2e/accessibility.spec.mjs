import AxeBuilder from '@axe-core/playwright';
import { TOURS } from '@lotlamp/dev/harness/scenes.js';
import { expect, test } from './fixtures.mjs';

const PHONES = {
    'light, 390 wide': { colorScheme: 'light' },
    'dark, 360 wide': {
        colorScheme: 'dark',
        viewport: { width: 360, height: 640 },
    },
};

async function listSeriousFindings(page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();

    return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(
            ({ id, nodes }) =>
                `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
        );
}

for (const [phoneName, phone] of Object.entries(PHONES)) {
    test.describe(phoneName, () => {
        test.use({ phone });

        for (const [tourName, tour] of Object.entries(TOURS)) {
            test(`axe finds nothing serious in ${tourName}`, async ({
                buyer,
                stack,
            }) => {
                await tour({
                    buyer,
                    stack,
                    async look(scene, words) {
                        await buyer.see(words);
                        expect
                            .soft(await listSeriousFindings(buyer.page), scene)
                            .toEqual([]);
                    },
                });
            });
        }
    });
}
