import {grouped, unique} from '../../utilities/lists';
import {fold} from '../../utilities/text';
import {scheduleAt} from './plans';

const MARKS = {
  doseText: medication => scheduleAt(medication)?.doseText,
  substance: ({substance}) => substance,
  form: ({form}) => form,
  startDate: ({startDate}) => startDate,
  number: (_, index) => index + 1,
};

/** Medications of one name get a `mark`, `{field, value}`: the first thing in which they all differ. */
export const toldApart = medications =>
  [...grouped(medications, ({name}) => fold(name)).values()].flatMap(namesakes => {
    if (namesakes.length === 1) return namesakes;
    const differ = valueOf => unique(namesakes.map(valueOf).filter(Boolean)).length === namesakes.length;
    const [field, valueOf] = Object.entries(MARKS).find(([, mark]) => differ(mark));
    return namesakes.map((medication, index) => ({...medication, mark: {field, value: valueOf(medication, index)}}));
  });
