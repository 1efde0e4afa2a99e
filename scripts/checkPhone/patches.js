const assert = require('node:assert/strict');
const {assertNone, assertSameItems, list, read} = require('./tools');

// A patch that is lost in an upgrade fails the check, until someone confirms here that it is needed no more.
const PATCHED = {
  '@dariyd/react-native-pdf-page-image': 'it downloads nothing, tells of a password, and turns a page only once',
  '@react-native-community/hooks': 'a cold start learns that the app is in front',
  'react-native-add-calendar-event': 'it builds, and takes an event without an id',
  'react-native-file-access': 'a full disk is an error on iOS, not a crash',
  'react-native-html-to-pdf': 'it logs no report, reads pictures from disk, and always answers',
  'react-native-nitro-image': 'photos are upright on Android',
  'react-native-notify-kit': "iOS stays awake for a reminder's buttons",
  'react-native-share': 'Android tells a share from a cancel',
};

const patchOf = name =>
  `${name.replace('/', '+')}+${JSON.parse(read('node_modules', name, 'package.json')).version}.patch`;

/** The files that lack any of a patch's hunks, as each reads once it is applied. */
function unpatchedFiles(patch) {
  const parts = read('patches', patch)
    .split(/^diff --git .*\n/m)
    .slice(1);
  assert.ok(parts.length > 0, `${patch} is empty`);
  return parts.flatMap(part => {
    const [header, ...hunks] = part.split(/^@@.*\n/m);
    const [, file] = /^\+\+\+ b\/(.+)$/m.exec(header);
    const applied = hunks.map(hunk =>
      hunk
        .replace(/^[-\\].*\n/gm, '')
        .replace(/^[ +]/gm, '')
        .trimEnd(),
    );
    return applied.every(text => read(file).includes(text)) ? [] : [file];
  });
}

module.exports = {
  'there is one for each library that needs it, at its installed version': () =>
    assertSameItems(list('patches'), Object.keys(PATCHED).map(patchOf)),

  ...Object.fromEntries(
    Object.entries(PATCHED).map(([name, purpose]) => [
      `${name}: ${purpose}`,
      () => assertNone(unpatchedFiles(patchOf(name)), 'Not applied to'),
    ]),
  ),
};
