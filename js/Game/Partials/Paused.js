import {useNavigation} from '@react-navigation/native';
import {Board, Button, EmptyState, Screen, useWording} from '../../controls';

export function Paused({round}) {
  const {t} = useWording();
  const navigation = useNavigation();
  const resume = (
    <Button icon="play" label={t('game.resume')} onPress={() => round.setPaused(false)} testID="game.resume" />
  );
  return (
    <Screen title={t(`codes.game.${round.code}`)} footer={resume}>
      <Board>
        <EmptyState icon="pause-circle-outline" title={t('game.paused')} text={t(`game.${round.code}.how`)}>
          <Button look="secondary" label={t('game.leave')} onPress={() => navigation.goBack()} testID="game.leave" />
        </EmptyState>
      </Board>
    </Screen>
  );
}
