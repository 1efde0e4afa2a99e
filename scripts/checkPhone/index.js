// Checks all of the phone apps that can be checked without Xcode or the Android SDK.
// Arguments narrow it to some groups: `npm run check:phone -- android ios`.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {reactNative} = require('./tools');

const GROUPS = {
  android: require('./android'),
  ios: require('./ios'),
  patches: require('./patches'),
  linking: require('./linking'),
  bundles: require('./bundles'),
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(GROUPS);
if (!chosen.every(group => group in GROUPS)) {
  console.error(`The groups are: ${Object.keys(GROUPS).join(', ')}`);
  process.exit(2);
}

const {dependencies} = JSON.parse(reactNative('config'));
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'check-phone-'));
const context = {
  scratch,
  /** The libraries that autolinking builds into the app, each `{name, root, ...its settings for the platform}`. */
  linked: platform =>
    Object.values(dependencies)
      .filter(({platforms}) => platforms[platform])
      .map(({name, root, platforms}) => ({name, root, ...platforms[platform]})),
};

// A check throws to fail, and may return a remark.
for (const group of chosen) {
  for (const [claim, check] of Object.entries(GROUPS[group])) {
    try {
      const remark = check(context);
      console.log(
        `${remark?.skipped ? 'skip' : 'ok  '} ${group}: ${claim}${remark ? ` (${remark.skipped ?? remark})` : ''}`,
      );
    } catch (error) {
      console.log(`FAIL ${group}: ${claim}\n${error.message}\n${error.stdout ?? ''}`);
      process.exitCode = 1;
    }
  }
}
fs.rmSync(scratch, {recursive: true});
