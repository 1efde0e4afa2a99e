import {dayCount, laterDay} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {sum} from '../../utilities/numbers';
import {fold} from '../../utilities/text';
import {spansOf} from './courses';

/** Spans of days with their overlaps joined, in order. */
export function joinedSpans(spans) {
  const joined = [];
  for (const {from, to} of [...spans].sort((one, other) => (one.from < other.from ? -1 : 1))) {
    const last = joined.at(-1);
    if (last && from <= last.to) last.to = laterDay(last.to, to);
    else joined.push({from, to});
  }
  return joined;
}

const daysIn = spans => sum(joinedSpans(spans).map(dayCount));

/** On how many days of a range any of these courses was there. */
export const affectedDays = (courses, range) => daysIn(courses.flatMap(course => spansOf(course, range)));

/** The same for each region, leaving out those with none. */
export function affectedDaysByRegion(courses, range) {
  const spans = courses.flatMap(course => spansOf(course, range));
  const placed = spans.flatMap(span => span.observation.regions.map(region => ({region, ...span})));
  return Object.fromEntries([...grouped(placed, ({region}) => region)].map(([region, own]) => [region, daysIn(own)]));
}

/** `{type, courses, days}` for each type of symptom, those on most days first. */
export const coursesByType = (courses, range) =>
  [...grouped(courses, ({symptom}) => fold(symptom.type)).values()]
    .map(own => ({type: own.at(-1).symptom.type, courses: own, days: affectedDays(own, range)}))
    .sort((one, other) => other.days - one.days);
