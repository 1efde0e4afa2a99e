// Builds the app and the demo, and runs the browser tests against both. Arguments go on to Playwright.
const {spawn} = require('node:child_process');
const {buildApp, buildDemo, findChromium, findOnPath, serve} = require('./webBuild');

function checkTools() {
  if (!findChromium()) throw new Error('Please install Chromium, or name a browser in CHROMIUM_PATH.');
  if (!findOnPath('pdftotext')) throw new Error('Please install Poppler, which reads the printed reports.');
}

async function main() {
  checkTools();
  const env = {...process.env, APP_URL: await serve(buildApp()), DEMO_URL: await serve(buildDemo())};
  const command = [require.resolve('@playwright/test/cli'), 'test', '--config', 'web/playwright.config.js'];
  spawn(process.execPath, [...command, ...process.argv.slice(2)], {env, stdio: 'inherit'}).on('exit', code => {
    process.exit(code ?? 1);
  });
}

main();
