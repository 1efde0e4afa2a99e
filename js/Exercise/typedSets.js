// Between a session's sets and the rows of text in its editor.
import {FIELD_TYPES} from '../controls/form';

export const SET_FIELDS = {reps: FIELD_TYPES.wholeNumber, weightKg: FIELD_TYPES.number};

export const typedSet = (set, wording) =>
  Object.fromEntries(Object.entries(SET_FIELDS).map(([name, {toTyped}]) => [name, toTyped(set[name], wording)]));

/** `{sets, problems}`. The problems go by the same paths as the schema's. */
export function readSets(rows, wording) {
  const problems = {};
  const sets = rows.map((row, index) => {
    const weight = SET_FIELDS.weightKg.fromTyped(row.weightKg.replace(/kg\s*$/i, ''), wording);
    if (weight.problem) problems[`sets.${index}.weightKg`] = weight.problem;
    return {reps: SET_FIELDS.reps.fromTyped(row.reps, wording).value, weightKg: weight.value};
  });
  return {sets, problems};
}
