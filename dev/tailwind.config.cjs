const path = require('node:path');
const appConfig = require('@lotlamp/app/tailwind.config.cjs');

module.exports = {
    ...appConfig,
    content: [...appConfig.content, path.join(__dirname, 'components/*.js')],
};
