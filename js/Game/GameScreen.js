import {useState} from 'react';
import {useServices} from '../controls';
import {useBundled} from '../controls/useBundled';
import {now} from '../utilities/moments';
import {GAMES} from './games';
import {HowToPlay} from './Partials/HowToPlay';
import {Outcome} from './Partials/Outcome';
import {Paused} from './Partials/Paused';
import {useRound} from './useRound';

function Round({code, deal, onAgain}) {
  const {rules, Table} = GAMES[code];
  const round = {code, ...useRound(rules, deal)};
  if (!round.isOver) return round.isPaused ? <Paused round={round} /> : <Table round={round} />;
  const {id, playedAt} = deal;
  const result = {id, playedAt, gameCode: code, score: round.state.score, durationSec: rules.seconds};
  return <Outcome result={result} onAgain={onAgain} />;
}

function Game({code}) {
  const {journal, device} = useServices();
  const words = useBundled(`words.${code}`, GAMES[code].words);
  const [deal, setDeal] = useState(null);

  function start() {
    const seed = device.randomBytes(4).reduce((bits, byte) => (bits << 8) | byte, 0);
    // The id is chosen now, so that no retry can store the score twice.
    setDeal({id: journal.newId(), playedAt: now(), seed, words});
  }

  if (!deal) return <HowToPlay code={code} isReady={words !== undefined} onStart={start} />;
  return <Round key={deal.id} code={code} deal={deal} onAgain={start} />;
}

/** A new `visit` starts afresh, also where a finished round was left on this screen. */
export function GameScreen({route}) {
  const {code, visit} = route.params;
  return <Game key={visit} code={code} />;
}
