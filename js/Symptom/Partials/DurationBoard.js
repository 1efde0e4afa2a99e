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
  Tile,
  useWording,
} from '../../controls';
import {useFormValue, withFormValue} from '../../controls/form';
import {durationInWords, spanInWords} from '../../journal/symptoms/wording';
import {parseNumber, typedNumber} from '../../utilities/numbers';
import {capitalized} from '../../utilities/text';
import {PRESET_MINUTES, readTiming, UNIT_MINUTES} from '../symptomForm';

function AmountInput({duration, change, invalid}) {
  const {t, language} = useWording();
  const stepSize = duration.unit === 'minutes' ? 5 : 1;
  function step(direction) {
    const amount = (parseNumber(duration.amount, language).value ?? 0) + direction * stepSize;
    change({amount: typedNumber(Math.max(stepSize, Math.round(amount * 100) / 100), language)});
  }
  return (
    <Column>
      <Text bold>{t('symptom.lengthLabel')}</Text>
      <Row>
        <IconButton
          repeatable
          icon="minus"
          label={t('symptom.shorter')}
          onPress={() => step(-1)}
          testID="symptom.duration.less"
        />
        <Column grow>
          <TextBox
            label={t('symptom.lengthLabel')}
            value={duration.amount}
            onChange={amount => change({amount})}
            invalid={invalid}
            inputMode="decimal"
            style={{textAlign: 'center'}}
            testID="symptom.duration.input"
          />
        </Column>
        <IconButton
          repeatable
          icon="plus"
          label={t('symptom.longer')}
          onPress={() => step(1)}
          testID="symptom.duration.more"
        />
      </Row>
      <ChoiceTiles
        label={t('symptom.unit')}
        options={Object.keys(UNIT_MINUTES).map(value => ({value, label: t(`symptom.units.${value}`)}))}
        value={duration.unit}
        onChange={unit => change({unit})}
        tileWidth={80}
        testID="symptom.duration.unit"
      />
    </Column>
  );
}

const BoundBoard = withFormValue('duration', function Duration({start, value: duration, onChange, problem}) {
  const wording = useWording();
  const {t} = wording;
  const {timing} = readTiming({start, duration}, wording);
  const change = changed => onChange({...duration, ...changed});
  const options = [
    ...PRESET_MINUTES.map(minutes => ({value: minutes, label: durationInWords(minutes, wording)})),
    {value: 'amount', label: t('symptom.otherLength')},
    {value: 'until', label: t('symptom.until')},
  ];
  return (
    <Board title={t('symptom.howLong')}>
      <Tile
        label={t('symptom.ongoing')}
        selected={duration.choice === 'ongoing'}
        onPress={() => change({choice: 'ongoing'})}
        testID="symptom.duration.ongoing"
      />
      <ChoiceTiles
        label={t('symptom.howLong')}
        options={options}
        value={duration.choice}
        onChange={choice => change({choice})}
        tileWidth={80}
        columns={3}
        testID="symptom.duration"
      />
      {duration.choice === 'amount' && <AmountInput duration={duration} change={change} invalid={Boolean(problem)} />}
      {duration.choice === 'until' && (
        <Labelled label={t('symptom.endLabel')}>
          <MomentInput
            label={t('symptom.endLabel')}
            value={duration.end}
            onChange={end => change({end})}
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
    </Board>
  );
});

export const DurationBoard = () => <BoundBoard start={useFormValue('start').value} />;
