import {View} from 'react-native';
import {CalendarInput} from '../../../src/components/CalendarInput';
import {IconButton} from '../Button';
import {Column, Row} from '../Row';
import {useWording} from '../services';
import {useTheme} from '../theme/theme';
import {Touch} from '../Touch';
import {PickerSheet} from './PickerSheet';
import {useInputStyles} from './useInputStyles';

function Picker({mode, value, invalid, ...rest}) {
  const styles = useInputStyles();
  const {dark} = useTheme();
  const {t, format} = useWording();
  // A browser reports each half-typed year, which not every formatter takes.
  const inWords = () => (mode === 'date' ? format.dayWithYear(value) : format.clock(value));
  const isShowable = value && (mode === 'time' || !Number.isNaN(Date.parse(value)));
  return (
    <CalendarInput
      mode={mode}
      value={value}
      shown={isShowable ? inWords() : t('common.choose')}
      locale={format.locale}
      dark={dark}
      Press={Touch}
      Panel={PickerSheet}
      style={[styles.box, invalid && styles.invalid]}
      textStyle={styles.text}
      {...rest}
    />
  );
}

/** `value` is 'YYYY-MM-DD', or empty. */
export function DayInput({clearable, ...picker}) {
  const {t} = useWording();
  return (
    <Row>
      <Column grow>
        <Picker mode="date" {...picker} />
      </Column>
      {clearable && picker.value !== '' && (
        <IconButton icon="close" label={t('common.clear', {field: picker.label})} onPress={() => picker.onChange('')} />
      )}
    </Row>
  );
}

/** `value` is 'HH:mm', or empty. */
export const ClockInput = props => <Picker mode="time" {...props} />;

/** `value` is `{day, clock}`, as `typedMoment` gives it. Its test ids end in `.day` and `.clock`. */
export function MomentInput({label, value, onChange, invalid, testID}) {
  const styles = useInputStyles();
  const {t} = useWording();
  const part = (name, mode) => (
    <View style={styles.part}>
      <Picker
        mode={mode}
        label={`${label}: ${t(`common.${mode}`)}`}
        value={value[name]}
        onChange={typed => onChange({...value, [name]: typed})}
        invalid={invalid}
        testID={`${testID}.${name}`}
      />
    </View>
  );
  return (
    <Row wrap>
      {part('day', 'date')}
      {part('clock', 'time')}
    </Row>
  );
}
