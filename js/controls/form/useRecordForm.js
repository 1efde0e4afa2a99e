import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {KINDS} from '../../journal/kinds';
import {problemsByField} from '../../journal/problems';
import {today} from '../../utilities/days';
import {now} from '../../utilities/moments';
import {useServices, useWording} from '../services';
import {readFields, typedValues} from './fieldList';

const those = (values, test) => Object.fromEntries(Object.entries(values).filter(([name, value]) => test(name, value)));

/** The state of an editor's form: what is typed, the record that it stands for, and what is wrong with it. */
export function useRecordForm(editor) {
  const {kind, stored, savedDraft, carriedOver, defaults, fields, toValues, toRecord, check, onValid} = editor;
  const {journal} = useServices();
  const wording = useWording();
  const untouched = () => ({
    ...typedValues(fields, stored ?? defaults, wording),
    ...toValues?.(stored),
    ...carriedOver,
  });
  const [{id, base, fixed, seen, begunOn}, setOpened] = useState(() => ({
    // Chosen before the first try, so that no retry can write a second record.
    id: stored?.id ?? savedDraft?.id ?? KINDS[kind].naturalId?.(defaults) ?? journal.newId(),
    base: untouched(),
    fixed: stored ? {} : defaults,
    // The record as the user saw it. A draft's fields were seen when it was begun.
    seen: stored && {...stored, ...savedDraft?.seen},
    begunOn: savedDraft ? (savedDraft.begunOn ?? null) : today(),
  }));

  function read(values) {
    const typed = readFields(fields, values, wording);
    const own = toRecord?.(values, typed.record) ?? {};
    const record = {...fixed, ...(own.record ?? typed.record), id};
    const parsed = KINDS[kind].schema.safeParse({createdAt: now(), updatedAt: now(), ...seen, ...record});
    const invalid = parsed.success ? check?.(parsed.data) : problemsByField(parsed.error);
    const problems = [invalid, typed.problems, own.problems].flatMap(found => Object.entries(found ?? {}));
    return {record, problems: Object.fromEntries(problems.filter(([, message]) => message))};
  }

  const formik = useFormik({
    initialValues: {...base, ...savedDraft?.values},
    validate: values => read(values).problems,
    onSubmit: values => onValid(read(values).record, seen, values),
  });

  /** Saves the form's values or others. The form is drawn again, and takes the others over, only if that fails. */
  async function submitValues(others) {
    const values = others ?? formik.values;
    const takeOver = async () => others && formik.setValues(others);
    const {record, problems} = read(values);
    if (Object.keys(problems).length > 0) return takeOver().then(formik.submitForm);
    return onValid(record, seen, values).catch(async error => {
      await takeOver();
      throw error;
    });
  }

  // A stored record's draft holds only what was changed, so it cannot undo what has happened to the record since.
  const changed = those(formik.values, (name, value) => JSON.stringify(value) !== JSON.stringify(base[name]));
  const kept = seen
    ? {values: changed, seen: those(seen, name => name in changed)}
    : {values: editor.keepsUp ? {...carriedOver, ...changed} : formik.values};

  // Where a record is saved whole, an untouched field would otherwise take back what another phone has changed.
  const latest = editor.keepsUp && (stored || !seen) && JSON.stringify(untouched());
  const catchUp = useEffectEvent(() => {
    if (latest === JSON.stringify(base)) return;
    setOpened(opened => ({...opened, base: untouched(), seen: stored}));
    formik.setValues({...untouched(), ...changed});
  });
  useEffect(() => void (latest && catchUp()), [latest]);

  return {formik, submitValues, begunOn, draft: Object.keys(changed).length === 0 ? null : {id, begunOn, ...kept}};
}
