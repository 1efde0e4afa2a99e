import {useState} from 'react';
import {
  Button,
  Column,
  IconButton,
  makeStyles,
  Row,
  TextBox,
  Tile,
  useAsk,
  useServices,
  useWording,
} from '../../controls';

function Question({question, number, isLast, autoFocus, onChange, onMove, onRemove, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const label = t('appointment.question', {number});
  const control = (code, icon, onPress, disabled) => (
    <IconButton
      look="plain"
      icon={icon}
      label={t(`appointment.${code}`, {number})}
      onPress={onPress}
      disabled={disabled}
      testID={`${testID}.${code}`}
    />
  );
  return (
    <Column role="group" aria-label={label} style={styles.question}>
      <TextBox
        multiline
        label={label}
        placeholder={label}
        value={question.text}
        onChange={text => onChange({text})}
        autoFocus={autoFocus}
        style={styles.text}
        testID={`${testID}.text`}
      />
      <Row wrap>
        <Tile
          role="checkbox"
          icon={question.answered ? 'checkbox-marked-outline' : 'checkbox-blank-outline'}
          label={t('appointment.answered')}
          selected={question.answered}
          onPress={() => onChange({answered: !question.answered})}
          style={styles.answered}
          testID={`${testID}.answered`}
        />
        <Row style={styles.controls}>
          {control('moveUp', 'arrow-up', () => onMove(-1), number === 1)}
          {control('moveDown', 'arrow-down', () => onMove(1), isLast)}
          {control('removeQuestion', 'delete-outline', onRemove)}
        </Row>
      </Row>
    </Column>
  );
}

/** `value` is a list of `{id, text, answered}`, in the user's order. */
export function QuestionsInput({value, onChange, testID}) {
  const {t} = useWording();
  const {journal} = useServices();
  const ask = useAsk();
  const [addedId, setAddedId] = useState(null);
  const without = question => value.filter(one => one !== question);

  function add() {
    const id = journal.newId();
    setAddedId(id);
    onChange([...value, {id, text: '', answered: false}]);
  }

  function move(question, to) {
    const others = without(question);
    onChange([...others.slice(0, to), question, ...others.slice(to)]);
  }

  async function remove(question) {
    const answers = [{value: 'remove', label: t('appointment.remove'), look: 'danger'}];
    const isSure =
      !question.text.trim() || (await ask({title: t('appointment.removeQuestionTitle'), text: question.text, answers}));
    if (isSure) onChange(without(question));
  }

  return (
    <Column>
      {value.map((question, index) => (
        <Question
          key={question.id}
          question={question}
          number={index + 1}
          isLast={index === value.length - 1}
          autoFocus={question.id === addedId}
          onChange={changed => onChange(value.map(one => (one === question ? {...one, ...changed} : one)))}
          onMove={by => move(question, index + by)}
          onRemove={() => remove(question)}
          testID={`${testID}.${index}`}
        />
      ))}
      <Button
        look="secondary"
        icon="plus"
        label={t('appointment.addQuestion')}
        onPress={add}
        testID={`${testID}.add`}
      />
    </Column>
  );
}

const useStyles = makeStyles(({colors, scale, space}) => ({
  question: {paddingBottom: space.m, marginBottom: space.s, borderBottomWidth: 1, borderColor: colors.border},
  text: {minHeight: 80 * scale},
  answered: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
    alignContent: 'center',
    paddingHorizontal: space.m,
  },
  controls: {gap: 0},
}));
