import {act, screen} from '@testing-library/react-native';
import {addMedication, DAILY} from '../Medication/support';
import {newDevice, openApp, press, settle, type} from '../support';
import {lanes, openDoctorMode, openPreview, readable, saveSymptom, saveUpdate, shown} from './support';

const at = '2027-01-05T09:00:00+01:00';

async function share({printer}) {
  await press('report.share');
  return printer.jobs.at(-1);
}

test.each(['<img src="x.png"><!-- </td> $& {{name}} $t(report.title)', 'Онемение, Größe, 5 µg, 頭痛', '</style>"\\'])(
  'the text %s is shown and printed as typed, wherever it was typed',
  async text => {
    async function seed({journal}) {
      await journal.save('profile', {name: text});
      await journal.save('emergencyInfo', {diagnosisText: text});
      await journal.save('note', {at, text});
      await saveSymptom(journal, '2027-01-04', {type: text, note: text});
      await journal.save('result', {
        kind: 'lab',
        date: '2027-01-03',
        title: text,
        unit: text,
        referenceRange: text,
        labValue: 1,
      });
      await journal.save('appointment', {startsAt: at, questions: [{id: 'q', text}]});
    }
    const {device} = await openApp({seed});
    await openPreview('report.section.notes');
    const {html} = await share(device);
    const times = within => within.split(text).length - 1;
    expect(times(shown('report.preview')[0])).toBe(12);
    expect(times(readable(html))).toBe(12);
    expect(html).not.toMatch(/<img|<!--/);
    expect(html.match(/<\/style>/g)).toHaveLength(1);
  },
);

test('what is not ticked is in neither the preview, the PDF nor its name', async () => {
  async function seed({journal, device}) {
    await journal.save('note', {at, text: 'CANARY'});
    await journal.save('checkIn', {date: '2027-01-05', fatigue: 4, note: 'CANARY'});
    await journal.save('result', {kind: 'mri', date: '2027-01-03', title: 'CANARY'});
    await journal.save('therapyCourse', {
      kind: 'corticosteroid',
      substance: 'CANARY',
      startDate: '2026-12-01',
      durationDays: 3,
    });
    await saveSymptom(journal, '2027-01-04');
    await device.files.write('page.jpg', new Uint8Array([1, 2, 3]));
    await journal.save('document', {title: 'CANARY', pageFiles: ['page.jpg']});
  }
  const {device} = await openApp({seed});
  await openPreview('report.section.results', 'report.section.courses');
  const everything = shown('report.preview') + JSON.stringify(await share(device));
  expect(everything).toContain('Pain');
  expect(everything).not.toMatch(/CANARY|base64|steroid|MRI/i);
});

async function notesEverywhere({journal}) {
  const lasting = await saveSymptom(journal, '2027-01-02', {durationMinutes: null, note: 'CANARY symptom'});
  await saveUpdate(journal, lasting, '2027-01-03', {intensity: 9, isNewOrWorse: true, note: 'CANARY update'});
  await saveSymptom(journal, '2027-01-04', {note: 'CANARY episode'});
  await journal.save('checkIn', {date: '2027-01-05', fatigue: 4, note: 'CANARY checkIn'});
  const {id: medicationId} = await addMedication(journal, DAILY);
  await journal.save('note', {at, text: 'CANARY medication', medicationId});
  await journal.save('note', {at: '2027-01-06T09:00:00+01:00', text: 'CANARY free'});
  await journal.save('appointment', {startsAt: at, outcome: 'CANARY outcome'});
}

test.each([
  [[], []],
  [['notes'], ['symptom', 'update', 'episode', 'checkIn', 'medication', 'free']],
  [
    ['notes', 'symptoms', 'medications'],
    ['checkIn', 'free'],
  ],
])('after a tap on the sections %j, preview and PDF have the notes %j', async (tapped, notes) => {
  const {device} = await openApp({seed: notesEverywhere});
  await openPreview(...tapped.map(part => `report.section.${part}`));
  for (const text of [shown('report.preview')[0], JSON.stringify(await share(device))]) {
    expect([...text.matchAll(/CANARY (\w+)/g)].map(([, note]) => note)).toEqual(notes);
  }
});

test('doctor mode has no note', async () => {
  await openApp({seed: notesEverywhere});
  await openDoctorMode();
  expect(shown('section.entry')).toHaveLength(2);
  expect(shown('doctorMode.screen') + lanes()).not.toContain('CANARY');
});

test('a ticked document is printed page by page, and a page that is missing says so in both', async () => {
  async function seed({journal, device}) {
    await device.files.write('one.jpg', new Uint8Array([255, 216, 255]));
    await journal.save('document', {id: 'letter', title: 'Letter', pageFiles: ['one.jpg', 'gone.jpg']});
  }
  const {device} = await openApp({seed});
  await openPreview('report.document.letter');
  const {html} = await share(device);
  expect(html.match(/src="[^"]*"/g)).toEqual(['src="data:image/jpeg;base64,/9j/"']);
  for (const text of [shown('report.preview')[0], readable(html)]) {
    expect(text).toMatch(/page 1 of 2.*page 2 of 2.*This picture is not on this device/);
  }
});

test('what is saved after the preview was made changes neither it nor the PDF', async () => {
  const {journal, device} = await openApp();
  await openPreview();
  await act(() => saveSymptom(journal, '2027-01-05', {type: 'Later'}));
  await settle();
  expect(shown('report.preview') + (await share(device)).html).not.toContain('Later');
});

test('any dates can be chosen, and impossible ones are refused with their cause', async () => {
  async function seed({journal}) {
    await saveSymptom(journal, '2026-05-10', {type: 'Inside'});
    await saveSymptom(journal, '2026-06-01', {type: 'Outside'});
  }
  await openApp({seed});
  await press('tab.more', 'more.report');
  await type('report.to', '2026-05-31');
  await press('report.showPreview');
  expect(shown('report.to.problem')[0]).toContain('before the start');
  await type('report.from', '');
  expect(shown('report.from.problem')[0]).toContain('date that exists');
  await type('report.from', '2027-01-07');
  expect(shown('report.from.problem')[0]).toContain('future');
  await type('report.from', '2026-05-01');
  await press('report.showPreview');
  expect(shown('section.entry')).toEqual([expect.stringMatching(/^Inside/)]);
});

test('a report with nothing ticked is refused', async () => {
  await openApp();
  await press('tab.more', 'more.report');
  await press(...screen.getAllByRole('checkbox', {checked: true}), 'report.showPreview');
  expect(shown('report.section.problem')).toEqual(['Tick at least one section or document.']);
  expect(screen.queryByTestId('report.preview')).toBeNull();
});

test('a PDF that fails says so, and can be tried again', async () => {
  const {device} = await openApp();
  await openPreview();
  jest.spyOn(device.printer, 'print').mockRejectedValueOnce(new Error('Disk full'));
  await press('report.share');
  expect(screen.getByText('The PDF could not be made. Please try again.')).toBeOnTheScreen();
  expect(await share(device)).toBeDefined();
});

test.each([
  ['en-GB', 'A4'],
  ['en-US', 'letter'],
  ['fr-CA', 'letter'],
  ['de', 'A4'],
])('a phone set to %s prints on %s', async (locale, size) => {
  const {device} = await openApp({device: newDevice({locales: [locale]})});
  await openPreview();
  expect((await share(device)).paper.size).toBe(size);
});
