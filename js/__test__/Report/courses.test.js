import {enterMedication} from '../Medication/support';
import {openApp, press} from '../support';
import {openPreview, shown} from './support';

async function seed(services) {
  await enterMedication(services, '2027-01-06T10:00');
  for (const [kind, substance, startDate] of [
    ['disease-modifying', 'Alemtuzumab', '2026-03-01'],
    ['disease-modifying', 'Natalizumab', '2017-03-01'],
    ['corticosteroid', 'Prednisolone', '2027-01-04'],
  ]) {
    await services.journal.save('therapyCourse', {
      kind,
      substance,
      startDate,
      durationDays: 5,
      notes: `Private ${kind}`,
    });
  }
}

const ENDED_LAST = /Tecfidera.*Alemtuzumab \(ended 5 Mar 2026\)(?!.*(Prednisolone|Natalizumab))/s;
const UNDER_EARLIER = /Prednisolone.*Tecfidera.*Earlier \| Alemtuzumab.*1–5 Mar 2026 · 5 days$/s;

test('the emergency card lists a therapy that ended lately as earlier, leaves out one of 2017, and has no notes', async () => {
  await openApp({seed});
  await press('tab.more', 'more.info', 'info.emergency');
  const cards = shown('medication.current').join('\n');
  expect(cards).toMatch(ENDED_LAST);
  expect(shown('currentMedications')[0]).toMatch(/Prednisolone.*Earlier.*Alemtuzumab/s);
  expect(cards).not.toMatch(/Private|Natalizumab/);
});

test('so does doctor mode', async () => {
  await openApp({seed});
  await press('tab.more', 'more.doctorMode');
  expect(shown('section.medications')[0]).toMatch(UNDER_EARLIER);
  expect(shown('doctorMode.screen')[0]).not.toContain('Private');
});

test("the report has a course's notes only with Notes ticked, and then once", async () => {
  await openApp({seed});
  await openPreview();
  expect(shown('section.medications')[0]).toMatch(UNDER_EARLIER);
  expect(shown('report.preview')[0]).not.toContain('Private');
  await press('screen.back', 'report.section.notes', 'report.showPreview');
  expect(shown('report.preview')[0].match(/Private [a-z-]+/g)).toEqual([
    'Private disease-modifying',
    'Private corticosteroid',
  ]);
});
