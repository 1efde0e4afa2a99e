import {screen} from '@testing-library/react-native';
import {addDays} from '../../utilities/days';
import {openApp, press} from '../support';
import {openDoctorMode, openPreview, shown} from './support';

/** Each visit is `[day, doctor, ...open questions]`. */
const withVisits = visits => ({
  async seed({journal}) {
    for (const name of ['Weber', 'Okafor']) await journal.save('doctor', {id: name, name});
    for (const [day, doctorId, ...asked] of visits) {
      const questions = asked.map((text, order) => ({id: `q${order}`, text, order}));
      await journal.save('appointment', {id: day, startsAt: `${day}T09:00:00+01:00`, doctorId, questions});
    }
  },
});
const PAST = [
  ['2026-07-01', 'Weber'],
  ['2026-12-23', 'Okafor'],
  ['2026-12-24', 'Weber'],
];

test.each([
  ['the same doctor’s, for a visit today', [...PAST, ['2027-01-06', 'Weber'], ['2027-01-07', 'Okafor']], '1 Jul 2026'],
  ['the same doctor’s, for the next visit', [...PAST, ['2027-02-01', 'Weber'], ['2027-03-01', 'Okafor']], '1 Jul 2026'],
  ['any doctor’s of 14 days ago or more, with no visit ahead', PAST, '23 Dec 2026'],
  ['any doctor’s, if the next visit names none', [...PAST, ['2027-02-01', null]], '23 Dec 2026'],
  ['3 months, before the first visit to a doctor', [PAST[0], ['2027-02-01', 'Okafor']], '7 Oct 2026'],
  ['3 months, with no visits', [], '7 Oct 2026'],
])('doctor mode and the report go back to the last visit: %s', async (_, visits, from) => {
  await openApp(withVisits(visits));
  await openDoctorMode();
  expect(shown('doctorMode.period')).toEqual([`${from} – 6 Jan 2027`]);
  await press('screen.back');
  await openPreview();
  expect(shown('report.preview')[0]).toContain(`${from} – 6 Jan 2027`);
});

test('the visit is named, and another can be chosen', async () => {
  await openApp(withVisits(PAST));
  await openDoctorMode();
  expect(shown('doctorMode.range.sinceVisit')).toEqual(['Since the last visit | 23 Dec 2026 · Okafor']);
  await press('doctorMode.range.4w');
  expect(screen.getByTestId('doctorMode.range.sinceVisit')).not.toBeChecked();
  await press('doctorMode.range.otherVisit', 'period.visit.2026-12-24');
  expect(shown('doctorMode.period')).toEqual(['24 Dec 2026 – 6 Jan 2027']);

  await press('screen.back');
  await openPreview('report.range.otherVisit', 'period.visit.2026-07-01');
  expect(shown('report.preview')[0]).toContain('1 Jul 2026 – 6 Jan 2027 | Since the visit on 1 Jul 2026 · Weber');
  await press('screen.back', 'report.section.visits', 'report.showPreview');
  expect(shown('report.preview')[0]).not.toMatch(/Weber|visit/i);
});

test('all of today’s questions come first, then the ten newest, and the rest is counted', async () => {
  const todays = Array.from({length: 12}, (_, index) => `Today ${index}?`);
  const earlier = Array.from({length: 300}, (_, ago) => [addDays('2027-01-05', -2 * ago), 'Weber', `Old ${ago}?`]);
  await openApp(withVisits([...earlier, ['2027-01-06', 'Weber', ...todays], ['2027-05-01', 'Okafor', 'Later 0?']]));
  await openDoctorMode();
  const [questions] = shown('section.questions');
  expect(questions.match(/\w+ \d+\?/g)).toEqual([...todays, 'Later 0?', ...earlier.slice(0, 9).map(visit => visit[2])]);
  expect(questions).toContain('291 more open questions are in the journal.');
});
