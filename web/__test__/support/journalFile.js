// Export and restore, from the screen that has their buttons.
const fs = require('node:fs');
const {choose: chooseFiles} = require('./pictures');

async function download({page, tap}) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap('settings.export')]);
  return fs.readFileSync(await file.path());
}

const choose = (app, buffer) =>
  chooseFiles(app, 'settings.restore', {name: 'journal.zip', mimeType: 'application/zip', buffer});

async function restore(app, buffer) {
  await choose(app, buffer);
  await app.tap('restore.confirm');
  await app.get('restore.done').waitFor({timeout: 60000});
}

module.exports = {download, choose, restore};
