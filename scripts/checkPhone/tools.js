const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT = path.join(__dirname, '../..');
const PLATFORMS = ['android', 'ios'];

const inRoot = (...parts) => path.resolve(ROOT, ...parts);
const read = (...parts) => fs.readFileSync(inRoot(...parts), 'utf8');
const exists = (...parts) => fs.existsSync(inRoot(...parts));
const list = (...parts) => fs.readdirSync(inRoot(...parts));

const run = (program, args) =>
  execFileSync(program, args, {cwd: ROOT, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 28});
const runScript = (script, ...args) => run(process.execPath, [inRoot('node_modules', script), ...args]);
const reactNative = (...args) => runScript('react-native/cli.js', ...args);

const assertNone = (items, what) => assert.equal(items.length, 0, `${what}: ${items.join(', ')}`);
const assertSameItems = (actual, expected) => assert.deepEqual([...new Set(actual)].sort(), [...expected].sort());

/** The app's languages, each with its name for the app. */
const APP_NAMES = Object.fromEntries(
  list('json')
    .filter(language => exists('json', language, 'common.json'))
    .map(language => [language, JSON.parse(read('json', language, 'common.json')).common.appName]),
);

module.exports = {
  APP_NAMES,
  PLATFORMS,
  assertNone,
  assertSameItems,
  exists,
  inRoot,
  list,
  reactNative,
  read,
  run,
  runScript,
};
