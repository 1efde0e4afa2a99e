import {dayCount, rangeBefore} from '../../utilities/days';
import {statisticsOf} from './statistics';

export const CHECK_IN_SCALES = {fatigue: {min: 0, max: 10}, mood: {min: 1, max: 5}};

/** The check-ins of a range, and those of the equally long one before it. */
export async function readCheckInPeriods(journal, range) {
  const checkIns = await journal.list('checkIn', {from: rangeBefore(range).from, to: range.to});
  return {
    range,
    current: checkIns.filter(({date}) => date >= range.from),
    earlier: checkIns.filter(({date}) => date < range.from),
  };
}

/** A chart's points for 'fatigue' or 'mood'. A day without a value has none. */
export const checkInPoints = (checkIns, scale) =>
  checkIns.filter(checkIn => checkIn[scale] !== null).map(checkIn => ({day: checkIn.date, value: checkIn[scale]}));

/** Sentences about 'fatigue' or 'mood', from `readCheckInPeriods`. They describe, and never judge. */
export function checkInObservations({range, current, earlier}, scale, {t, format}) {
  const [now, before] = [current, earlier].map(checkIns =>
    statisticsOf(checkInPoints(checkIns, scale).map(({value}) => value)),
  );
  const subject = {scale: t(`codes.scale.${scale}`), days: dayCount(range)};
  if (!now) return [t('observation.scaleEmpty', subject)];

  const sentences = [
    t('observation.scale', {...subject, logged: now.count, average: format.number(now.average, 1)}),
    t('observation.extremes', {min: now.min, max: now.max}),
  ];
  if (!before) return sentences;
  // The difference of the averages as shown, so that the three numbers agree.
  const change = now.average - before.average;
  const sign = ['−', '±', '+'][Math.sign(change) + 1];
  const comparison = {
    count: before.count,
    average: format.number(before.average, 1),
    change: sign + format.number(Math.abs(change), 1),
  };
  return [...sentences, t('observation.before', {...subject, ...comparison})];
}
