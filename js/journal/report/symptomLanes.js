import {addDays, dayCount, daysBetween, laterDay} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {hasKnownDay, spansOf} from '../symptoms/trails';
import {highestOf} from './subjects';

// What a day can hold apart from a rating. Where several symptoms share a band, the highest wins.
const [NOTHING, NOT_UPDATED, NOT_RATED] = [-3, -2, -1];

function valuesByDay(trails, range) {
  const values = Array(dayCount(range)).fill(NOTHING);
  function raise({from, to}, value) {
    const last = daysBetween(range.from, to);
    for (let day = daysBetween(range.from, from); day <= last; day++) values[day] = Math.max(values[day], value);
  }
  for (const trail of trails) {
    const firstRated = dayOf(trail.observations[0].at);
    for (const span of spansOf(trail, range))
      raise(span, span.to < firstRated ? NOT_RATED : span.observation.intensity);
    // The last day may still be rated.
    if (trail.isOngoing && addDays(trail.to, 1) < range.to) {
      raise({from: laterDay(addDays(trail.to, 1), range.from), to: range.to}, NOT_UPDATED);
    }
  }
  return values;
}

const marksOf = ({marks}) => marks.filter(hasKnownDay).map(({at}) => dayOf(at));

/** The days of a lasting subject, as runs of one rating. */
export function bandOf(subject, range) {
  const values = valuesByDay(subject.trails, range);
  const starts = values.flatMap((value, day) => (value === values[day - 1] ? [] : day));
  const runs = starts.map((start, index) => ({
    from: addDays(range.from, start),
    to: addDays(range.from, (starts[index + 1] ?? values.length) - 1),
    rating: values[start],
  }));
  return {
    runs: runs
      .filter(({rating}) => rating >= NOT_RATED)
      .map(run => (run.rating === NOT_RATED ? {...run, rating: null} : run)),
    unknown: runs.filter(({rating}) => rating === NOT_UPDATED),
    marks: marksOf(subject),
  };
}

/** The days of a short subject, each as tall as its highest rating. A fall matters even if it did not hurt. */
export function barsOf(subject) {
  const days = [...grouped(subject.rated, ({at}) => dayOf(at))];
  const marks = marksOf(subject);
  if (subject.type === 'fall') return {events: days.map(([day]) => ({from: day, to: day, sign: 'block'})), marks};
  return {bars: days.map(([day, own]) => ({from: day, to: day, share: highestOf(own).intensity / 10})), marks};
}
