// Adds the browser preview's `web` platform. Android and iOS resolve as in a release build.
// dev/scripts/startMetro.js serves it.
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const WEB_RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  [
    phoneConfig.transformer.assetRegistryPath,
    'react-native-web/dist/modules/AssetRegistry',
  ],
  [
    '@react-native/assets-registry/registry',
    'react-native-web/dist/modules/AssetRegistry',
  ],
]);

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      mainFields: ['browser', 'module', 'main'],
      preferNativePlatform: false,
      unstable_conditionNames: ['browser'],
    },
    WEB_RENDERER_MODULES.get(moduleName) ?? moduleName,
    platform,
  );
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: [...phoneConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
});
