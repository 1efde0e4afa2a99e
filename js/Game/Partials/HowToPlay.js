import {GAME_ICONS} from '../../codes/games';
import {Board, Button, Points, Screen, useWording} from '../../controls';
import {GAMES} from '../games';
import {RecentScores} from './RecentScores';

export function HowToPlay({code, isReady, onStart}) {
  const {t} = useWording();
  const points = [
    {icon: GAME_ICONS[code], text: t(`game.${code}.how`)},
    {icon: 'star-outline', text: t(`game.${code}.scoring`)},
    {icon: 'timer-outline', text: t('game.lasts', {count: GAMES[code].rules.seconds / 60})},
  ];
  return (
    <Screen
      title={t(`codes.game.${code}`)}
      footer={<Button icon="play" label={t('game.start')} disabled={!isReady} onPress={onStart} testID="game.start" />}>
      <Board title={t('game.howToPlay')}>
        <Points points={points} />
      </Board>
      <RecentScores code={code} />
    </Screen>
  );
}
