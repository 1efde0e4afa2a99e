const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const {dependencies, 'op-sqlite': opSqlite} = require('../../package.json');
const {PLATFORMS, assertNone, exists, inRoot, list, read, runScript} = require('./tools');

const hasNativeCode = name =>
  name !== 'react-native' &&
  (exists('node_modules', name, 'android/src') || list('node_modules', name).some(file => file.endsWith('.podspec')));

/** The names of a library's specs, or none. A library that ships its generated code needs nothing generated. */
function specsOf({root}) {
  const {codegenConfig} = JSON.parse(read(root, 'package.json'));
  if (!codegenConfig || codegenConfig.includesGeneratedCode) return [];
  return (codegenConfig.libraries ?? [codegenConfig]).map(({name}) => name);
}

function checkCodegen(platform, {linked, scratch}) {
  const output = path.join(scratch, `codegen-${platform}`);
  // Without --forceOutputPath, React Native's own specs are written into node_modules.
  const args = ['--path', inRoot(), '--targetPlatform', platform, '--outputPath', output, '--forceOutputPath'];
  runScript('react-native/scripts/generate-codegen-artifacts.js', ...args);
  const generated = fs.readdirSync(output, {recursive: true}).join('\n');
  const specs = linked(platform).flatMap(specsOf);
  assertNone(
    specs.filter(name => !generated.includes(name)),
    'Nothing generated for',
  );
  return `${specs.length} specs`;
}

module.exports = {
  'every library with native code is linked'({linked}) {
    const names = PLATFORMS.flatMap(linked).map(({name}) => name);
    // Those that react-native.config.js speaks of may be left out on purpose.
    const configured = Object.keys(require('../../react-native.config').dependencies);
    const native = Object.keys(dependencies).filter(hasNativeCode);
    assertNone(
      native.filter(name => ![...names, ...configured].includes(name)),
      'Not linked',
    );
    return PLATFORMS.map(platform => `${platform} ${linked(platform).length}`).join(', ');
  },

  'so is every pod that one of them brings along'({linked}) {
    const names = linked('ios').map(({name}) => name);
    const brought = linked('ios').flatMap(({root}) =>
      Object.keys(JSON.parse(read(root, 'package.json')).dependencies ?? {}),
    );
    const pods = brought.filter(name => exists('node_modules', name) && hasNativeCode(name));
    assertNone(
      pods.filter(name => !names.includes(name)),
      'Not linked',
    );
  },

  'no Gradle file names the closed JCenter repository'({linked}) {
    const files = linked('android').map(({sourceDir}) => path.join(sourceDir, 'build.gradle'));
    assertNone(
      files.filter(file => exists(file) && read(file).includes('jcenter()')),
      'Needs a patch',
    );
  },

  'SQLite is built with SQLCipher': () => assert.equal(opSqlite.sqlcipher, true),

  'codegen runs for Android': context => checkCodegen('android', context),
  'codegen runs for iOS': context => checkCodegen('ios', context),
};
