import {addDays} from '../../utilities/days';
import {instantOf} from '../../utilities/moments';
import {withParents} from '../entries';
import {readComingVisits} from '../visits';

// A visit of last week is usually part of the same matter.
const LEAST_DAYS_AGO = 14;

const readVisits = async (journal, filter) =>
  withParents(journal, 'appointment', await journal.list('appointment', {...filter, newestFirst: true}));

/** The newest visits before `day`, each `{record, parent}`. */
export const readPastVisits = (journal, day, limit) => readVisits(journal, {to: addDays(day, -1), limit});

/** The visit that today's or the next one follows on: the same doctor's, if that one names a doctor. Or null. */
export async function readLastVisit(journal, day) {
  const {todays, next} = await readComingVisits(journal, day);
  const distance = ({record}) => Math.abs(instantOf(record.startsAt) - Date.now());
  const [coming = next] = todays.sort((one, other) => distance(one) - distance(other));
  const [last = null] = await readVisits(journal, {
    to: addDays(day, -LEAST_DAYS_AGO),
    parentId: coming?.parent?.id,
    limit: 1,
  });
  return last;
}
