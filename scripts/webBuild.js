const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const root = path.join(__dirname, '..');

/** Makes a production build of an entry file, and gives its folder. */
function build({entry, folder}) {
  const flags = ['--env', `entry=${entry}`, '--env', `folder=${folder}`];
  execFileSync('npm', ['run', '--silent', 'build:web', '--', ...flags], {cwd: root, stdio: 'inherit'});
  return path.join(root, folder);
}
const buildApp = () => build({entry: './index.web.js', folder: 'dist'});
const buildDemo = () => build({entry: './demo/index.web.js', folder: 'build/demo'});

/** Serves a folder on a free port of this machine, for as long as the process has other work. */
async function serve(folder) {
  // The browser asks for this by itself when a test opens a file that is no page.
  const onNoMatch = ({url}, response) => response.writeHead(url === '/favicon.ico' ? 204 : 404).end();
  const server = http.createServer(sirv(folder, {maxAge: 3600, onNoMatch})).unref();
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

module.exports = {build, buildApp, buildDemo, serve, findChromium, findOnPath};
