/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: [],
  'design-system': [],
  persistence: ['domain', 'services'],
  state: ['domain', 'services', 'persistence'],
  components: ['domain', 'services', 'design-system'],
  adapters: ['services', 'design-system'],
  screens: ['domain', 'services', 'design-system', 'components', 'state'],
  navigation: ['design-system', 'screens'],
};

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', 'react-native-web', 'react-dom'],
  message: 'src/ must not import development or test code.',
};
const ADAPTER_IMPORTS = {
  group: [
    '**/adapters/**',
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-camera-roll/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-haptic-feedback',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Use an interface from src/services. Only adapters import native-only libraries.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native', 'react-native-*', 'zustand'],
  message: 'src/domain is pure TypeScript.',
};
const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import one module by its path: Metro bundles the whole index.',
}));

function createImportRule(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: BARREL_IMPORTS, patterns: [DEVELOPMENT_IMPORTS, ...patterns] },
    ],
  };
}

function createLayerOverride([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    name => name !== layer && !allowedLayers.includes(name),
  );
  const layerImports = {
    group: forbiddenLayers.flatMap(name => [`**/../${name}`, `**/../${name}/**`]),
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  };
  return {
    files: [`src/${layer}/**`],
    excludedFiles: ['**/__tests__/**'],
    rules: createImportRule([
      layerImports,
      ...(layer === 'adapters' ? [] : [ADAPTER_IMPORTS]),
      ...(layer === 'domain' ? [REACT_IMPORTS] : []),
    ]),
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const NETWORK_MESSAGE = 'The app makes no network calls.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const MISSING_HERMES_GLOBALS = [
  'structuredClone',
  'TextDecoder',
  'FinalizationRegistry',
  'Iterator',
];
const MISSING_HERMES_INTL_APIS = [
  'Segmenter',
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'DurationFormat',
  'supportedValuesOf',
];
const MISSING_HERMES_METHODS = [
  'toSorted',
  'groupBy',
  'fromAsync',
  'formatRange',
  'formatRangeToParts',
];

const runtimeRules = {
  'no-restricted-globals': [
    'error',
    ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
    ...MISSING_HERMES_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...NETWORK_GLOBALS.map(property => ({
      object: 'globalThis',
      property,
      message: NETWORK_MESSAGE,
    })),
    ...['downloadFile', 'uploadFiles'].map(property => ({ property, message: NETWORK_MESSAGE })),
    ...MISSING_HERMES_INTL_APIS.map(property => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
    ...MISSING_HERMES_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'vendor/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {
      files: ['*.mts', '*.mjs'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
    },
    { files: ['*.js'], rules: { '@typescript-eslint/no-explicit-any': 'off' } },
    {
      files: ['dev/**', 'test/**', 'benchmarks/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['src/**', 'dev/**', 'benchmarks/**', 'scripts/**'],
      excludedFiles: ['**/__tests__/**', '*.js'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: { ...runtimeRules, ...createImportRule([ADAPTER_IMPORTS]) },
    },
    ...Object.entries(ALLOWED_IMPORTS).map(createLayerOverride),
  ],
};
