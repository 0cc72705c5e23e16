const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines EVENDAY_API_URL, so a cached transform holds for one value.
  cacheVersion: `EVENDAY_API_URL=${process.env.EVENDAY_API_URL}`,
  resolver: {blockList: /[/\\]\.venv[/\\]/},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default is 14; the type scale assumes that 1 rem is 16 points.
  inlineRem: 16,
});
