import {cardPairs} from './rules/cardPairs';
import {categoryNaming} from './rules/categoryNaming';
import {mentalRotation} from './rules/mentalRotation';
import {numberSpan} from './rules/numberSpan';
import {pathRecall} from './rules/pathRecall';
import {stroopColours} from './rules/stroopColours';
import {targetTapping} from './rules/targetTapping';
import {wordFinding} from './rules/wordFinding';
import {CardPairsTable} from './tables/CardPairsTable';
import {CategoryNamingTable} from './tables/CategoryNamingTable';
import {MentalRotationTable} from './tables/MentalRotationTable';
import {NumberSpanTable} from './tables/NumberSpanTable';
import {PathRecallTable} from './tables/PathRecallTable';
import {StroopColoursTable} from './tables/StroopColoursTable';
import {TargetTappingTable} from './tables/TargetTappingTable';
import {WordFindingTable} from './tables/WordFindingTable';

const WORDS = {en: () => import('../../json/words/en.json'), de: () => import('../../json/words/de.json')};

/**
 * `rules` are pure: `start(seed, words)` gives a state with a `score`, and each of `moves` gives the next state.
 * A round lasts `seconds`, and `finish` then counts an answer that was entered but not yet sent. `Table` shows it.
 * Answers that are still `doubted` then are settled by the player before the score is stored.
 */
export const GAMES = {
  cardPairs: {rules: cardPairs, Table: CardPairsTable},
  numberSpan: {rules: numberSpan, Table: NumberSpanTable},
  targetTapping: {rules: targetTapping, Table: TargetTappingTable},
  stroopColours: {rules: stroopColours, Table: StroopColoursTable},
  wordFinding: {rules: wordFinding, Table: WordFindingTable, words: WORDS},
  categoryNaming: {rules: categoryNaming, Table: CategoryNamingTable, words: WORDS},
  mentalRotation: {rules: mentalRotation, Table: MentalRotationTable},
  pathRecall: {rules: pathRecall, Table: PathRecallTable},
};
