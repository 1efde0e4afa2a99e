import {useEffect, useEffectEvent, useState} from 'react';
import {Banner, Board, Button, EmptyState, Screen, useFeedback, useServices, useWording} from '../../controls';
import {RecentScores} from './RecentScores';

// The round ends by the clock, and a finger may be on its way to where a button now appears.
const LATE_TOUCH_MS = 1500;

/** Stores the score of a round that has just ended, and shows it. */
export function Outcome({result, onAgain}) {
  const {t} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();
  const [hasFailed, setFailed] = useState(false);
  const [showsButtons, setShowsButtons] = useState(false);
  const points = t('game.points', {count: result.score});

  async function store() {
    await journal.save('gameResult', result);
    setFailed(false);
    feedback.say(t('common.saved'));
  }

  const storeAtOnce = useEffectEvent(() => store().catch(() => setFailed(true)));
  useEffect(() => {
    storeAtOnce();
    const timer = setTimeout(() => setShowsButtons(true), LATE_TOUCH_MS);
    return () => clearTimeout(timer);
  }, []);

  const footer = hasFailed ? (
    <Button label={t('common.retry')} onPress={store} testID="game.retry" />
  ) : (
    <Button icon="replay" label={t('game.again')} disabled={!showsButtons} onPress={onAgain} testID="game.again" />
  );
  return (
    <Screen title={t(`codes.game.${result.gameCode}`)} footer={footer}>
      <Board testID="game.outcome">
        <EmptyState icon="flag-checkered" title={points} text={t('game.over')} />
      </Board>
      {hasFailed && <Banner tone="error" text={t('common.notSaved')} testID="game.notSaved" />}
      {showsButtons && <RecentScores code={result.gameCode} />}
    </Screen>
  );
}
