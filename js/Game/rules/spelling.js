// An entry of a word list is a word and its other names, as in 'sofa/couch/settee'. json/words/README.md explains the
// `grammar` that comes with the list.
import {countUpTo} from '../../utilities/numbers';
import {foldForSearch} from '../../utilities/text';
import {isSlipOf} from './slips';

// Shorter parts turn up in words by chance: "Karaffe" is no "Affe".
const SHORTEST_PART = 4;

export const mainName = entry => entry.split('/')[0];

export const wordsOf = text => text.match(/[\p{L}\d][\p{L}\p{M}\d'’\u00ad-]*/gu) ?? [];

/** A word without what people vary: case, spaces, accents, punctuation, the way an umlaut is typed. */
const lettersOf = (word, {spellings}) =>
  spellings.reduce(
    (letters, [from, to]) => letters.replaceAll(from, to),
    foldForSearch(word).replace(/[^\p{L}\d]/gu, ''),
  );

/** The letters with each ending put on or taken off. */
const formsOf = (letters, {endings}) =>
  endings
    .flatMap(([one, other]) => [
      [one, other],
      [other, one],
    ])
    .filter(([from]) => letters.endsWith(from))
    .map(([from, to]) => letters.slice(0, letters.length - from.length) + to);

/** A word list's grammar, made ready for `lexiconOf`. */
export function grammarOf({grammar}) {
  const setOf = key => new Set(grammar[key].split(' ').map(word => lettersOf(word, grammar)));
  return {...grammar, fillers: setOf('fillers'), qualifiers: setOf('qualifiers'), lookalikes: setOf('lookalikes')};
}

/** What a game can tell about typed words, given the `entries` that it knows. */
export function lexiconOf(entries, grammar) {
  const letters = word => lettersOf(word, grammar);
  const {fillers, qualifiers, lookalikes} = grammar;
  const byName = new Map(entries.flatMap(entry => entry.split('/').map(name => [letters(name), entry])));

  function entrySpelt(word) {
    const typed = letters(word);
    const forms = lookalikes.has(typed) ? [] : formsOf(typed, grammar);
    return byName.get([typed, ...forms].find(form => byName.has(form)));
  }

  function entryMistyped(word) {
    const typed = letters(word);
    if ([typed, ...formsOf(typed, grammar)].some(form => lookalikes.has(form))) return undefined;
    return byName.get([...byName.keys()].find(name => isSlipOf(name, typed, grammar.keyboard)));
  }

  /** Whether the word names a kind of something on the list, as "Kirschtomate" and "brown bear" do. */
  function isCompound(word) {
    const typed = letters(word);
    const joinsFreely = grammar.joinsWords && wordsOf(word).length === 1 && !lookalikes.has(typed);
    return countUpTo(1, typed.length - 1).some(cut => {
      const [front, rest] = [typed.slice(0, cut), typed.slice(cut)];
      if (qualifiers.has(front)) return entrySpelt(rest) || isCompound(rest);
      return joinsFreely && Math.min(front.length, rest.length) >= SHORTEST_PART && entrySpelt(rest);
    });
  }

  /** The words of a text, without the articles and other fillers at either end. */
  function meantWords(text) {
    const words = wordsOf(text);
    const meant = words.map(word => !fillers.has(letters(word)));
    return words.slice(meant.indexOf(true), meant.lastIndexOf(true) + 1);
  }

  return {entrySpelt, entryMistyped, isCompound, meantWords, isQualifier: word => qualifiers.has(letters(word))};
}
