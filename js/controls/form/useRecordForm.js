import {useFormik} from 'formik';
import {useState} from 'react';
import {KINDS} from '../../journal/kinds';
import {problemsByField} from '../../journal/problems';
import {now} from '../../utilities/moments';
import {useServices, useWording} from '../services';
import {readFields, typedValues} from './fieldList';

const differences = (values, base) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(base[name])),
  );

/** The state of an editor's form: what is typed, the record that it stands for, and what is wrong with it. */
export function useRecordForm(editor) {
  const {kind, stored, savedDraft, draftsOnlyChanges, defaults, fields, toValues, toRecord, check, onValid} = editor;
  const {journal} = useServices();
  const wording = useWording();
  const [{id, base, fixed}] = useState(() => ({
    // Chosen before the first try, so that no retry can write a second record.
    id: stored?.id ?? savedDraft?.id ?? KINDS[kind].naturalId?.(defaults) ?? journal.newId(),
    base: {...typedValues(fields, stored ?? defaults, wording), ...toValues?.(stored)},
    fixed: stored ? {} : defaults,
  }));

  function read(values) {
    const typed = readFields(fields, values, wording);
    const own = toRecord?.(values, typed.record) ?? {};
    const record = {...fixed, ...(own.record ?? typed.record), id};
    const parsed = KINDS[kind].schema.safeParse({createdAt: now(), updatedAt: now(), ...stored, ...record});
    const invalid = parsed.success ? check?.(parsed.data) : problemsByField(parsed.error);
    const problems = [invalid, typed.problems, own.problems].flatMap(found => Object.entries(found ?? {}));
    return {record, problems: Object.fromEntries(problems.filter(([, message]) => message))};
  }

  const formik = useFormik({
    initialValues: {...base, ...savedDraft?.values},
    validate: values => read(values).problems,
    onSubmit: values => onValid(read(values).record),
  });

  // A stored record's draft holds only what was changed, so it cannot undo what has happened to the record since.
  const changed = differences(formik.values, base);
  const draft =
    Object.keys(changed).length === 0 ? null : {id, values: stored || draftsOnlyChanges ? changed : formik.values};
  return {formik, draft};
}
