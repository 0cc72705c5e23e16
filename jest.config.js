// Packages that publish only ES modules, Flow or JSX.
const UNCOMPILED_PACKAGES = [
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'd3-[^/]+',
  'fast-check',
  'get-port',
  'immer',
  'lucide-react-native',
  'nativewind',
  'pure-rand',
  'react-native[^/]*',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const SOURCE_PATTERN = '\\.(js|mjs|ts|tsx)$';

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testEnvironment: '<rootDir>/test/jest/environment.js',
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  clearMocks: true,
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      // NativeWind's Babel preset is left out because it imports React Native.
      transform: {
        [SOURCE_PATTERN]: [
          'babel-jest',
          {configFile: false, presets: ['module:@react-native/babel-preset']},
        ],
      },
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
      setupFilesAfterEnv: ['<rootDir>/test/jest/setupClock.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      transform: {[SOURCE_PATTERN]: 'babel-jest'},
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      testMatch: ['**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/jest/setupNative.ts',
        '<rootDir>/test/jest/setupClock.ts',
      ],
    },
  ],
};
