const assert = require('node:assert/strict');
const path = require('node:path');
const plist = require('plist');
const xcode = require('xcode');
const {name: componentName} = require('../../app.json');
const {APP_NAMES, assertNone, assertSameItems, exists, inRoot, list, read} = require('./tools');

const APP = 'ios/MsJournal';
const ICON_FONTS = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

// The app never asks for the microphone or to write to Health. The App Store wants a text because the libraries can.
const USAGES = [
  'Calendars',
  'CalendarsWriteOnlyAccess',
  'Camera',
  'FaceID',
  'HealthShare',
  'HealthUpdate',
  'Microphone',
  'PhotoLibrary',
].map(usage => `NS${usage}UsageDescription`);

const readPlist = name => plist.parse(read(APP, name));
const fontsIn = folder => list(folder).filter(file => file.endsWith('.ttf'));

const textsOf = language =>
  Object.fromEntries(
    [...read(APP, `${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = "([^"]+)";$/gm)].map(([, key, text]) => [
      key,
      text,
    ]),
  );

/** The paths, from ios/, of the files in a build phase of the Xcode project. */
function filesInPhase(phase) {
  const {objects} = xcode.project(inRoot('ios/MsJournal.xcodeproj/project.pbxproj')).parseSync().hash.project;
  const [{files}] = Object.values(objects[`PBX${phase}BuildPhase`]);
  return files
    .map(({value}) => objects.PBXBuildFile[value].fileRef)
    .flatMap(id => objects.PBXVariantGroup[id]?.children.map(({value}) => value) ?? id)
    .map(id => objects.PBXFileReference[id].path.replaceAll('"', ''));
}

module.exports = {
  'the name and every permission text are there in every language, and no other'() {
    const info = readPlist('Info.plist');
    assertSameItems(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
      USAGES,
    );
    for (const [key, text] of Object.entries(textsOf('en'))) assert.equal(info[key], text);
    for (const [language, appName] of Object.entries(APP_NAMES)) {
      assertSameItems(Object.keys(textsOf(language)), [...USAGES, 'CFBundleDisplayName']);
      assert.equal(textsOf(language).CFBundleDisplayName, appName);
    }
  },

  'the Xcode project holds every source, font and language'() {
    const sources = list(APP).filter(file => /\.(swift|mm)$/.test(file));
    assertSameItems(
      filesInPhase('Sources'),
      sources.map(file => `MsJournal/${file}`),
    );
    const resources = filesInPhase('Resources');
    const needed = [
      ...fontsIn('assets/fonts').map(file => `../assets/fonts/${file}`),
      ...Object.keys(APP_NAMES).map(language => `MsJournal/${language}.lproj/InfoPlist.strings`),
      'MsJournal/PrivacyInfo.xcprivacy',
    ];
    assertNone(
      needed.filter(file => !resources.includes(file)),
      'Not in the project',
    );
    assertNone(
      resources.filter(file => !exists('ios', file)),
      'Not on disk',
    );
    assertSameItems(readPlist('Info.plist').UIAppFonts, [...fontsIn('assets/fonts'), ...fontsIn(ICON_FONTS)]);
    assert.ok(
      read(APP, 'SceneDelegate.swift').includes(`"${componentName}"`),
      "The scene does not show app.json's name",
    );
  },

  'the icon and the launch screen have their pictures'() {
    for (const set of ['AppIcon.appiconset', 'LaunchIcon.imageset']) {
      const folder = path.join(APP, 'Images.xcassets', set);
      const {images} = JSON.parse(read(folder, 'Contents.json'));
      assertSameItems(
        list(folder).filter(file => file.endsWith('.png')),
        images.map(({filename}) => filename),
      );
    }
  },

  'the two sets of entitlements differ in iCloud alone'() {
    const without = readPlist('WithoutICloud.entitlements');
    assert.deepEqual(without, {'com.apple.developer.healthkit': true});
    const container = ['iCloud.$(PRODUCT_BUNDLE_IDENTIFIER)'];
    assert.deepEqual(readPlist('WithICloud.entitlements'), {
      ...without,
      'com.apple.developer.icloud-container-identifiers': container,
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': container,
    });
  },

  "the folder that is left out of backups is the journal's"() {
    const [, inSwift] = /appendingPathComponent\("(\w+)"/.exec(read(APP, 'JournalFolder.swift'));
    const inJavaScript = /JOURNAL_FOLDER = `\$\{Dirs\.LibraryDir[^}]*\}\/(\w+)`/.exec(
      read('src/components/Files/folders.js'),
    );
    assert.equal(inJavaScript?.[1], inSwift);
  },

  'nothing is tracked, collected, or opened to the Files app or to plain HTTP'() {
    const {NSPrivacyTracking, NSPrivacyCollectedDataTypes} = readPlist('PrivacyInfo.xcprivacy');
    assert.deepEqual([NSPrivacyTracking, NSPrivacyCollectedDataTypes], [false, []]);
    const info = readPlist('Info.plist');
    assertNone(
      ['UIFileSharingEnabled', 'NSUbiquitousContainers', 'UIBackgroundModes'].filter(key => key in info),
      'Set',
    );
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  },
};
