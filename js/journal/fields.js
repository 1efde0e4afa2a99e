// The rules that fields of many kinds share. Editors, restore and sync all go by them.
// The mini build of zod is a third of the size, and this loads before Today.
import * as z from 'zod/mini';
import {today} from '../utilities/days';
import {dayOf, isInFuture} from '../utilities/moments';
import {problem} from './problems';

export const NAME_LIMIT = 120;
const TEXT_LIMIT = 20000;

export const withDefault = z._default;
/** Null stands for a field that is missing or empty. */
export const optional = field => withDefault(z.nullable(field), null);
export const listOf = (item, ...checks) => withDefault(z.array(item).check(...checks), []);
/** What has passed `schema`, as `tidy` makes it. */
export const tidied = (schema, tidy) => z.pipe(schema, z.transform(tidy));
/** For a record's `check`: what must hold between its fields, and the `field` at which the `error` is shown. */
export const rule = (holds, field, error) => z.refine(holds, {path: [field], error});

const REQUIRED = problem('problem.required');
const upTo = max => z.maxLength(max, problem('problem.tooLong', {max}));
const text = (...checks) => tidied(z.nullish(z.string().check(...checks)), typed => typed ?? '');
const between = (min, max, error) => z.int(error).check(z.gte(min, error), z.lte(max, error));

export const id = z.string().check(z.regex(/^[\w:.+-]{1,200}$/));
/** A picture in the journal's folder. With no slash and no leading dot, it cannot lead anywhere else. */
export const fileName = z.string().check(
  // An export's record may name it as it lies in the zip.
  z.overwrite(path => path.replace(/^files\//, '')),
  z.regex(/^\w[\w.-]{0,99}$/, problem('problem.fileName')),
);
export const name = z.string(REQUIRED).check(z.trim(), z.minLength(1, REQUIRED), upTo(NAME_LIMIT));
export const optionalName = text(z.trim(), upTo(NAME_LIMIT));
export const shortText = text(upTo(NAME_LIMIT));
export const freeText = text(upTo(TEXT_LIMIT));
export const requiredText = freeText.check(z.refine(typed => typed.trim() !== '', REQUIRED));
export const flag = withDefault(z.boolean(), false);
export const flagOn = withDefault(z.boolean(), true);
export const oneOf = codes => z.enum(codes, problem('problem.choose'));
export const wholeNumber = (min, max) => between(min, max, problem('problem.wholeNumber', {min, max}));
export const rating = wholeNumber(0, 10);

// A year outside these is a slip of the hand, and would sort wrongly or fill centuries of days.
const inOurTime = (format, options) => format(options).check(z.regex(/^(19|20|21)\d\d-/, options.error));
export const day = inOurTime(z.iso.date, {error: problem('problem.day')});
export const clock = z.iso.time({precision: -1, error: problem('problem.clock')});
export const moment = inOurTime(z.iso.datetime, {offset: true, error: problem('problem.moment')});
/** An instant in milliseconds. */
export const stamp = between(Date.UTC(1899, 0), Date.UTC(2199, 11), problem('problem.moment'));

const stamps = z.optional(z.record(z.string(), stamp));
/** The schema of a kind of record: its own fields, beside those that every record has, and its `rule`s. */
export const record = (fields, ...rules) =>
  z.object({id, ...fields, createdAt: moment, updatedAt: moment, stamps}).check(...rules);

/** For an editor's `check`. Schemas leave the future alone, since another phone's clock may be ahead of this one. */
export const futureProblem = when =>
  when && (when === dayOf(when) ? when > today() : isInFuture(when)) ? problem('problem.future') : undefined;
