const {findChromium} = require('../scripts/webBuild');

module.exports = {
  testDir: '__test__',
  testMatch: '*.flow.js',
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 180000,
  expect: {timeout: 15000},
  workers: 2,
  fullyParallel: true,
  use: {
    actionTimeout: 20000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: {executablePath: findChromium()},
  },
};
