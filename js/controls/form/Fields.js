import {useFormikContext} from 'formik';
import {createContext, memo, useCallback, useContext} from 'react';
import {Labelled} from '../inputs/Labelled';
import {isShown} from './fieldList';
import {typeOfField} from './fieldTypes';

export const TestPrefixContext = createContext('');

/** `{value, onChange, problem}` of one value of the editor that this is in. A list's problem is its first item's. */
export function useFormValue(name) {
  const {values, errors, submitCount, setFieldValue} = useFormikContext();
  const failed = Object.keys(errors).find(path => path === name || path.startsWith(`${name}.`));
  return {
    value: values[name],
    onChange: useCallback(value => void setFieldValue(name, value), [setFieldValue, name]),
    problem: submitCount > 0 ? errors[failed] : undefined,
  };
}

/** Hands a large part of an editor its `useFormValue` as props, and renders it again only when its props change. */
export function withFormValue(name, Part) {
  const Remembered = memo(Part);
  return function BoundPart(props) {
    return <Remembered {...props} {...useFormValue(name)} />;
  };
}

/** `field` is `{name, type, label, hint, when(values), problem, ...props of the type's control}`. */
export function Field({field}) {
  const {name, type, hint, when, problem: ownProblem, ...props} = field;
  const {Input, props: typeProps, showsOwnLabel} = typeOfField(field);
  const {problem, ...state} = useFormValue(name);
  const testID = `${useContext(TestPrefixContext)}.${name}`;
  return (
    <Labelled {...(showsOwnLabel ? {} : {label: field.label, hint})} problem={problem} testID={testID}>
      <Input
        {...(showsOwnLabel ? {hint} : {invalid: Boolean(problem)})}
        testID={testID}
        {...typeProps}
        {...props}
        {...state}
      />
    </Labelled>
  );
}

export function Fields({fields}) {
  const {values} = useFormikContext();
  return fields.filter(field => isShown(field, values)).map(field => <Field key={field.name} field={field} />);
}
