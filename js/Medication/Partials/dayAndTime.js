import {MomentInput} from '../../controls';
import {slotAt, slotField} from '../../journal/doses/slots';
import {problem} from '../../journal/problems';
import {clockOf, dayOf} from '../../utilities/moments';

/** The type of field for a day and a time with no zone. */
export const dayAndTime = {
  Input: MomentInput,
  toTyped: slot => (slot ? {day: dayOf(slot), clock: clockOf(slot)} : {day: '', clock: '00:00'}),
  fromTyped({day, clock}) {
    const {data} = slotField.safeParse(slotAt(day, clock));
    return data ? {value: data} : {problem: problem('problem.dayAndTime')};
  },
};
