// A report names a few of everything, and counts the rest.
import {grouped} from '../../utilities/lists';
import {joinFilled} from '../../utilities/text';
import {NO_BREAK} from '../../utilities/units';
import {joinNames} from '../symptoms/wording';

/** "15 Apr, 15 May and 3 earlier" */
export function latestInWords(items, most, inWords, {t}) {
  const named = joinNames(items.slice(-most).map(inWords));
  return items.length > most ? t('report.andEarlier', {named, number: items.length - most}) : named;
}

/** "left hand (12); right hand (3)", the most frequent first. */
export function countedInWords(items, most, {t}, inWords = String) {
  const groups = [...grouped(items, String).values()].sort((one, other) => other.length - one.length);
  const others = groups.slice(most).flat().length;
  const named = groups.slice(0, most).map(own => `${inWords(own[0])}${NO_BREAK}(${own.length})`);
  return joinFilled([...named, others > 0 && t('report.others', {number: others})], '; ');
}

/** The sentence `report.rest.<what>` about those of `all` that are not among the `most` shown, if there are any. */
export const restInWords = (what, all, most, {t}) =>
  all.length > most && t(`report.rest.${what}`, {count: all.length - most});
