const assert = require('node:assert/strict');
const {XMLParser} = require('fast-xml-parser');
const {name: componentName} = require('../../app.json');
const {APP_NAMES, assertNone, assertSameItems, exists, list, read} = require('./tools');

const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/org/msjournal/app`;

// A library that brings another permission fails the check, until someone lists it here or removes it in the manifest.
const RELEASE_PERMISSIONS = {
  scanner: ['CAMERA'],
  calendar: ['READ_CALENDAR'],
  health: ['health.READ_RESTING_HEART_RATE', 'health.READ_SLEEP', 'health.READ_STEPS'],
  lock: ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
  reminders: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'VIBRATE', 'WAKE_LOCK'],
  notificationLibrary: ['ACCESS_NETWORK_STATE', 'ACCESS_NOTIFICATION_POLICY', 'FOREGROUND_SERVICE'],
};

// Elements come as lists, and attributes as text without their `android:` or `tools:`.
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, path, isLeaf, isAttribute) => !isAttribute,
});
const rootElement = (file, tag) => parser.parse(read(file), true)[tag][0];
const manifestIn = folder => rootElement(`${folder}/AndroidManifest.xml`, 'manifest');
const application = () => manifestIn(MAIN).application[0];

/** The names of the elements that `pick` finds, as far as they survive the merge of a release's manifests. */
function inRelease(linked, pick) {
  const libraries = linked('android')
    .map(({sourceDir}) => `${sourceDir}/src/main`)
    .filter(folder => exists(folder, 'AndroidManifest.xml'));
  const elements = ['android/app/src/release', MAIN, ...libraries].flatMap(folder => pick(manifestIn(folder)) ?? []);
  const removed = elements.filter(({node}) => node === 'remove').map(({name}) => name);
  return elements.map(({name}) => name).filter(name => !removed.includes(name));
}

function stringsOf(language) {
  const {string} = rootElement(`${MAIN}/res/values${language === 'en' ? '' : `-${language}`}/strings.xml`, 'resources');
  return Object.fromEntries(string.map(entry => [entry.name, entry['#text']]));
}

module.exports = {
  'a release has only the listed permissions, and so no internet': ({linked}) =>
    assertSameItems(
      inRelease(linked, manifest => manifest['uses-permission']).map(name => name.replace('android.permission.', '')),
      Object.values(RELEASE_PERMISSIONS).flat(),
    ),

  'a release asks nothing of Play Services'({linked}) {
    const services = inRelease(linked, manifest => manifest.application?.[0].service);
    assertNone(
      services.filter(name => name.startsWith('com.google.')),
      'Services',
    );
  },

  "a release is signed with the owner's key or not at all"() {
    const [, release] = /buildTypes \{.*\brelease \{(.*?)\}/s.exec(read('android/app/build.gradle'));
    assert.deepEqual(release.match(/signingConfig\b.*/g), ['signingConfig = signingConfigs.findByName("upload")']);
  },

  "the app's own native code is registered and built"() {
    const needed = [
      [`${KOTLIN}/MainApplication.kt`, 'registerActivityLifecycleCallbacks(AppSwitcherCover)'],
      [`${KOTLIN}/MainApplication.kt`, 'registerActivityLifecycleCallbacks(NativeScreens)'],
      [`${KOTLIN}/MainApplication.kt`, 'AppModules()'],
      ['android/app/build.gradle', 'src/main/jni/CMakeLists.txt'],
      ...list(MAIN, 'cpp').map(file => [`${MAIN}/jni/CMakeLists.txt`, `../cpp/${file}`]),
    ];
    assertNone(
      needed.filter(([file, text]) => !read(file).includes(text)),
      'Missing',
    );
  },

  'neither a backup nor a new phone gets the journal'() {
    const {allowBackup, dataExtractionRules} = application();
    assert.equal(allowBackup, 'false');
    const rules = rootElement(`${MAIN}/res/${dataExtractionRules.slice(1)}.xml`, 'data-extraction-rules');
    for (const way of ['cloud-backup', 'device-transfer']) {
      const wholeDomains = rules[way][0].exclude.filter(({path}) => path === '.').map(({domain}) => domain);
      assertSameItems(wholeDomains, ['root', 'file', 'database', 'sharedpref', 'external']);
    }
  },

  'Health Connect finds its privacy screen and its delegate'() {
    const {activity, 'activity-alias': aliases} = application();
    const filters = [...activity, ...aliases].flatMap(entry => entry['intent-filter']);
    const actions = filters.flatMap(({action}) => action.map(({name}) => name));
    const needed = ['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE', 'android.intent.action.VIEW_PERMISSION_USAGE'];
    assertNone(
      needed.filter(name => !actions.includes(name)),
      'No activity for',
    );
    assert.ok(read(KOTLIN, 'MainActivity.kt').includes('setPermissionDelegate(this)'), 'MainActivity sets no delegate');
  },

  'the manifest names only classes and resources that exist'() {
    const {name, activity, icon} = application();
    const classes = [name, ...activity.map(entry => entry.name)];
    assertNone(
      classes.filter(relative => !exists(KOTLIN, `${relative.slice(1)}.kt`)),
      'Missing classes',
    );
    const [{drawable}] = rootElement(
      `${MAIN}/res/${icon.replace('@mipmap', 'mipmap-anydpi')}.xml`,
      'adaptive-icon',
    ).foreground;
    assert.ok(exists(MAIN, 'res', `${drawable.slice(1)}.xml`), `${drawable} is missing`);
    assert.ok(
      read(KOTLIN, 'MainActivity.kt').includes(`"${componentName}"`),
      "MainActivity does not show app.json's name",
    );
  },

  'the name and the texts are there in every language'() {
    for (const [language, appName] of Object.entries(APP_NAMES)) {
      assert.equal(stringsOf(language).app_name, appName);
      assertSameItems(Object.keys(stringsOf(language)), Object.keys(stringsOf('en')));
    }
  },

  'the build starts at Android 11, and packs the fonts and no other asset'() {
    assert.match(read('android/build.gradle'), /minSdkVersion = 30\b/);
    assert.ok(read('android/app/build.gradle').includes('assets.srcDir "../../assets"'), 'assets/ is not packed');
    assert.deepEqual(
      list('assets').filter(name => !name.startsWith('.')),
      ['fonts'],
    );
  },
};
