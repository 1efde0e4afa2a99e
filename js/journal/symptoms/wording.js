import {spokenRegions} from '../../codes/regions';
import {isListedType} from '../../codes/symptomTypes';
import {today} from '../../utilities/days';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';

export const typeInWords = (type, {t}) => (isListedType(type) ? t(`codes.symptomType.${type}`) : type);
export const intensityInWords = (intensity, {t}) => t('common.ofTen', {value: intensity});

export const regionsInWords = (regions, {t}) =>
  spokenRegions(regions)
    .map(region => t(`codes.region.${region}`))
    .join(', ');

export function durationInWords(minutes, {t}) {
  const counts = {days: Math.floor(minutes / 1440), hours: Math.floor(minutes / 60) % 24, minutes: minutes % 60};
  // Beside days, minutes say nothing.
  if (counts.days > 0) counts.minutes = 0;
  const parts = Object.entries(counts).map(([unit, count]) => count > 0 && t(`duration.${unit}`, {count}));
  return joinFilled(parts, ' ') || t('duration.moment');
}

/** "ongoing since 08:10" or "13:30 to 14:00 (30 min)". A start on `day` goes without its date. */
export function spanInWords({startedAt, endedAt, durationMinutes}, wording, day = today()) {
  const {t, format} = wording;
  const start = format.momentSeenFrom(startedAt, day);
  if (!endedAt) return t('symptom.ongoingSince', {start});
  const end = format.momentSeenFrom(endedAt, dayOf(startedAt));
  return t('symptom.fromTo', {start, end, duration: durationInWords(durationMinutes, wording)});
}
