const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const SCREEN_AREAS = [
  'articles',
  'bag',
  'comfort',
  'contacts',
  'emergency',
  'home',
  'launch',
  'more',
  'onboarding',
  'records',
  'review',
  'share',
  'voices',
];
const UI_DIRECTORIES = ['./components', './hooks', './contexts'];
const SHIPPED_DIRECTORIES = [
  './app',
  ...UI_DIRECTORIES,
  './constants',
  './store',
  './content',
  './domain',
];
const DEVICE_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  'expo-audio',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-sharing',
  'expo-sms',
  'react-native-view-shot',
  'react-native-volume-manager',
];
const RESTRICTED_IMPORTS = [
  { name: 'date-fns', message: 'Import date-fns functions by subpath.' },
  { name: '@expo/vector-icons', message: 'Import one icon font by subpath.' },
  {
    name: 'react-native-paper',
    importNames: ['MD3DarkTheme', 'MD3LightTheme'],
    message:
      "Paper's Babel plugin has no mapping for it, so it loads every Paper component.",
  },
  ...DEVICE_MODULES.map(name => ({
    name,
    message: 'Only services/device/ imports a device module.',
  })),
];
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];

const IMPORT_ZONES = [
  { target: UI_DIRECTORIES, from: './app' },
  { target: './store', from: ['./app', ...UI_DIRECTORIES] },
  {
    target: ['./content', './services', './constants'],
    from: ['./app', ...UI_DIRECTORIES, './store'],
  },
  {
    target: './domain',
    from: ['./app', ...UI_DIRECTORIES, './store', './content', './services'],
  },
  { target: SHIPPED_DIRECTORIES, from: './services/device' },
  {
    target: [...SHIPPED_DIRECTORIES, './services', './index.ts'],
    from: ['./dev', './test', './e2e', './scripts'],
  },
  ...SCREEN_AREAS.map(area => ({
    target: `./app/screens/${area}`,
    from: './app/screens',
    except: [`./${area}`],
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: true } },
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: [...SHIPPED_DIRECTORIES, './services'].map(
      directory => `${directory.slice(2)}/**/*.{ts,tsx}`
    ),
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'Buffer',
        'fetch',
        '__DEV__',
      ],
      'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone rejects a string outside a Text element.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map(entry => ({
          ...entry,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: ['react', 'react-*', 'expo*'] },
      ],
    },
  },
  {
    files: ['services/device/**'],
    rules: { 'no-restricted-imports': 'off' },
  },
]);
