import {isDetail, regionOf, sideAndPart, spokenRegions} from '../../codes/regions';
import {isListedType} from '../../codes/symptomTypes';
import {today} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {DAY_MINUTES, dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';

export const typeInWords = (type, {t}) => (isListedType(type) ? t(`codes.symptomType.${type}`) : type);

/** A fall's rating says how badly the user was hurt. */
export function intensityInWords(intensity, {t}, type) {
  const rating = t('common.ofTen', {value: intensity});
  if (type !== 'fall') return rating;
  return intensity === 0 ? t('symptom.notHurt') : t('symptom.hurt', {rating});
}

/** The rating of a symptom's own entry, with its day if it is not that of the start. */
export function entryRatingInWords({type, intensity, ratedAt}, wording) {
  const rating = intensityInWords(intensity, wording, type);
  return ratedAt ? wording.t('symptom.ratingOn', {rating, day: wording.format.day(dayOf(ratedAt))}) : rating;
}

/** A name for each place. Details of one region share theirs: "left thumb and index finger". */
export function placeNames(regions, {t}) {
  const places = grouped(spokenRegions(regions), code => (isDetail(code) ? `in ${regionOf(code)}` : code));
  return [...places.values()].map(codes => {
    if (codes.length === 1) return t(`codes.region.${codes[0]}`);
    const parts = codes.map(code => t(`body.part.${sideAndPart(code)[1]}`));
    return t(`body.partsOn.${sideAndPart(codes[0])[0]}`, {parts: parts.slice(0, -1).join(', '), last: parts.at(-1)});
  });
}

export const joinNames = names => names.join(names.some(name => name.includes(',')) ? '; ' : ', ');
export const regionsInWords = (regions, wording) => joinNames(placeNames(regions, wording));

export function durationInWords(minutes, {t}) {
  const days = Math.floor(minutes / DAY_MINUTES);
  // Beside days, minutes say nothing.
  const counts = {days, hours: Math.floor(minutes / 60) % 24, minutes: days > 0 ? 0 : minutes % 60};
  const parts = Object.entries(counts).map(([unit, count]) => count > 0 && t(`duration.${unit}`, {count}));
  return joinFilled(parts, ' ') || t('symptom.seconds');
}

/** "March 2026" or "2007". Undefined for a moment whose day is known. */
export function roughDayInWords(moment, precision, {format}) {
  if (precision === 'month') return format.monthWithYear(dayOf(moment));
  return precision === 'year' ? moment.slice(0, 4) : undefined;
}

/** A moment's day, or its month or year if no more is known. */
export const dayInWords = (moment, precision, wording) =>
  roughDayInWords(moment, precision, wording) ?? wording.format.day(dayOf(moment));

/** A moment, no more exactly than it is known. A time on `day` goes without its date. */
export const momentInWords = (moment, precision, wording, day) =>
  precision ? dayInWords(moment, precision, wording) : wording.format.momentSeenFrom(moment, day);

/** "ongoing since 2007", "13:30 to 14:00 (30 min)" or "08:10 (seconds, 20 times)". */
export function spanInWords(symptom, wording, day = today()) {
  const {type, startedAt, startPrecision, endedAt, endPrecision, durationMinutes, occurrences} = symptom;
  const {t, format} = wording;
  const start = momentInWords(startedAt, startPrecision, wording, day);
  if (!endedAt) return t('symptom.ongoingSince', {start});

  const saysEnd = durationMinutes > 0 && !endPrecision;
  const end = saysEnd && format.momentSeenFrom(endedAt, startPrecision ? null : dayOf(startedAt));
  // From a rough start to a known end, the length is not known. And a fall has none to speak of.
  const saysLength = saysEnd ? !startPrecision : durationMinutes > 0 || type !== 'fall';
  const remarks = joinFilled(
    [saysLength && durationInWords(durationMinutes, wording), occurrences && t('symptom.times', {count: occurrences})],
    ', ',
  );
  return joinFilled([saysEnd ? t('symptom.fromTo', {start, end}) : start, remarks && `(${remarks})`], ' ');
}

/** "Last: 5 of 10 · 4 Jan", or with its time if that was on `day`. */
export function lastRatingInWords({symptom, last}, wording, day) {
  const isToday = !last.precision && dayOf(last.at) === day;
  return wording.t('symptom.lastRating', {
    rating: intensityInWords(last.intensity, wording, symptom.type),
    at: isToday ? wording.format.time(last.at) : dayInWords(last.at, last.precision, wording),
  });
}
