const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const root = path.join(__dirname, '..');

/** Makes the production build in dist/, or the demo's in build/demo/, and gives its folder. */
function build({demo = false} = {}) {
  execFileSync('npm', ['run', '--silent', 'build:web', '--', ...(demo ? ['--env', 'demo'] : [])], {
    cwd: root,
    stdio: 'inherit',
  });
  return path.join(root, demo ? 'build/demo' : 'dist');
}

/** Serves a folder on a free port of this machine, for as long as the process has other work. */
async function serve(folder) {
  const server = http.createServer(sirv(folder, {maxAge: 3600})).unref();
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return `http://127.0.0.1:${server.address().port}/`;
}

const findOnPath = name =>
  process.env.PATH.split(path.delimiter)
    .map(folder => path.join(folder, name))
    .find(file => fs.existsSync(file));

/** The browser that CHROMIUM_PATH names, or one on the PATH. */
const findChromium = () =>
  process.env.CHROMIUM_PATH ?? ['chromium', 'chromium-browser', 'google-chrome'].map(findOnPath).find(Boolean);

module.exports = {build, serve, findChromium, findOnPath};
