import * as z from 'zod/mini';
import {EXERCISE_ICONS} from '../../codes/exerciseCategories';
import {sum} from '../../utilities/numbers';
import {joinFilled} from '../../utilities/text';
import {flagOn, id, listOf, moment, optional, record, shortText, wholeNumber} from '../fields';
import {problem} from '../problems';

const HEAVIEST_KG = 2000;
const BAD_WEIGHT = problem('session.weightRange', {max: HEAVIEST_KG});

const liftedSet = z.looseObject({
  reps: wholeNumber(1, 999),
  weightKg: z.number(BAD_WEIGHT).check(z.gte(0, BAD_WEIGHT), z.lte(HEAVIEST_KG, BAD_WEIGHT)),
});

/** Repetitions times weight, in kilograms. Rounded to the gram, since 3 × 20.4 is 61.199… in floating point. */
export const volumeOf = sets => Math.round(sum(sets.map(({reps, weightKg}) => reps * weightKg)) * 1000) / 1000;

export const kilograms = (weight, {t, format}) => t('session.kilograms', {weight: format.number(weight)});

const completionOf = ({completed}) => (completed ? 'completion.whole' : 'completion.partly');

function setsInWords(sets, wording) {
  const volume = volumeOf(sets);
  return joinFilled([
    wording.t('session.setCount', {count: sets.length}),
    volume > 0 && wording.t('session.inTotal', {weight: kilograms(volume, wording)}),
  ]);
}

export const exerciseSession = {
  list: 'exerciseSessions',
  schema: record({
    exerciseId: id,
    date: moment,
    machine: shortText,
    durationMinutes: optional(wholeNumber(1, 1440)),
    completed: flagOn,
    sets: listOf(liftedSet),
  }),
  when: ({date}) => date,
  parent: {kinds: ['exercise'], field: 'exerciseId'},
  words: ({machine}) => [machine],
  codes: session => (session.sets.length > 0 ? [] : [completionOf(session)]),
  timeline: {type: 'exercise', inRounds: true},
  summary({record: {sets, completed, durationMinutes, machine}, parent}, wording) {
    const {t} = wording;
    return {
      icon: EXERCISE_ICONS[parent?.category],
      title: parent?.name ?? t('codes.kind.exerciseSession'),
      detail: joinFilled([
        sets.length > 0 ? setsInWords(sets, wording) : t(`codes.${completionOf({completed})}`),
        durationMinutes && t('duration.minutes', {count: durationMinutes}),
        machine,
      ]),
      text: sets.map(({reps, weightKg}) => `${reps} × ${kilograms(weightKg, wording)}`).join(' · '),
    };
  },
};
