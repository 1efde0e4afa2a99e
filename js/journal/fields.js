// The rules that fields of many kinds share. Editors, restore and sync all go by them.
import * as z from 'zod';
import {today} from '../utilities/days';
import {dayOf, isInFuture} from '../utilities/moments';
import {problem} from './problems';

export const NAME_LIMIT = 120;
const TEXT_LIMIT = 20000;

const upTo = (text, max) => text.max(max, problem('problem.tooLong', {max}));
const REQUIRED = problem('problem.required');

export const id = z.string().regex(/^[\w:.+-]{1,200}$/);
/** A picture in the journal's folder. With no slash and no leading dot, it cannot lead anywhere else. */
export const fileName = z
  .string()
  // An export's record may name it as it lies in the zip.
  .overwrite(path => path.replace(/^files\//, ''))
  .regex(/^\w[\w.-]{0,99}$/, problem('problem.fileName'));
export const name = upTo(z.string(REQUIRED).trim().min(1, REQUIRED), NAME_LIMIT);
/** Null stands for a field that is missing or empty. */
export const optional = field => field.nullable().default(null);
const emptyIfMissing = text => text.nullish().transform(typed => typed ?? '');
export const shortText = emptyIfMissing(upTo(z.string(), NAME_LIMIT));
export const optionalName = emptyIfMissing(upTo(z.string().trim(), NAME_LIMIT));
export const freeText = emptyIfMissing(upTo(z.string(), TEXT_LIMIT));
export const flag = z.boolean().default(false);
export const oneOf = codes => z.enum(codes, problem('problem.choose'));

export function wholeNumber(min, max) {
  const outOfRange = problem('problem.wholeNumber', {min, max});
  return z.int(outOfRange).min(min, outOfRange).max(max, outOfRange);
}
export const rating = wholeNumber(0, 10);

// A year outside these is a slip of the hand, and would sort wrongly or fill centuries of days.
const inOurTime = (text, message) => text.regex(/^(19|20|21)\d\d-/, message);
export const day = inOurTime(z.iso.date(problem('problem.day')), problem('problem.day'));
export const clock = z.iso.time({precision: -1, error: problem('problem.clock')});
export const moment = inOurTime(
  z.iso.datetime({offset: true, error: problem('problem.moment')}),
  problem('problem.moment'),
);

const stampRange = problem('problem.moment');
/** An instant in milliseconds. */
export const stamp = z.int(stampRange).min(Date.UTC(1899, 0), stampRange).max(Date.UTC(2199, 11), stampRange);

/** The schema of a kind of record: its own fields, beside those that every record has. */
export const record = fields =>
  z.object({id, ...fields, createdAt: moment, updatedAt: moment, stamps: z.record(z.string(), stamp).optional()});

/** For an editor's `check`. Schemas leave the future alone, since another phone's clock may be ahead of this one. */
export const futureProblem = when =>
  when && (when === dayOf(when) ? when > today() : isInFuture(when)) ? problem('problem.future') : undefined;
