// A round is the ratings that the user gives the ongoing symptoms in one sitting.
import {withCircumstance} from '../../codes/circumstances';
import {daysBetween} from '../../utilities/days';
import {dayOf, minutesBetween, now} from '../../utilities/moments';

export const DAYS_UNTIL_LAPSED = 30;
const ROUND_MINUTES = 60;

export const isRatedOn = ({last}, day) => dayOf(last.at) === day;

/** Nothing has been said of it for so long that it may be over. */
export const isLapsed = ({to}, day) => daysBetween(to, day) >= DAYS_UNTIL_LAPSED;

/** An update for now. Of the last rating it takes the places and the intensity, and nothing else. */
export const sameAgain = ({symptom, last}, circumstances = []) => ({
  symptomId: symptom.id,
  at: now(),
  regions: last.regions,
  intensity: last.intensity,
  circumstances,
});

export const isInRound = ({at}) => minutesBetween(at, now()) <= ROUND_MINUTES;

export const updatesOfRound = trails => trails.map(({last}) => last).filter(last => last.id && isInRound(last));

/** Adds a circumstance to each of these updates, or takes it from them, and leaves their others alone. */
export const noteCircumstance = (writer, updates, code, isChosen) =>
  writer.saveAll(
    'symptomUpdate',
    updates.map(({id, circumstances}) => ({id, circumstances: withCircumstance(circumstances, code, isChosen)})),
  );
