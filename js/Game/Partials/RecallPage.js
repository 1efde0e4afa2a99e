import {Button, Column, IconButton, Row, useWording} from '../../controls';
import {RoundPage} from './RoundPage';

/** The frame of the games that follow `recallRules`. One button leads through their stages. */
export function RecallPage({round, children}) {
  const {t} = useWording();
  const {code, play, state} = round;
  const {stage, entered, sequence} = state;
  const actions = (
    <Row>
      <IconButton
        icon="backspace-outline"
        label={t('game.takeBack')}
        disabled={stage !== 'enter' || entered.length === 0}
        onPress={play.takeBack}
        testID="game.takeBack"
      />
      <Column grow>
        <Button
          deliberate
          label={t(`game.proceed.${stage}`)}
          disabled={stage === 'enter' && entered.length === 0}
          onPress={play.proceed}
          testID="game.proceed"
        />
      </Column>
    </Row>
  );
  const prompt = t(`game.${code}.${stage === 'study' ? 'study' : 'enter'}`, {length: sequence.length});
  return (
    <RoundPage round={round} prompt={prompt} actions={actions}>
      {children}
    </RoundPage>
  );
}
