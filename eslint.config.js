const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Imports point down this list. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/store'],
  ['src/services', 'src/api'],
  ['src/domain'],
  ['src/types'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down: app, components, hooks, store, services and api, domain, types.',
}));

const releaseZone = {
  target: ['app', 'src', 'functions', 'index.ts'],
  from: ['dev', 'test', 'scripts'],
  message: 'Release code must not import dev/, test/ or scripts/.',
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  // React Native's AbortSignal predates these members.
  { property: 'throwIfAborted' },
  { object: 'signal', property: 'reason' },
  ...[
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

/** Node and Chromium define these, so only a phone would fail. */
const missingPhoneGlobals = ['Buffer', 'crypto', 'document', 'localStorage', 'WebAssembly'].map((name) => ({
  name,
  message: 'React Native does not define this global.',
}));

const restrictedSyntax = [
  { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
  {
    selector: "MemberExpression[property.name='formatToParts'][object.callee.property.name='NumberFormat']",
    message: HERMES_MESSAGE,
  },
  {
    selector: "Identifier[name='__DEV__']",
    message: 'Pass a fake from dev/ instead of branching on __DEV__.',
  },
  {
    selector: "BinaryExpression > Literal[value='web']",
    message: 'Pass a fake from dev/ instead of branching on web.',
  },
];

const restrictedPackages = [
  { name: 'zod', message: "Import 'zod/v3': the default entry point adds 460 KB of bytecode." },
  { name: 'date-fns', message: "Import single functions, such as 'date-fns/addDays'." },
  { name: '@expo/vector-icons', message: "Import '@expo/vector-icons/Ionicons' alone." },
  { name: 'exifr', message: "exifr's bundles crash on Hermes. Import its source modules." },
];

module.exports = defineConfig([
  {
    ignores: [
      'build',
      '**/dist',
      '**/.expo',
      'functions/lib',
      'android',
      'ios',
      'test-results',
      'dev/public',
    ],
  },
  expoConfig,
  { files: ['**/*.{ts,tsx}'], rules: typescriptEslint.configs.strict.at(-1).rules },
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // tsc checks imported names, and these rules parse every dependency to repeat that check.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  // Metro's configuration generates the .jsondata assets, so a fresh clone lacks them.
  { rules: { 'import/no-unresolved': ['error', { ignore: ['\\.jsondata$'] }] } },
  { files: ['dev/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.config.js', 'plugins/**/*.js', 'scripts/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['app/**', 'src/**', 'functions/src/**', 'index.ts'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', ...missingPhoneGlobals],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'no-restricted-imports': ['error', { paths: restrictedPackages }],
    },
  },
  {
    files: ['src/domain/**', 'src/types/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedPackages,
          patterns: [
            {
              regex: '^(react|expo|@expo/|@react-native)',
              message: 'domain/ and types/ import no React, React Native or Expo module.',
            },
          ],
        },
      ],
    },
  },
]);
