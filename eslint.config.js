const js = require('@eslint/js');
const globals = require('globals');
const importX = require('eslint-plugin-import-x');
const jest = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const {layerRules} = require('./scripts/lint/layers');

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'WebTransport', 'RTCPeerConnection'];
const NO_NETWORK = 'The journal never talks to a network.';
const NOT_IN_HERMES = 'Hermes may lack this.';
const TESTS = ['**/__test__/**', '**/*.test.js'];

module.exports = [
  {ignores: ['dist/', 'build/', 'coverage/', 'test-results/', 'ios/', 'android/', '.jest-inline-modules/']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    languageOptions: {ecmaVersion: 'latest', globals: {...globals['shared-node-browser'], __DEV__: 'readonly'}},
    settings: {react: {version: 'detect'}, 'import-x/ignore': ['node_modules']},
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['*.config.js', '.prettierrc.js', 'scripts/**', 'bench/**', 'web/**', ...TESTS],
    languageOptions: {globals: globals.node},
  },
  {files: ['**/*.web.js', 'scripts/**', 'bench/**', 'web/**', 'demo/**'], languageOptions: {globals: globals.browser}},
  {
    files: ['index*.js', 'js/**', 'src/**'],
    ignores: TESTS,
    languageOptions: {globals: {requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly'}},
    rules: {
      // Anything logged could be health data.
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK.map(name => ({name, message: NO_NETWORK})),
        {name: 'structuredClone', message: NOT_IN_HERMES},
        {name: 'crypto', message: 'Use the Random capability.'},
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK, 'fetchManaged', 'sendBeacon'].map(property => ({property, message: NO_NETWORK})),
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map(property => ({property, message: NOT_IN_HERMES})),
      ],
    },
  },
  ...layerRules(TESTS),
  {
    files: TESTS,
    ignores: ['web/**'],
    plugins: {jest},
    languageOptions: {globals: globals.jest},
    rules: {
      'jest/expect-expect': ['error', {assertFunctionNames: ['expect*', 'fc.assert']}],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/valid-expect': 'error',
    },
  },
];
