import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {day, moment, optional, rating, record, tidied} from '../fields';

/** A rating after the day's check-in. */
export const fatigueRating = {
  list: 'fatigueRatings',
  schema: tidied(
    record({
      at: moment,
      // The day for which it counts. One made after midnight may belong to the day before.
      date: optional(day),
      fatigue: rating,
    }),
    entry => ({...entry, date: entry.date ?? dayOf(entry.at)}),
  ),
  together: [['at', 'date']],
  when: ({at, date}) => (dayOf(at) === date ? at : date),
  codes: () => ['scale.fatigue'],
  timeline: {type: 'checkIns', icon: 'gauge'},
  summary: ({record: {at, date, fatigue}}, {t, format}) => ({
    title: t('codes.kind.fatigueRating'),
    detail: joinFilled([t('common.ofTen', {value: fatigue}), format.momentSeenFrom(at, date)]),
  }),
};
