import * as z from 'zod';
import {moment, oneOf, record} from '../fields';

export const gameResult = {
  list: 'gameResults',
  schema: record({
    gameCode: oneOf([
      'cardPairs',
      'numberSpan',
      'targetTapping',
      'stroopColours',
      'wordFinding',
      'categoryNaming',
      'mentalRotation',
      'pathRecall',
    ]),
    playedAt: moment,
    score: z.int(),
    durationSec: z.int().min(0),
  }),
  when: ({playedAt}) => playedAt,
  topic: ({gameCode}) => gameCode,
  timeline: {type: 'games', icon: 'puzzle-outline'},
  summary: (entry, {t}) => ({title: t('codes.kind.gameResult')}),
};
