module.exports = require('@lotlamp/app/babel.config.cjs');
