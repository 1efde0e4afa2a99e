const fs = require('node:fs');
const path = require('node:path');

const root = path.join(__dirname, '../..');
const GATHERING = ['Today', 'Timeline', 'History', 'Report', 'Settings'];
const subjects = fs
  .readdirSync(path.join(root, 'js'))
  .filter(folder => /^[A-Z]/.test(folder) && folder !== 'App' && !GATHERING.includes(folder));

// From the top. A folder may import from its own layer and those below it.
const LAYERS = [
  ['App'],
  GATHERING,
  subjects,
  ['controls'],
  ['services'],
  ['drawings'],
  ['journal'],
  ['codes', 'utilities'],
];

const inJs = folders => folders.map(folder => `./js/${folder}`);
const zones = [
  ...LAYERS.slice(1).map((layer, above) => ({target: inJs(layer), from: inJs(LAYERS.slice(0, above + 1).flat())})),
  {target: './src', from: './js'},
  {target: inJs(['services', 'drawings', 'journal', 'codes', 'utilities']), from: './src'},
  {target: ['./js', './src'], from: ['./demo', './web']},
];

const DEVICE_LIBRARIES = {
  regex:
    '^(@op-engineering|@kingstinct|@react-native-(async-storage|documents)|react-native-(keychain|notify-kit|' +
    'vision-camera|image-|html-to-pdf|share|file-access|cloud-storage|health-connect|permissions|add-calendar|localize))',
  message: 'Device libraries belong in src/components.',
};
const REACT = {regex: '^(react|@react-|formik|@tanstack)', message: 'This layer runs with no screen.'};
const PRESENCE = {
  group: ['react-native', '@react-native-community/hooks'],
  importNames: ['AppState', 'useAppState'],
  message: 'Use useIsInFront or useIsAway from the controls.',
};
const banning = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});

const layerRules = ignores => [
  {files: ['js/**', 'src/**'], ignores, rules: {'import-x/no-restricted-paths': ['error', {basePath: root, zones}]}},
  {files: ['js/**'], ignores: [...ignores, 'js/controls/presence.js'], rules: banning(DEVICE_LIBRARIES, PRESENCE)},
  {files: ['js/{services,drawings,journal,codes,utilities}/**'], ignores, rules: banning(DEVICE_LIBRARIES, REACT)},
];

module.exports = {layerRules};
