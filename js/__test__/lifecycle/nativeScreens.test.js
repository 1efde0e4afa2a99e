import {countUpTo} from '../../utilities/numbers';
import {phoneWithApp, SECOND, SYSTEMS} from './support/phone';

const PAGE = 'document.pageFiles.picture';

async function unlockedPhone(system) {
  const phone = await phoneWithApp(system, {settings: {lockOn: true}});
  await phone.launch();
  phone.keystore.userPasses = false;
  return phone;
}

async function unlock(phone) {
  phone.keystore.userPasses = true;
  await phone.press('lock.retry');
  phone.keystore.userPasses = false;
}

/** The screen stays for an absence of 59 s, and after 60 s there is only the lock, which is then unlocked. */
async function expectClosedByLock(phone, screen) {
  await phone.stayAway(59 * SECOND);
  expect(phone.above()).toBe(screen);
  await phone.stayAway(60 * SECOND);
  expect([phone.above(), phone.shows('lock.screen')]).toEqual([null, true]);
  await unlock(phone);
}

const picturesOn = ({storage}) => storage.files(/\.jpg$/).map(path => storage.read(path).toString());

describe.each(SYSTEMS)('on %s', system => {
  test('the lock closes the share sheet and the file picker, and being killed there leaves no export behind', async () => {
    const phone = await unlockedPhone(system);
    const {settings} = phone.services();
    await phone.press('tab.more', 'more.settings', 'settings.export');
    await expectClosedByLock(phone, 'shareSheet');
    expect(settings.get().exportedAt).toBeFalsy();

    await phone.press('settings.export');
    phone.wait(30 * SECOND);
    await phone.answer('accept');
    expect(settings.get().exportedAt).toMatch(/^2027-01-06T10:02/);

    await phone.press('settings.restore');
    await expectClosedByLock(phone, 'filePicker');
    await phone.press('settings.restore');
    await phone.answer('accept');
    await phone.press('restore.confirm', 'restore.close', 'settings.export');

    expect([phone.above(), phone.storage.files(/\.zip$/).length]).toEqual(['shareSheet', 1]);
    await phone.kill();
    await phone.launch();
    expect([phone.shows('lock.screen'), phone.storage.files(/\.zip$/)]).toEqual([true, []]);
    expect(phone.services().settings.get().exportedAt).toMatch(/^2027-01-06T10:02/);
  });

  test('the lock closes the photo picker and the cropper, and being killed there loses no page', async () => {
    const phone = await unlockedPhone(system);
    await phone.press('tab.more', 'more.documents', 'document.add', 'document.pageFiles.choose');
    await expectClosedByLock(phone, 'photoPicker');
    await phone.press('document.pageFiles.choose');
    await phone.answer('accept');
    await phone.press('document.importPdf');
    await phone.answer('accept');

    await phone.press(PAGE, 'picture.crop');
    await expectClosedByLock(phone, 'cropper');
    await phone.press('picture.crop');
    expect(phone.above()).toBe('cropper');

    await phone.kill();
    await phone.launch();
    await unlock(phone);
    await phone.press('tab.more', 'more.documents', 'document.add');
    expect(phone.shows(PAGE)).toBe(true);
    expect(picturesOn(phone)).toEqual(['chosen', 'page 1', 'page 2']);
  });

  test('an export that is finished behind the lock is offered only after unlocking', async () => {
    const phone = await unlockedPhone(system);
    await phone.stayAway(60 * SECOND);
    phone.services().backup.exportAll();
    await phone.settle();
    expect([phone.above(), phone.storage.files(/\.zip$/).length]).toEqual([null, 1]);
    await unlock(phone);
    expect(phone.above()).toBe('shareSheet');
  });

  test('the answer to a permission prompt counts, also behind the lock', async () => {
    const phone = await unlockedPhone(system);
    const {settings} = phone.services();
    await phone.press('tab.more', 'more.settings', 'calendar.toggle');
    phone.wait(30 * SECOND);
    await phone.answer('cancel');
    expect([phone.shows('lock.screen'), settings.get().calendarOn]).toEqual([false, false]);

    await phone.press('calendar.toggle');
    await phone.stayAway(60 * SECOND);
    // Android closes the prompt with the rest. On iOS it is the system's, and stays.
    if (system === 'ios') await phone.answer('accept');
    expect([phone.shows('lock.screen'), settings.get().calendarOn]).toEqual([true, system === 'ios']);
  });

  test('a report with a document of 100 pages is printed whole', async () => {
    const page = Buffer.alloc(300000);
    const pageFiles = countUpTo(1, 100).map(number => `${number}.jpg`);
    async function prepare({device, journal}, storage) {
      for (const name of pageFiles) storage.write(await device.files.uri(name), page);
      await journal.save('document', {id: 'letter', title: 'Letter', pageFiles});
    }
    const phone = await phoneWithApp(system, {prepare});
    await phone.launch();
    await phone.press('tab.more', 'more.report', 'report.document.letter', 'report.showPreview', 'report.share');
    await phone.answer('accept');
    expect(phone.shared[0].length / page.length).toBe(100);
  });
});

test('on android, where a picker counts as being away, a slow choice is kept behind the lock', async () => {
  const phone = await unlockedPhone('android');
  await phone.press('tab.more', 'more.documents', 'document.add', 'document.pageFiles.choose');
  phone.wait(90 * SECOND);
  await phone.answer('accept');
  expect([phone.shows('lock.screen'), phone.shows(PAGE)]).toEqual([true, false]);
  await unlock(phone);
  expect(phone.shows(PAGE)).toBe(true);
});
