const fs = require('node:fs');
const path = require('node:path');
const {strFromU8, unzipSync} = require('fflate');
const {expect, inEveryLook, test} = require('./support');
const {choose, download, restore} = require('./support/journalFile');

const FIXTURE = fs.readFileSync(path.join(__dirname, '../../js/__test__/Backup/fixtures/version1.zip'));

function contentsOf(zip) {
  const {'journal.json': journal, ...pictures} = unzipSync(zip);
  // Doses are left out, since the schedule adds those that have come due.
  const {exportedAt, doseEvents, ...records} = JSON.parse(strFromU8(journal));
  return {records, pictures};
}

test('a downloaded export restores whole after everything was deleted', async ({app}) => {
  await app.start();
  await app.tapAll('checkIn.fatigue.6', 'checkIn.save', 'tab.more', 'more.settings');
  await restore(app, FIXTURE);
  await app.tap('restore.close');
  const exported = await download(app);
  expect(contentsOf(exported).pictures).toEqual(contentsOf(FIXTURE).pictures);
  expect(contentsOf(exported).records.checkIns).toContainEqual(expect.objectContaining({fatigue: 6}));

  await app.fill('deleteAll.word', 'DELETE');
  await app.tapAll('deleteAll.confirm', 'notice.accept');
  await restore(app, exported);
  await app.tapAll('restore.close', 'welcome.start', 'tab.more', 'more.settings');
  expect(contentsOf(await download(app))).toEqual(contentsOf(exported));
});

inEveryLook(() =>
  test('export, restore and sync are accessible', async ({app}) => {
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

    await app.start();
    await app.tapAll('tab.more', 'more.settings');
    await choose(app, Buffer.from('{"format": "ms-journal", "version": 1, "checkIns": [{"date": "1/2/2027"}]}'));
    await expect(app.get('restore.error')).toContainText('1/2/2027');
    await app.expectAccessible('restore-error');
    await app.tap('restore.close');
    await choose(app, FIXTURE);
    await app.get('restore.confirm').waitFor();
    await app.expectAccessible('restore-question');
    await app.tap('restore.confirm');
    await app.get('restore.done').waitFor();
    await app.expectAccessible('restore-done');
    await app.tap('restore.close');
    const exported = await download(app);
    await app.expectAccessible('export');

    await app.tapAll('tab.more', 'more.documents', 'document.row', 'document.delete', 'confirm.delete');
    await app.tapAll('tab.more', 'more.doctors', 'doctor.row', 'doctor.delete', 'confirm.delete');
    await app.tapAll('tab.more', 'more.settings');
    await choose(app, exported);
    await app.get('restore.returning').waitFor();
    await app.expectAccessible('restore-returning');

    await app.page.clock.setSystemTime(Date.now() + 31 * 86400000);
    await app.page.reload();
    await app.tapAll('checkIn.fatigue.6', 'checkIn.save');
    await app.get('safety.dismiss').scrollIntoViewIfNeeded();
    await app.expectAccessible('no-copy');
  }),
);
