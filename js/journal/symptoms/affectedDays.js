import {regionOf} from '../../codes/regions';
import {dayCount, laterDay} from '../../utilities/days';
import {compare, grouped} from '../../utilities/lists';
import {sum} from '../../utilities/numbers';
import {fold} from '../../utilities/text';
import {spansOf} from './trails';

/** Spans of days with their overlaps joined, in order. */
function joinedSpans(spans) {
  const joined = [];
  for (const {from, to} of [...spans].sort((one, other) => compare(one.from, other.from))) {
    const last = joined.at(-1);
    if (last && from <= last.to) last.to = laterDay(last.to, to);
    else joined.push({from, to});
  }
  return joined;
}

const daysIn = spans => sum(joinedSpans(spans).map(dayCount));

/** On how many days of a range any of these trails was there. */
export const affectedDays = (trails, range) => daysIn(trails.flatMap(trail => spansOf(trail, range)));

/** The same for each region, leaving out those with none. A detail counts under its region. */
export function affectedDaysByRegion(trails, range) {
  const spans = trails.flatMap(trail => spansOf(trail, range));
  const placed = spans.flatMap(span => span.observation.regions.map(code => ({region: regionOf(code), ...span})));
  return Object.fromEntries([...grouped(placed, ({region}) => region)].map(([region, own]) => [region, daysIn(own)]));
}

/** `{type, trails, days}` for each type of symptom, those on most days first. */
export const trailsByType = (trails, range) =>
  [...grouped(trails, ({symptom}) => fold(symptom.type)).values()]
    .map(own => ({type: own.at(-1).symptom.type, trails: own, days: affectedDays(own, range)}))
    .sort((one, other) => other.days - one.days);
