const fs = require('node:fs');
const {strFromU8, unzipSync} = require('fflate');
const {expect, inEveryLook, test} = require('./support');

async function download({page, tap}) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap('settings.export')]);
  return fs.readFileSync(await file.path());
}

async function choose({page, tap}, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('settings.restore')]);
  await chooser.setFiles({name: 'journal.zip', mimeType: 'application/zip', buffer});
}

function contentsOf(zip) {
  const {'journal.json': journal, ...pictures} = unzipSync(zip);
  // Doses are left out, since one may come due while the test runs.
  const {exportedAt, doseEvents, ...records} = JSON.parse(strFromU8(journal));
  const lines = list => (Array.isArray(list) ? list.map(record => JSON.stringify(record)).sort() : list);
  return {
    records: Object.entries(records).map(([key, list]) => [key, lines(list)]),
    pictures: Object.entries(pictures).map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
  };
}

inEveryLook(() =>
  test("the demo's export restores into a new journal, and sync's sheets are accessible", async ({app, page}) => {
    await app.startDemo();
    await app.tapAll('tab.more', 'more.settings', 'sync.toggle');
    await app.expectAccessible('sync-setup');
    await app.tapAll('sync.haveCode', 'sync.join');
    await app.expectAccessible('sync-join');
    await app.tapAll('sheet.close', 'sync.toggle', 'sync.first');
    await app.get('sync.code').waitFor();
    await app.expectAccessible('sync-code');
    await app.tapAll('sync.codeKept', 'sync.now');
    await app.expectAccessible('sync-status');
    const exported = await download(app);
    await app.expectAccessible('export');

    await page.goto(process.env.APP_URL);
    await app.tap('notice.accept');
    await choose(app, Buffer.from('{"format": "ms-journal", "version": 1, "checkIns": [{"date": "1/2/2027"}]}'));
    await expect(app.get('restore.error')).toContainText('1/2/2027');
    await app.expectAccessible('restore-error');
    await app.tap('restore.close');
    await choose(app, exported);
    await app.get('restore.confirm').waitFor();
    await app.expectAccessible('restore-question');
    await app.tap('restore.confirm');
    await app.get('restore.done').waitFor();
    await app.expectAccessible('restore-done');
    await app.tapAll('restore.close', 'welcome.start', 'tab.more', 'more.settings');

    expect(contentsOf(exported).pictures).not.toEqual([]);
    expect(contentsOf(await download(app))).toEqual(contentsOf(exported));
  }),
);
