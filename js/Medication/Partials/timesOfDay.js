import {useFormikContext} from 'formik';
import {Button, ClockInput, Column, IconButton, Labelled, Row, TextBox, Toggle, useWording} from '../../controls';
import {MOST_TIMES} from '../../journal/doses/scheduleFields';
import {listOf, shortText} from '../../journal/fields';
import {problem} from '../../journal/problems';

function TimesInput({value: times, onChange, invalid, testID}) {
  const {t} = useWording();
  const {values, setValues} = useFormikContext();
  function remove(index) {
    const without = list => list && list.filter((_, place) => place !== index);
    setValues({...values, times: without(times), ownTexts: without(values.ownTexts)});
  }
  return (
    <Column>
      {times.map((time, index) => (
        <Row key={index}>
          <Column grow>
            <ClockInput
              label={t('plan.timeNumber', {number: index + 1})}
              value={time}
              onChange={chosen => onChange(times.map((other, place) => (place === index ? chosen : other)))}
              invalid={invalid}
              testID={`${testID}.${index}`}
            />
          </Column>
          {times.length > 1 && (
            <IconButton
              icon="close"
              label={t('plan.removeTime', {number: index + 1})}
              onPress={() => remove(index)}
              testID={`${testID}.${index}.remove`}
            />
          )}
        </Row>
      ))}
      {times.length < MOST_TIMES && (
        <Button
          compact
          look="secondary"
          icon="plus"
          label={t('plan.addTime')}
          // Left empty, so that a stray tap cannot add a dose to every day.
          onPress={() => onChange([...times, ''])}
          testID={`${testID}.add`}
        />
      )}
    </Column>
  );
}

/** The type of field for a list of 'HH:mm'. */
export const timesOfDay = {
  Input: TimesInput,
  toTyped: times => times ?? [],
  fromTyped: times => ({value: times, problem: times.length === 0 && problem('plan.problem.noTime')}),
};

function TextsInput({label, value: texts, onChange, testID}) {
  const {t, format} = useWording();
  const {times, doseText} = useFormikContext().values;
  const textAt = index => texts[index] ?? '';
  return (
    <Column>
      <Toggle label={label} value={texts !== null} onChange={isOn => onChange(isOn ? [] : null)} testID={testID} />
      {texts &&
        times.map((time, index) => {
          const own = t('plan.doseAt', {time: time ? format.clock(time) : t('plan.timeNumber', {number: index + 1})});
          return (
            <Labelled key={index} label={own}>
              <TextBox
                label={own}
                value={textAt(index)}
                placeholder={doseText}
                onChange={typed => onChange(times.map((_, place) => (place === index ? typed : textAt(place))))}
                autoCorrect={false}
                autoCapitalize="none"
                testID={`${testID}.${index}`}
              />
            </Labelled>
          );
        })}
    </Column>
  );
}

/** The type of field for a dose text beside each of the form's `times`, or null. An empty one stands for the form's own. */
export const textsByTime = {
  Input: TextsInput,
  showsOwnLabel: true,
  toTyped: texts => texts ?? null,
  fromTyped: texts => ({value: texts, problem: listOf(shortText).safeParse(texts ?? []).error?.issues[0].message}),
};
