module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated requires.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // Stay on 0.4: the 6.x releases are older, ignore `include` and inline every variable.
    ['transform-inline-environment-variables', {include: ['EVENDAY_API_URL']}],
  ],
};
