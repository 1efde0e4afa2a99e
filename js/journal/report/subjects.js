// A subject is what has one lane in the overview and one line under it: a lasting symptom, or several of one type.
import {addDays} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {dayOf, instantOf} from '../../utilities/moments';
import {fold} from '../../utilities/text';
import {hasHappened, hasKnownDay, isLasting} from '../symptoms/trails';

const MOST_SINGLE = {all: 12, withStale: 8};
const DAYS_FRESH = 14;

function subjectOf(trails, range) {
  const observations = trails.flatMap(trail => trail.observations);
  if (trails.length > 1) observations.sort((one, other) => instantOf(one.at) - instantOf(other.at));
  const upToEnd = observations.filter(
    one => dayOf(one.at) < range.to || (dayOf(one.at) === range.to && hasHappened(one)),
  );
  const within = upToEnd.filter(({at}) => dayOf(at) >= range.from);
  return {
    type: trails.at(-1).symptom.type,
    trails,
    rated: within.filter(hasKnownDay),
    marks: within.filter(({isNewOrWorse}) => isNewOrWorse),
    latest: upToEnd.at(-1) ?? observations[0],
  };
}

/** Whether it was left ongoing, and has not been spoken of for a while. */
export const isStale = ({isOngoing, to}, range) => isOngoing && to < addDays(range.to, -DAYS_FRESH);

/** A start that is known only by the month or year in which the range begins may lie on 'either' side. */
function onsetOf({symptom: {startPrecision, createdAt}, from, observations}, range) {
  if (from >= range.from) return 'begun';
  const known = from.slice(0, {year: 4, month: 7}[startPrecision]);
  const spokenOf = [createdAt, ...observations.filter(hasKnownDay).map(({at}) => at)];
  return range.from.startsWith(known) && spokenOf.every(at => dayOf(at) >= range.from) ? 'either' : 'before';
}

function byNumbers(numbersOf, items) {
  const ranked = items.map(item => ({item, numbers: numbersOf(item)}));
  ranked.sort((one, other) => other.numbers.map((number, index) => number - one.numbers[index]).find(Boolean) ?? 0);
  return ranked.map(({item}) => item);
}

function byType(trails, range) {
  const subjects = [...grouped(trails, ({symptom}) => fold(symptom.type)).values()].map(own => subjectOf(own, range));
  return byNumbers(subject => [subject.marks.length > 0, subject.type === 'fall', subject.trails.length], subjects);
}

/**
 * The symptoms of a range as `{begun, either, before, further, short, rest}`. The first three hold a subject for each
 * lasting symptom, with its `trail`, in order of onset. Of too many, the marked and the followed ones stay there, and
 * the others are joined by type under `further`, as all `short` ones are. `rest` is the trails beyond `mostSubjects`.
 *
 * A subject is `{type, trails, rated, marks, latest}`: its ratings and marks within the range, and its last up to then.
 */
export function subjectsOf(trails, range, mostSubjects) {
  const lasting = trails
    .filter(({symptom}) => isLasting(symptom))
    .map(trail => ({...subjectOf([trail], range), trail}));
  const claimOf = ({marks, trail}) => [
    marks.length > 0,
    !isStale(trail, range),
    trail.isOngoing,
    Date.parse(trail.to),
    Date.parse(trail.from),
  ];
  const hasRoom = ({marks, trail}, index) =>
    index < (marks.length === 0 && isStale(trail, range) ? MOST_SINGLE.withStale : MOST_SINGLE.all);
  const single = new Set(byNumbers(claimOf, lasting).filter(hasRoom));
  const short = byType(
    trails.filter(({symptom}) => !isLasting(symptom)),
    range,
  );
  const further = byType(
    lasting.filter(one => !single.has(one)).map(({trail}) => trail),
    range,
  );
  const joined = byNumbers(({marks}) => [marks.length > 0], [...short, ...further]);
  const mostTypes = mostSubjects - single.size;
  const withOnset = onset => lasting.filter(one => single.has(one) && onsetOf(one.trail, range) === onset);
  const isShown = subject => joined.indexOf(subject) < mostTypes;
  return {
    begun: withOnset('begun'),
    either: withOnset('either'),
    before: withOnset('before'),
    further: further.filter(isShown),
    short: short.filter(isShown),
    rest: joined.slice(mostTypes).flatMap(subject => subject.trails),
  };
}

/** The first of `observations` with the highest rating, if any. */
export const highestOf = observations =>
  observations.reduce((best, one) => (one.intensity > best.intensity ? one : best), observations[0]);
