import { availableParallelism } from 'node:os';

export default {
    globalSetup: './export-web-app.mjs',
    outputDir: '../../test-results',
    fullyParallel: true,
    forbidOnly: true,
    workers: Math.min(availableParallelism(), 3),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
};
