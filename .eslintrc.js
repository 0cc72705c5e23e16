/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'sync', 'api'];
const BASE_DIRECTORIES = ['types', 'constants', 'utils'];
const SCREEN_ACCESS_MESSAGE =
  'Screens reach the store and the API through src/hooks/.';

const NATIVE_ONLY_MODULES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-file-access',
  'react-native-get-random-values',
  'react-native-localize',
  'react-native-nitro-modules',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-video',
].map(name => ({name, message: 'Use an adapter from src/native/.'}));

const ROOT_IMPORTS = [
  {name: 'lodash', message: "Import 'lodash/<function>'."},
  {
    name: 'lucide-react-native',
    message: "Import 'lucide-react-native/icons/<name>'.",
  },
].map(path => ({...path, allowTypeImports: true}));

function allowImports(directory, allowedDirectories) {
  return {
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map(name => `./${name}`),
    message: `src/${directory} may import only ${allowedDirectories.join(', ')}.`,
  };
}

const IMPORT_ZONES = [
  {
    target: ['./src', './index.js'],
    from: ['./bench', './dev', './test'],
    message: 'The release must build without bench/, dev/ and test/.',
  },
  {
    target: ['./src/!(native)/**', './src/*.{ts,tsx}'],
    from: './src/native',
    message: 'Get adapters from useAdapters or from a parameter.',
  },
  {target: './src/screens', from: './src/sync', message: SCREEN_ACCESS_MESSAGE},
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(name => `./src/${name}`),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  allowImports('guidance', BASE_DIRECTORIES),
  allowImports('components', [...BASE_DIRECTORIES, 'assets', 'i18n', 'themes']),
];

const RESTRICTED_SYNTAX = [
  {
    selector:
      'JSXOpeningElement[name.name=/Pressable$/] > JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
    message:
      'NativeWind drops a function-valued style on the phone. Use an active: class.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(Pressable|TextInput|Touchable.+)$/]:not(:has(JSXAttribute[name.name=/^(role|aria-label|aria-hidden|accessible|accessibilityLabel)$/]))',
    message: 'A control needs a role or a label.',
  },
];

function restrictImports(paths, patterns = []) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', {paths, patterns}],
  };
}

const JEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  plugins: ['import'],
  ignorePatterns: ['/build', '/server', '/src/api/schema.ts', '!.*.js'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'import/no-duplicates': 'error',
    // A hint is for a control whose label does not already state its result.
    'react-native-a11y/has-accessibility-hint': 'off',
    // Replaced by a RESTRICTED_SYNTAX entry: this rule recognises neither
    // aria-label nor our Touchable, whose props type requires a label.
    'react-native-a11y/has-valid-accessibility-descriptors': 'off',
  },
  overrides: [
    {
      files: ['*.mts', '*.ts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: JEST_FILES,
      rules: {
        'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
      },
    },
    {
      files: ['index.js', 'src/**'],
      excludedFiles: JEST_FILES,
      // Present on a phone, but missing from React Native's list of globals.
      globals: {AbortSignal: 'readonly', TextEncoder: 'readonly'},
      rules: {
        'import/no-nodejs-modules': 'error',
        'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
        'no-console': 'error',
        // @types/papaparse declares Node's globals, so tsc alone accepts them.
        'no-undef': 'error',
        'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: JEST_FILES,
      rules: restrictImports([...ROOT_IMPORTS, ...NATIVE_ONLY_MODULES]),
    },
    {
      files: ['src/native/**'],
      rules: restrictImports(ROOT_IMPORTS),
    },
    {
      files: ['src/screens/**'],
      excludedFiles: JEST_FILES,
      rules: restrictImports(
        [...ROOT_IMPORTS, ...NATIVE_ONLY_MODULES],
        [
          {
            group: ['**/../api/*', '**/../store/*', 'react-redux'],
            allowTypeImports: true,
            message: SCREEN_ACCESS_MESSAGE,
          },
        ],
      ),
    },
  ],
};
