/** The brain games, by the skill that they call on. */
export const GAMES_BY_SKILL = {
  memory: ['cardPairs', 'numberSpan'],
  attention: ['targetTapping', 'stroopColours'],
  language: ['wordFinding', 'categoryNaming'],
  spatial: ['mentalRotation', 'pathRecall'],
};

export const GAME_CODES = Object.values(GAMES_BY_SKILL).flat();

export const GAME_ICONS = {
  cardPairs: 'cards-outline',
  numberSpan: 'numeric',
  targetTapping: 'target',
  stroopColours: 'palette-outline',
  wordFinding: 'comment-question-outline',
  categoryNaming: 'format-list-bulleted',
  mentalRotation: 'rotate-right',
  pathRecall: 'map-marker-path',
};
