import {Button, ClockInput, Column, IconButton, Row, useWording} from '../../controls';
import {MOST_TIMES} from '../../journal/kinds/medication';
import {problem} from '../../journal/problems';

function TimesInput({value: times, onChange, invalid, testID}) {
  const {t} = useWording();
  return (
    <Column>
      {times.map((time, index) => (
        <Row key={index}>
          <Column grow>
            <ClockInput
              label={t('medication.timeNumber', {number: index + 1})}
              value={time}
              onChange={chosen => onChange(times.map((other, place) => (place === index ? chosen : other)))}
              invalid={invalid}
              testID={`${testID}.${index}`}
            />
          </Column>
          {times.length > 1 && (
            <IconButton
              icon="close"
              label={t('medication.removeTime', {number: index + 1})}
              onPress={() => onChange(times.filter((_, place) => place !== index))}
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
          label={t('medication.addTime')}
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
  fromTyped: times => ({value: times, problem: times.length === 0 && problem('medication.problem.noTime')}),
};
