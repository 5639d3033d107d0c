const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVICE_PACKAGES = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-linear-gradient',
    '!expo-splash-screen',
    '!expo-status-bar',
    '!drizzle-orm/expo-sqlite',
    'react-native-keychain',
    'react-native-quick-*',
    '@react-native-community/*',
    '@react-native-ml-kit/*',
  ],
  message: 'Import device packages only in src/adapters.',
};
const UI_PACKAGES = {
  regex: '^(react|react-native.*|expo(-.*)?|@react-navigation/.*|zustand)$',
  message: 'This layer has no React or Expo imports.',
};
const BARREL_IMPORTS = [
  'date-fns',
  '@expo/vector-icons',
  '@expo-google-fonts/outfit',
  '@expo-google-fonts/space-mono',
].map((name) => ({ name, message: 'Import by subpath: Metro does not remove unused exports.' }));

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'fromBase64' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'globalThis', property: 'crypto' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];
const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'Temporal',
];
const MISSING_HERMES_SYNTAX = [
  'Literal[regex.flags=/v/]',
  '[callee.name="RegExp"][arguments.1.value=/v/]',
  // Iterator helpers, such as map.values().filter(...).
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
    '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
];

const UI_LAYERS = ['screens', 'components', 'hooks', 'providers', 'navigation', 'widgets'];

function forbidLayerImports(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

const IMPORT_ZONES = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './bench', './scripts'] },
  forbidLayerImports('screens', ['adapters', 'database']),
  forbidLayerImports('navigation', ['adapters', 'database']),
  forbidLayerImports('widgets', ['adapters', 'database']),
  forbidLayerImports('components', ['screens', 'adapters', 'database']),
  forbidLayerImports('hooks', ['screens', 'components', 'adapters', 'database']),
  forbidLayerImports('providers', ['screens', 'components', 'adapters', 'database']),
  forbidLayerImports('services', [...UI_LAYERS, 'adapters']),
  forbidLayerImports('database', [...UI_LAYERS, 'adapters', 'services']),
  forbidLayerImports('interfaces', [...UI_LAYERS, 'adapters', 'services']),
  forbidLayerImports('utils', [...UI_LAYERS, 'adapters', 'services', 'database']),
  forbidLayerImports('schemas', [...UI_LAYERS, 'adapters', 'services', 'database']),
  forbidLayerImports('constants', [...UI_LAYERS, 'adapters', 'services', 'database']),
  {
    target: './src/*/vault/**',
    from: ['./src/*/ads/**', './src/*/AdSlot.ts'],
    message: 'The vault never shows ads.',
  },
  {
    target: ['./src/widgets/**', './src/*/widgets/**'],
    from: ['./src/*/vault/**', './src/**/vault*.ts'],
    message: 'Other apps can read widget content.',
  },
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', '**/.expo', 'src/database/migrations']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-console': 'error',
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [DEVICE_PACKAGES] }],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
        ...MISSING_HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser behaviour belongs in dev/.',
        },
        ...MISSING_HERMES_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/{services,utils,schemas,database}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [DEVICE_PACKAGES, UI_PACKAGES] },
      ],
    },
  },
  {
    files: ['src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
]);
