export default {
    globalSetup: './export-web-app.mjs',
    outputDir: '../../test-results',
    fullyParallel: true,
    forbidOnly: true,
    workers: 3,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 15_000 },
};
