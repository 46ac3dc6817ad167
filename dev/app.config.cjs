const createAppConfig = require('@lotlamp/app/app.config.cjs');

process.env.APP_ENV = 'development';

module.exports = (context) => {
    const config = createAppConfig(context);

    return {
        ...config,
        platforms: [...config.platforms, 'web'],
        web: { favicon: config.icon },
    };
};
