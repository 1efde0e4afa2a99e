const path = require('node:path');
const {PLATFORMS, assertNone, inRoot, reactNative, read, run} = require('./tools');

const HERMES_COMPILERS = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const OURS_NOT_FOR_RELEASE = /standIn|__test__|\.web\.js$|^(demo|web|bench|scripts)\//;
const LIBRARIES_NOT_FOR_PHONES = ['@sqlite.org/sqlite-wasm', 'pdfjs-dist', 'react-native-web', 'react-dom'];

const bundleIn = (scratch, platform) => path.join(scratch, `${platform}.bundle`);

/** Our own files in a bundle, and the names of the libraries in it. */
function contentsOf(bundle) {
  const {sections} = JSON.parse(read(`${bundle}.map`));
  const files = sections
    .flatMap(({map}) => map.sources)
    .map(file => path.relative(inRoot(), inRoot(file)).replaceAll('\\', '/'));
  const libraryOf = file => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1];
  return {ours: files.filter(file => !libraryOf(file)), libraries: new Set(files.map(libraryOf))};
}

const checksFor = platform => ({
  [`the ${platform} release bundle builds`]({scratch}) {
    const bundle = bundleIn(scratch, platform);
    // As in a native build, minifying is left to Hermes.
    const release = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
    reactNative('bundle', ...release, '--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`);
  },

  [`it holds no stand-in, demo, test or browser code (${platform})`]({scratch}) {
    const {ours, libraries} = contentsOf(bundleIn(scratch, platform));
    assertNone(
      ['index.js', 'src/components/device.js'].filter(file => !ours.includes(file)),
      'Not in the bundle',
    );
    assertNone(
      ours.filter(file => OURS_NOT_FOR_RELEASE.test(file)),
      'In the bundle',
    );
    assertNone(
      LIBRARIES_NOT_FOR_PHONES.filter(name => libraries.has(name)),
      'In the bundle',
    );
    return `${ours.length} files of ours`;
  },

  [`it holds no library that is linked for the other phone only (${platform})`]({scratch, linked}) {
    const {libraries} = contentsOf(bundleIn(scratch, platform));
    const here = linked(platform).map(({name}) => name);
    const elsewhere = PLATFORMS.flatMap(linked)
      .map(({name}) => name)
      .filter(name => !here.includes(name));
    assertNone(
      elsewhere.filter(name => libraries.has(name)),
      'In the bundle',
    );
  },

  [`it compiles to Hermes bytecode (${platform})`]({scratch}) {
    const machine = `${process.platform}-${process.arch}`;
    if (!HERMES_COMPILERS[machine]) return {skipped: `React Native ships no Hermes compiler for ${machine}`};
    const bundle = bundleIn(scratch, platform);
    const compiler = inRoot('node_modules/hermes-compiler/hermesc', HERMES_COMPILERS[machine]);
    // Optimising would take several times as long, and only the syntax is in question.
    run(compiler, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);
  },
});

module.exports = Object.assign({}, ...PLATFORMS.map(checksFor));
