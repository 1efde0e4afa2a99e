// The only place in a report that says a free note. One that belongs to a part needs that part to be ticked too.
import {dayOf} from '../../utilities/moments';
import {withParents} from '../entries';
import {dayInWords, typeInWords} from '../symptoms/wording';

export async function readNotes(journal, range) {
  const [notes, checkIns] = await Promise.all(['note', 'checkIn'].map(kind => journal.list(kind, range)));
  return {written: await withParents(journal, 'note', notes), checkIns};
}

export function notesInWords({notes: {written, checkIns}, symptoms, medications, courses}, range, wording) {
  const {t, format} = wording;
  const isWithin = ({at}) => dayOf(at) >= range.from && dayOf(at) <= range.to;
  const ofSymptoms = (symptoms?.trails ?? []).flatMap(({symptom, entry, observations}) =>
    observations
      .filter(one => one.note && (one === entry || isWithin(one)))
      .map(({at, precision, note}) => ({at, precision, about: typeInWords(symptom.type, wording), text: note})),
  );
  const {courses: running = [], earlier = []} = medications?.current ?? {};
  const listedCourses = new Map([...running, ...earlier, ...(courses?.within ?? [])].map(one => [one.id, one]));
  const entries = [
    ...written
      .filter(({parent}) => !parent || medications)
      .map(({record: {at, text}, parent}) => ({at, about: parent?.name ?? format.time(at), text})),
    ...checkIns.map(({date, note}) => ({at: date, about: t('codes.kind.checkIn'), text: note})),
    ...ofSymptoms,
    ...[...listedCourses.values()].map(({startDate, substance, notes}) => ({
      at: startDate,
      about: substance,
      text: notes,
    })),
  ]
    .filter(({text}) => text.trim() !== '')
    .sort((one, other) => one.at.localeCompare(other.at))
    .map(({at, precision, about, text}) => ({title: dayInWords(at, precision, wording), subtitle: about, text}));
  return {entries};
}
