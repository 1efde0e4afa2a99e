import {press, textsOf} from '../support';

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

export const openPreview = (...choices) => press('tab.more', 'more.report', ...choices, 'report.showPreview');

const withoutSoftHyphens = text => text.replaceAll('\u00ad', '');
export const shown = testID => textsOf(testID).map(withoutSoftHyphens);

/** The text of a printed page of HTML, as a reader gets it. */
export const readable = html =>
  withoutSoftHyphens(html)
    .replace(/^[^]*<body>/, '')
    .replace(/<\/?(b|span)\b[^>]*>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
