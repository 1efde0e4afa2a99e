import {areCompatible} from '../codes/circumstances';
import {addDays} from '../utilities/days';
import {unique} from '../utilities/lists';
import {clockOf, dayOf} from '../utilities/moments';
import {joinFilled} from '../utilities/text';
import {draftKey, dropFromDraft} from './drafts';
import {checkInId} from './kinds/checkIn';

const NIGHT_ENDS = '06:00';

/** `{date, checkIn, later}`: the day's check-in or null, and its later fatigue ratings. */
export async function readCheckInDay(journal, date) {
  const [checkIn, later] = await Promise.all([
    journal.get('checkIn', checkInId(date)),
    journal.list('fatigueRating', {from: date, to: date}),
  ]);
  return {date, checkIn, later};
}

/** What is chosen outside the day's editor is newer than what its draft holds. */
export const overtakeDraft = (writer, date, chosen) =>
  dropFromDraft(writer, draftKey('checkIn', checkInId(date)), Object.keys(chosen));

export async function saveCheckIn(writer, date, chosen) {
  await overtakeDraft(writer, date, chosen);
  return writer.save('checkIn', {date, ...chosen});
}

const isInTheNight = (moment, date) => dayOf(moment) === date && clockOf(moment) < NIGHT_ENDS;
export const wasMadeAfterMidnight = checkIn => Boolean(checkIn) && isInTheNight(checkIn.createdAt, checkIn.date);

/** The `mood` and `circumstances` of a check-in that cannot join an earlier one without overwriting it. */
export const clashesOf = ({mood, circumstances}, earlier) => ({
  mood: earlier?.mood && earlier.mood !== mood ? mood : null,
  circumstances: circumstances.filter(code => earlier && !areCompatible([...earlier.circumstances, code])),
});

/** Adds a check-in, and that night's later ratings, to the day before. What that day holds stays. */
export async function moveToDayBefore(writer, from) {
  const {checkIn, later} = await readCheckInDay(writer, from);
  const date = addDays(from, -1);
  const earlier = await writer.get('checkIn', checkInId(date));
  const clashes = clashesOf(checkIn, earlier);
  const added = checkIn.circumstances.filter(code => !clashes.circumstances.includes(code));
  await writer.save('checkIn', {
    date,
    fatigue: earlier?.fatigue ?? checkIn.fatigue,
    mood: earlier?.mood ?? checkIn.mood,
    circumstances: unique([...(earlier?.circumstances ?? []), ...added]),
    note: joinFilled([earlier?.note, checkIn.note], '\n'),
  });
  if (earlier?.fatigue != null && checkIn.fatigue !== null) {
    await writer.save('fatigueRating', {date, at: checkIn.createdAt, fatigue: checkIn.fatigue});
  }
  for (const {id, at} of later) if (isInTheNight(at, from)) await writer.save('fatigueRating', {id, date});
  await writer.remove('checkIn', checkIn.id);
}
