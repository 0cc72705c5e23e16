const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');

const projectRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  cacheVersion: 'preview',
  // Build errors reach the caller or the browser, so Metro's own log adds nothing.
  reporter: {update() {}},
  resolver: {
    blockList: /[/\\]\.venv[/\\]/,
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // Metro's own default. React Native's is an absolute path, which ties the cache to one clone.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});
