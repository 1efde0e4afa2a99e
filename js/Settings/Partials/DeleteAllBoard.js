import {useState} from 'react';
import {Board, Button, Labelled, Text, TextBox, useFeedback, useServices, useWording} from '../../controls';
import {problem} from '../../journal/problems';
import {fold} from '../../utilities/text';

// The same in every language.
const WORD = 'DELETE';

function Confirmation() {
  const {t} = useWording();
  const feedback = useFeedback();
  const {eraser} = useServices();
  const [typed, setTyped] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const isTyped = fold(typed) === fold(WORD);
  const label = t('deleteAll.typeWord', {word: WORD});
  const mistake = hasTried && !isTyped && problem('deleteAll.notTyped', {word: WORD});
  return (
    <>
      <Labelled label={label} problem={mistake} testID="deleteAll.word">
        <TextBox
          label={label}
          value={typed}
          onChange={setTyped}
          invalid={Boolean(mistake)}
          autoCapitalize="characters"
          autoCorrect={false}
          testID="deleteAll.word"
        />
      </Labelled>
      <Button
        look="danger"
        icon="delete-forever-outline"
        label={t('deleteAll.confirm')}
        failure={t('deleteAll.notBegun')}
        onPress={() => (isTyped ? eraser.begin().then(() => feedback.dismiss()) : setHasTried(true))}
        testID="deleteAll.confirm"
      />
    </>
  );
}

export function DeleteAllBoard() {
  const {t} = useWording();
  return (
    <Board title={t('deleteAll.title')}>
      <Text>{t('deleteAll.whatGoes')}</Text>
      <Text size="small" tone="muted">
        {t('deleteAll.whatStays')}
      </Text>
      <Confirmation />
    </Board>
  );
}
