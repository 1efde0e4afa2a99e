// Export and restore, from the screen that has their buttons.
const fs = require('node:fs');

async function download({page, tap}) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap('settings.export')]);
  return fs.readFileSync(await file.path());
}

async function choose({page, tap}, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('settings.restore')]);
  await chooser.setFiles({name: 'journal.zip', mimeType: 'application/zip', buffer});
}

async function restore(app, buffer) {
  await choose(app, buffer);
  await app.tap('restore.confirm');
  await app.get('restore.done').waitFor({timeout: 60000});
}

module.exports = {download, choose, restore};
