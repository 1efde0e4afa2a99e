import {screen} from '@testing-library/react-native';
import {sampleJournal} from '../../../demo/sample/index.mjs';
import {readExport} from '../../journal/exchange/readExport';
import {mergeInto} from '../../journal/merging/merge';
import {press, setNow, textsOf, type} from '../support';

const at = (day, clock = '08:00') => `${day}T${clock}:00+01:00`;

export const saveSymptom = (journal, day, values) =>
  journal.save('symptom', {
    startedAt: at(day),
    createdAt: at(day),
    type: 'pain',
    intensity: 4,
    durationMinutes: 30,
    ...values,
  });

export const saveUpdate = (journal, {id}, day, values) =>
  journal.save('symptomUpdate', {symptomId: id, at: at(day), ...values});

/** For `openApp`: a sample journal, on the morning of `today`. */
export const withSample = (name, today = '2027-07-20') => ({
  async seed({journal}) {
    setNow(`${today}T09:00`);
    await mergeInto(journal, await readExport(sampleJournal({name, today})));
  },
});

export async function openPeriod(from, to) {
  await press('tab.more', 'more.report');
  await type('report.from', from);
  await type('report.to', to);
  await press('report.showPreview');
}

export const openDoctorMode = () => press('tab.more', 'more.doctorMode');
export const openPreview = (...choices) => press('tab.more', 'more.report', ...choices, 'report.showPreview');

const withoutSoftHyphens = text => text.replaceAll('\u00ad', '');
export const shown = testID => textsOf(testID).map(withoutSoftHyphens);

/** What a screen reader says of each lane. */
export const lanes = () =>
  screen.queryAllByTestId('chart.lane').map(({props}) => withoutSoftHyphens(props['aria-label']));

/** The text of a printed page of HTML, as a reader gets it, apart from its drawings. */
export const readable = html =>
  withoutSoftHyphens(html)
    .replace(/^[^]*<body>|<svg[^]*?<\/svg>/g, '')
    .replace(/<\/?(b|span)\b[^>]*>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
