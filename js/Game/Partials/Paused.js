import {Board, Button, EmptyState, Screen, useWording} from '../../controls';

export function Paused({round}) {
  const {t} = useWording();
  const resume = (
    <Button icon="play" label={t('game.resume')} onPress={() => round.setPaused(false)} testID="game.resume" />
  );
  return (
    <Screen title={t(`codes.game.${round.code}`)} footer={resume}>
      <Board>
        <EmptyState icon="pause-circle-outline" title={t('game.paused')} text={t(`game.${round.code}.how`)}>
          <Button look="secondary" label={t('game.leave')} onPress={round.leave} testID="game.leave" />
        </EmptyState>
      </Board>
    </Screen>
  );
}
