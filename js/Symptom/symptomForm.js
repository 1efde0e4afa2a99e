// Between what the symptom editor's boards hold and the record that is stored.
import {useFormikContext} from 'formik';
import {useCallback} from 'react';
import {SYMPTOM_TYPES} from '../codes/symptomTypes';
import {problem} from '../journal/problems';
import {typeInWords} from '../journal/symptoms/wording';
import {DAY_MINUTES} from '../utilities/moments';
import {fold} from '../utilities/text';
import {readTiming, timingValues, typedStart} from './timingForm';

/** What is noted in the entry and in each update, and edited by boards of their own. */
export const OBSERVATION_FIELDS = [
  {name: 'regions', type: 'choices'},
  {name: 'intensity', type: 'wholeNumber'},
  {name: 'isNewOrWorse', type: 'toggle'},
  {name: 'toldDoctorOn', type: 'day', when: ({isNewOrWorse}) => isNewOrWorse},
];

/** Only what is over, and was not said to last for days, can have come several times. */
export const mayRecur = ({duration: {choice, unit}}) =>
  choice !== 'ongoing' && choice !== DAY_MINUTES && !(choice === 'amount' && unit === 'days');

/** The number of times, for a sentence. Save says what is wrong with one that cannot be read. */
export const countOf = values =>
  mayRecur(values) && /^\s*\d+\s*$/.test(values.occurrences) ? Number(values.occurrences) : null;

export const ENTRY_FIELDS = [...OBSERVATION_FIELDS, {name: 'occurrences', type: 'wholeNumber', when: mayRecur}];

export const symptomValues = stored => ({type: stored?.type ?? null, ...timingValues(stored)});

/** Own words that name a listed type, or one used before, are that type. */
export function readType(type, ownTypes, wording) {
  if (type?.typed === undefined) return type;
  const typed = fold(type.typed);
  return [...SYMPTOM_TYPES, ...ownTypes].find(known => fold(typeInWords(known, wording)) === typed) ?? type.typed;
}

/** The values that change with the type. A fall is over at once, where any other type is ongoing by default. */
export function withType({duration}, type) {
  if (type === 'fall' && duration.choice === 'ongoing')
    return {type, duration: {...duration, choice: 0, isOfFall: true}};
  if (type !== 'fall' && duration.isOfFall) return {type, duration: {...duration, choice: 'ongoing', isOfFall: false}};
  return {type};
}

export function symptomRecord(values, fieldsRead, ownTypes, wording) {
  const {timing, problems} = readTiming(values, wording);
  const type = readType(values.type, ownTypes, wording);
  return {
    record: {...fieldsRead, ...timing, type},
    problems: {...problems, type: type === null && problem('symptom.problem.type')},
  };
}

/** What "Save and add another here" carries over: the place, and the start as it was saved. */
export const keptForAnother = ({regions, start, rated}, saved) => ({
  regions,
  start: start.isNow && start.moment === saved.startedAt ? {...start, isKept: true} : typedStart(saved),
  rated,
});

/** Gives `change(values => changed)`, which sets several of the editor's values at once. */
export function useFormChange() {
  const {setValues} = useFormikContext();
  return useCallback(changesOf => void setValues(values => ({...values, ...changesOf(values)})), [setValues]);
}
