import {GAME_CODES} from '../../codes/games';
import {joinFilled} from '../../utilities/text';
import {moment, oneOf, record, wholeNumber} from '../fields';

export const gameResult = {
  list: 'gameResults',
  schema: record({
    gameCode: oneOf(GAME_CODES),
    playedAt: moment,
    score: wholeNumber(0, 1000000),
    durationSec: wholeNumber(0, 86400),
  }),
  when: ({playedAt}) => playedAt,
  topic: ({gameCode}) => gameCode,
  codes: ({gameCode}) => [`game.${gameCode}`],
  timeline: {type: 'games', icon: 'puzzle-outline'},
  summary: ({record: {gameCode, score, playedAt}}, {t, format}) => ({
    title: t(`codes.game.${gameCode}`),
    detail: joinFilled([t('game.points', {count: score}), format.time(playedAt)]),
  }),
};
