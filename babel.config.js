module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated requires.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['transform-inline-environment-variables', {include: ['EVENDAY_API_URL']}],
  ],
};
