const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only from those after it. */
const LAYERS = ['app', 'screens', 'components', 'hooks', 'contexts', 'services', 'domain'];
const LEAVES = ['constants', 'locales', 'assets'];
const UNSHIPPED = ['dev', 'test', 'e2e'];
const SHIPPED = ['index.ts', ...LAYERS, ...LEAVES];

const filesIn = (paths) =>
  paths.map((path) => (path.includes('.') ? path : `${path}/**/*.{ts,tsx}`));

const PRIVATE = 'Nothing leaves the phone: see docs/privacy.md.';
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const ONLINE_CALLS = [
  ...NETWORK,
  'sendBeacon',
  'geocodeAsync',
  'reverseGeocodeAsync',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((target, i) => ({ target, from: LAYERS.slice(0, i + 1) })),
            { target: 'domain', from: LEAVES },
            { target: LEAVES, from: LAYERS.filter((layer) => layer !== 'domain') },
            { target: SHIPPED, from: ['scripts', 'plugins'] },
            { target: [...SHIPPED, 'scripts', 'plugins'], from: UNSHIPPED },
          ],
        },
      ],
    },
  },
  {
    files: filesIn([...SHIPPED, 'scripts', 'plugins', 'dev']),
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: filesIn(SHIPPED),
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        { selector: `Identifier[name=/^(${ONLINE_CALLS.join('|')})$/]`, message: PRIVATE },
        { selector: `Literal[value=/^(${ONLINE_CALLS.join('|')})$/]`, message: PRIVATE },
        { selector: 'Identifier[name="__DEV__"]', message: 'The dev entry hands stand-ins in.' },
        {
          selector: 'JSXText[value=/[A-Za-z\\u0600-\\u06FF]/]',
          message: 'Text lives in locales/.',
        },
      ],
    },
  },
  {
    files: filesIn(LAYERS.slice(0, LAYERS.indexOf('services'))),
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'store', property: 'set', message: 'Call an action from services/actions.' },
      ],
    },
  },
  {
    files: filesIn(['domain']),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The time is an argument.' },
      ],
    },
  },
]);
