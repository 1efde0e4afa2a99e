import {unique} from '../../utilities/lists';
import {fold, joinFilled} from '../../utilities/text';
import {occurrencesOf} from '../symptoms/trails';
import {dayInWords, regionsInWords, typeInWords} from '../symptoms/wording';
import {latestInWords} from './counting';

const MOST_MARKS = 3;

export const dateOf = ({at, precision}, wording) => dayInWords(at, precision, wording);

/** Nothing for "Bladder, bladder". */
export function placeOf(type, regions, wording) {
  const place = regionsInWords(regions, wording);
  return fold(place) === fold(typeInWords(type, wording)) ? '' : place;
}

/** `{title, subtitle}`: a lasting symptom where it last was, or how many of a type there were. */
export function nameOf({type, trail, trails, latest}, wording) {
  const {t} = wording;
  const isAtOnePlace = unique(trails.map(({last}) => String(last.regions))).length === 1;
  return {
    title: typeInWords(type, wording),
    subtitle: joinFilled([
      isAtOnePlace && placeOf(type, latest.regions, wording),
      !trail && t('report.entries', {count: trails.length}),
    ]),
  };
}

/** How often short symptoms came, if the user counted. */
export function occurrencesInWords({trails}, {t}) {
  const count = occurrencesOf(trails);
  return count && t('observation.occurrences', {times: t('symptom.times', {count})});
}

/** The marks of the period, and whether a doctor was told of the last. */
export function marksInWords({marks}, wording) {
  const {t, format} = wording;
  if (marks.length === 0) return '';
  const days = latestInWords(unique(marks.map(mark => dateOf(mark, wording))), MOST_MARKS, String, wording);
  const {toldDoctorOn} = marks.at(-1);
  return joinFilled(
    [t('report.symptom.markedOn', {days}), toldDoctorOn && t('report.symptom.told', {day: format.day(toldDoctorOn)})],
    '; ',
  );
}
