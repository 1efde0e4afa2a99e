// Which of two versions of one record stays. All phones must agree, in whatever order the versions reach them.
import {instantOf, momentOf, offsetOf} from '../../utilities/moments';
import {isUntouched} from '../doses/merge';

const isGenerated = (kind, record) => kind === 'doseEvent' && isUntouched(record);

/** Above zero if `record` is the one to keep, and zero if neither is. */
export const leadOver = (kind, record, other) =>
  isGenerated(kind, other) - isGenerated(kind, record) || instantOf(record.updatedAt) - instantOf(other.updatedAt);

/** For versions of which neither leads. The longer wins, since an older app leaves out fields that it does not know. */
export function winsTie(record, other) {
  const [text, otherText] = [record, other].map(version => JSON.stringify(version));
  return text.length === otherText.length ? text > otherText : text.length > otherText.length;
}

export const outlives = (kind, record, deletedAt) =>
  !isGenerated(kind, record) && instantOf(record.updatedAt) > instantOf(deletedAt);

/** A record whose parent is gone, unlinked. Its stamp is the same on every phone, and beats no real edit. */
export const unlinked = (record, whenGone) => ({
  ...record,
  ...whenGone,
  updatedAt: momentOf(instantOf(record.updatedAt) + 1, offsetOf(record.updatedAt)),
});
