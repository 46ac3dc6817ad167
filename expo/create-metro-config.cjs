const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);

    config.resolver.assetExts.push('wasm');

    return withNativeWind(config, {
        input: path.join(__dirname, 'app/global.css'),
        configPath: path.join(projectRoot, 'tailwind.config.cjs'),
        disableTypeScriptGeneration: true,
        inlineRem: 16,
    });
};
