import {MOOD_FACES} from '../../codes/moods';
import {joinFilled} from '../../utilities/text';
import {day, freeText, optional, rating, record, rule, wholeNumber} from '../fields';
import {problem} from '../problems';
import {circumstanceCodes, circumstances, circumstancesInWords} from '../symptoms/circumstances';

export const checkInId = date => `checkIn-${date}`;

const checkInInWords = ({fatigue, mood}, {t}) =>
  joinFilled([
    fatigue !== null && t('checkIn.fatigueIs', {value: fatigue}),
    mood !== null && t('checkIn.moodIs', {mood: t(`codes.mood.${mood}`), value: mood}),
  ]);

export const checkIn = {
  list: 'checkIns',
  schema: record(
    {
      date: day,
      fatigue: optional(rating),
      mood: optional(wholeNumber(1, 5)),
      circumstances,
      note: freeText,
    },
    rule(({fatigue, mood}) => fatigue !== null || mood !== null, 'mood', problem('checkIn.chooseOne')),
  ),
  naturalId: ({date}) => checkInId(date),
  when: ({date}) => date,
  words: ({note}) => [note],
  codes: ({fatigue, mood, ...entry}) => [
    ...(fatigue === null ? [] : ['scale.fatigue']),
    ...(mood === null ? [] : ['scale.mood', `mood.${mood}`]),
    ...circumstanceCodes(entry.circumstances),
  ],
  timeline: {type: 'checkIns'},
  summary: ({record: entry}, wording) => ({
    icon: MOOD_FACES[entry.mood] ?? 'gauge',
    title: wording.t('codes.kind.checkIn'),
    detail: joinFilled([checkInInWords(entry, wording), circumstancesInWords(entry.circumstances, wording)], '\n'),
    text: entry.note,
  }),
};
