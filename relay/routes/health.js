export async function healthRoutes(app, { upkeep }) {
    app.get('/health', { config: { rateLimit: false } }, () =>
        upkeep.checkHealth(),
    );
}
