import {FIELD_TYPES} from './fieldTypes';

/** The type of a text field that is not the edited record's own, and so brings the zod `rule` that it must pass. */
export const checkedText = rule => ({
  ...FIELD_TYPES.text,
  fromTyped: value => ({value, problem: rule.safeParse(value).error?.issues[0].message}),
});
