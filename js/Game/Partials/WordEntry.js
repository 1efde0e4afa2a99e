import {Button, Row, Text, TextBox, useWording} from '../../controls';
import {NAME_LIMIT} from '../../journal/fields';
import {RoundPage} from './RoundPage';

const REPLIES = {unknown: ['insist', 'withdraw'], howMany: ['insist', 'separate', 'withdraw']};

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

/** The frame of the word games. No list holds every right answer, so the player decides on the one that is `asked`. */
export function WordPage({round, prompt, asked, canSubmit = true, children}) {
  const {t} = useWording();
  const {play, secondsLeft} = round;
  if (!asked) {
    const submit = canSubmit && <Button label={t('game.submit')} onPress={play.submit} testID="game.submit" />;
    return (
      <RoundPage round={round} prompt={prompt} actions={submit}>
        {children}
      </RoundPage>
    );
  }

  const doubt = play.separate && asked.includes(' ') ? 'howMany' : 'unknown';
  const question = t(`game.${doubt}.question`, {word: asked});
  const replies = (
    <Row wrap>
      {REPLIES[doubt].map(move => (
        <Button
          key={move}
          compact
          deliberate
          look="secondary"
          label={t(`game.${doubt}.${move}`)}
          onPress={play[move]}
          testID={`game.${move}`}
        />
      ))}
    </Row>
  );
  if (secondsLeft > 0) {
    return (
      <RoundPage round={round} question={question} actions={replies}>
        {children}
      </RoundPage>
    );
  }
  // On the board, since a finger may be on its way to where "Check" was.
  return (
    <RoundPage round={round} question={t('game.timeIsUp')}>
      <Text bold centered aria-live="polite" testID="game.lastQuestion">
        {question}
      </Text>
      {replies}
    </RoundPage>
  );
}
