import {Button, TextBox, useWording} from '../../controls';
import {NAME_LIMIT} from '../../journal/fields';

export function WordBox({round: {state, play}, autoFocus}) {
  const {t} = useWording();
  return (
    <TextBox
      label={t('game.yourAnswer')}
      placeholder={t('game.yourAnswer')}
      value={state.typed}
      onChange={play.type}
      onSubmitEditing={() => play.submit()}
      maxLength={NAME_LIMIT}
      autoFocus={autoFocus}
      autoCapitalize="none"
      enterKeyHint="send"
      // Keeps the keyboard open for the next word.
      submitBehavior="submit"
      testID="game.answer"
    />
  );
}

export function WordButtons({round: {state, play}}) {
  const {t} = useWording();
  return (
    <>
      {state.doubted.length > 0 && (
        <Button compact look="secondary" label={t('game.insist')} onPress={play.insist} testID="game.insist" />
      )}
      <Button label={t('game.submit')} onPress={play.submit} testID="game.submit" />
    </>
  );
}
