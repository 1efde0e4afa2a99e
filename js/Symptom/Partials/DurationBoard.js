import {useFormikContext} from 'formik';
import {memo} from 'react';
import {
  Board,
  ChoiceTiles,
  Column,
  IconButton,
  Labelled,
  MomentInput,
  Problem,
  Row,
  Text,
  TextBox,
  useWording,
} from '../../controls';
import {useFormValue} from '../../controls/form';
import {durationInWords, spanInWords} from '../../journal/symptoms/wording';
import {parseNumber, typedNumber} from '../../utilities/numbers';
import {capitalized} from '../../utilities/text';
import {countOf, mayRecur, useFormChange} from '../symptomForm';
import {PRESET_MINUTES, readTiming, UNIT_MINUTES, withDuration} from '../timingForm';
import {OccurrenceTiles} from './OccurrenceTiles';

/** A number that is typed, or stepped up and down by `stepSize`. */
function Stepper({label, value, stepSize, onChange, invalid, testID}) {
  const {t, language} = useWording();
  function step(direction) {
    const amount = (parseNumber(value, language).value ?? 0) + direction * stepSize;
    onChange(typedNumber(Math.max(stepSize, Math.round(amount * 100) / 100), language));
  }
  const button = (name, icon, direction) => (
    <IconButton
      repeatable
      icon={icon}
      label={t(`symptom.step.${name}`, {label})}
      onPress={() => step(direction)}
      testID={`${testID}.${name}`}
    />
  );
  return (
    <Row>
      {button('less', 'minus', -1)}
      <Column grow>
        <TextBox
          label={label}
          value={value}
          onChange={onChange}
          invalid={invalid}
          placeholder="–"
          inputMode="decimal"
          style={{textAlign: 'center'}}
          testID={`${testID}.input`}
        />
      </Column>
      {button('more', 'plus', 1)}
    </Row>
  );
}

function AmountInput({duration: {amount, unit}, onChange, invalid}) {
  const {t} = useWording();
  return (
    <Column>
      <Text bold>{t('symptom.lengthLabel')}</Text>
      <Stepper
        label={t('symptom.lengthLabel')}
        value={amount}
        stepSize={unit === 'minutes' ? 5 : 1}
        onChange={typed => onChange({amount: typed})}
        invalid={invalid}
        testID="symptom.duration"
      />
      <ChoiceTiles
        label={t('symptom.unit')}
        options={Object.keys(UNIT_MINUTES).map(value => ({value, label: t(`symptom.units.${value}`)}))}
        value={unit}
        onChange={chosen => onChange({unit: chosen})}
        tileWidth={80}
        testID="symptom.duration.unit"
      />
    </Column>
  );
}

const Duration = memo(function Duration({problem, countProblem, change, ...values}) {
  const wording = useWording();
  const {t} = wording;
  const {duration, occurrences} = values;
  const {timing} = readTiming(values, wording);
  const amend = changed => change(current => withDuration(current, changed, wording));
  const setCount = count => change(() => ({occurrences: String(count ?? '')}));
  const tiles = (options, columns) => (
    <ChoiceTiles
      label={t('symptom.howLong')}
      options={options}
      value={duration.choice}
      onChange={choice => amend({choice})}
      tileWidth={84}
      columns={columns}
      testID="symptom.duration"
    />
  );
  const presets = PRESET_MINUTES.map(value => ({value, label: capitalized(durationInWords(value, wording))}));
  return (
    <Board title={t('symptom.howLong')}>
      {tiles([{value: 'ongoing', label: t('symptom.ongoing')}, ...presets], 3)}
      {tiles(
        [
          {value: 'amount', label: t('symptom.otherLength')},
          {value: 'until', label: t('symptom.until')},
        ],
        2,
      )}
      {duration.choice === 'amount' && <AmountInput duration={duration} onChange={amend} invalid={Boolean(problem)} />}
      {duration.choice === 'until' && (
        <Labelled label={t('symptom.endLabel')}>
          <MomentInput
            label={t('symptom.endLabel')}
            value={duration.end}
            onChange={end => amend({end})}
            invalid={Boolean(problem)}
            testID="symptom.end"
          />
        </Labelled>
      )}
      {timing && (
        <Text bold tone="accent" centered testID="symptom.times">
          {capitalized(spanInWords(timing, wording))}
        </Text>
      )}
      <Problem problem={problem} testID="symptom.duration.problem" />
      {mayRecur(values) && (
        <>
          <OccurrenceTiles value={countOf(values)} onChange={setCount} testID="symptom.occurrences" />
          <Stepper
            label={t('symptom.count')}
            value={occurrences}
            stepSize={1}
            onChange={setCount}
            invalid={Boolean(countProblem)}
            testID="symptom.occurrences"
          />
          <Problem problem={countProblem} testID="symptom.occurrences.problem" />
        </>
      )}
    </Board>
  );
});

export function DurationBoard() {
  const {start, duration, rated, occurrences} = useFormikContext().values;
  const problems = {problem: useFormValue('duration').problem, countProblem: useFormValue('occurrences').problem};
  return <Duration {...{start, duration, rated, occurrences}} {...problems} change={useFormChange()} />;
}
