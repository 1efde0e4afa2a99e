// Apart from the other controls, so that formik is not loaded on the way to Today.
export {Editor} from './Editor';
export {Field, Fields, useFormValue, withFormValue} from './Fields';
export {FIELD_TYPES} from './fieldTypes';
export {readMoment, typedMoment} from './typedMoment';
