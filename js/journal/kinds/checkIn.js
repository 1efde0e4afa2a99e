import * as z from 'zod';
import {CIRCUMSTANCES} from '../../codes/circumstances';
import {MOOD_FACES} from '../../codes/moods';
import {joinFilled} from '../../utilities/text';
import {day, freeText, oneOf, optional, rating, record, wholeNumber} from '../fields';
import {problem} from '../problems';

export const checkInId = date => `checkIn-${date}`;

const checkInInWords = ({fatigue, mood}, {t}) =>
  joinFilled([
    fatigue !== null && t('checkIn.fatigueIs', {value: fatigue}),
    mood !== null && t('checkIn.moodIs', {mood: t(`codes.mood.${mood}`), value: mood}),
  ]);

export const checkIn = {
  list: 'checkIns',
  schema: record({
    date: day,
    fatigue: optional(rating),
    mood: optional(wholeNumber(1, 5)),
    circumstances: z.array(oneOf(CIRCUMSTANCES)).default([]),
    note: freeText,
  }).refine(({fatigue, mood}) => fatigue !== null || mood !== null, {
    path: ['mood'],
    error: problem('checkIn.chooseOne'),
  }),
  naturalId: ({date}) => checkInId(date),
  when: ({date}) => date,
  words: ({note}) => [note],
  codes: ({fatigue, mood, circumstances}) => [
    ...(fatigue === null ? [] : ['scale.fatigue']),
    ...(mood === null ? [] : ['scale.mood', `mood.${mood}`]),
    ...circumstances.map(code => `circumstance.${code}`),
  ],
  timeline: {type: 'checkIns'},
  summary: ({record: entry}, wording) => ({
    icon: MOOD_FACES[entry.mood] ?? 'gauge',
    title: wording.t('codes.kind.checkIn'),
    detail: checkInInWords(entry, wording),
    text: entry.note,
  }),
};
