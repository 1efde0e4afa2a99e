import {typeOfField} from './fieldTypes';

export const isShown = (field, values) => field.when?.(values) ?? true;

export const typedValues = (fields, record, wording) =>
  Object.fromEntries(fields.map(field => [field.name, typeOfField(field).toTyped(record[field.name], wording)]));

/** The record's fields from what was typed. A field that is not shown is emptied. */
export function readFields(fields, values, wording) {
  const record = {};
  const problems = {};
  for (const field of fields) {
    const {toTyped, fromTyped} = typeOfField(field);
    const shown = isShown(field, values);
    const {value = null, problem} = fromTyped(shown ? values[field.name] : toTyped(null, wording), wording);
    record[field.name] = value;
    if (problem && shown) problems[field.name] = field.problem ?? problem;
  }
  return {record, problems};
}
