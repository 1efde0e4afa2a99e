// A trail is a symptom followed over time: its entry and its updates, each a dated observation.
import {addDays, earlierDay, laterDay} from '../../utilities/days';
import {unique} from '../../utilities/lists';
import {clockOf, DAY_MINUTES, dayOf, instantOf, isInFuture} from '../../utilities/moments';
import {sum} from '../../utilities/numbers';

/** Ongoing, or over after a day or more. Anything else is an episode. */
export const isLasting = ({durationMinutes}) => durationMinutes === null || durationMinutes >= DAY_MINUTES;

/** The observation that a symptom's own record holds. Unlike an update, it has no `id`, and may have a `precision`. */
function entryOf(symptom) {
  const {startedAt, startPrecision, ratedAt, intensity, regions, isNewOrWorse, toldDoctorOn, circumstances, note} =
    symptom;
  const when = ratedAt ? {at: ratedAt} : {at: startedAt, precision: startPrecision};
  return {...when, intensity, regions, isNewOrWorse, toldDoctorOn, circumstances, note};
}

export const hasHappened = ({at}) => !isInFuture(at);
/** A rating for "2007" is on no day, and so in no chart or period. */
export const hasKnownDay = ({precision}) => !precision || precision === 'day';

/**
 * A symptom with its `entry` and those of its `updates` that were read, as `observations`, oldest first. It is known to
 * have been there from `from` to `to`: an ongoing one up to the last day on which the user said so.
 */
export function trailOf(symptom, updates) {
  const {startedAt, endedAt, confirmedAt, createdAt} = symptom;
  const entry = entryOf(symptom);
  const observations = [entry, ...updates].sort((one, other) => instantOf(one.at) - instantOf(other.at));
  const last = observations.findLast(hasHappened) ?? entry;
  const known = endedAt ? [endedAt] : [last.at, confirmedAt ?? createdAt].filter(moment => !isInFuture(moment));
  return {
    symptom,
    entry,
    observations,
    last,
    latestMark: observations.findLast(one => one.isNewOrWorse && (one === entry || hasHappened(one))),
    from: dayOf(startedAt),
    to: [startedAt, ...known].map(dayOf).reduce(laterDay),
    isOngoing: endedAt === null,
  };
}

/**
 * The days of `range` on which it was there, by the observation that held: each from its own day to the day before the
 * next, and the entry from the start to the first rating. Days on which a lasting symptom stood at 0 are left out.
 */
export function spansOf({symptom, entry, observations, from: firstDay, to: lastDay}, range) {
  const days = observations.map(({at}) => dayOf(at));
  const rated = observations
    .map((observation, index) => {
      const [from, next] = [days[index], days[index + 1]];
      return {observation, from, to: next ? laterDay(from, addDays(next, -1)) : lastDay};
    })
    .filter(({observation}) => observation.intensity > 0 || !isLasting(symptom));
  const unrated = firstDay < days[0] ? [{observation: entry, from: firstDay, to: addDays(days[0], -1)}] : [];
  const [earliest, latest] = [laterDay(firstDay, range.from), earlierDay(lastDay, range.to)];
  return [...unrated, ...rated]
    .map(({observation, from, to}) => ({observation, from: laterDay(from, earliest), to: earlierDay(to, latest)}))
    .filter(({from, to}) => from <= to);
}

/** The observations that were made within a range. */
export const observationsIn = (trails, {from, to}) =>
  trails.flatMap(({observations}) =>
    observations.filter(one => hasKnownDay(one) && dayOf(one.at) >= from && dayOf(one.at) <= to),
  );

/** An observation as a point of a chart. */
export function pointOf({at, intensity}) {
  const [hours, minutes] = clockOf(at).split(':').map(Number);
  return {day: dayOf(at), part: (hours * 60 + minutes) / DAY_MINUTES, value: intensity};
}

/** How many times these symptoms came in all, if any of them says. */
export const occurrencesOf = trails =>
  trails.some(({symptom}) => symptom.occurrences) && sum(trails.map(({symptom}) => symptom.occurrences ?? 1));

export const regionsOf = ({observations}) => unique(observations.flatMap(({regions}) => regions));
