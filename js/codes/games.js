/** The brain games, by the skill that they call on. */
export const GAMES_BY_SKILL = {
  memory: ['cardPairs', 'numberSpan'],
  attention: ['targetTapping', 'stroopColours'],
  language: ['wordFinding', 'categoryNaming'],
  spatial: ['mentalRotation', 'pathRecall'],
};

export const GAME_CODES = Object.values(GAMES_BY_SKILL).flat();
