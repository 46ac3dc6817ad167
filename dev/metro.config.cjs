module.exports = require('@lotlamp/app/create-metro-config.cjs')(__dirname);
