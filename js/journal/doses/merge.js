// What a restore or a sync needs to know about doses. The schema gives each scheduled dose its natural id.
import {earlierDay, today} from '../../utilities/days';
import {isInFuture} from '../../utilities/moments';
import {fillInDoses} from './filling';
import {dayOfDose, isActedOn} from './status';

/** The user has said nothing about this dose, so it loses to any version about which they have. */
export const isUntouched = dose => !isActedOn(dose) && dose.origin !== 'user';

/** A coming dose is derived from the schedule, so one that another program wrote ahead is not taken over. */
export const isDerived = dose => isUntouched(dose) && isInFuture(dose.scheduledAt);

/** The last step of a merge's transaction, given the doses that it wrote: no day keeps doses from two schedules. */
export const settleMergedDoses = (writer, doses) =>
  fillInDoses(writer, doses.map(dayOfDose).reduce(earlierDay, today()));
