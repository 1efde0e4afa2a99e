import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useState} from 'react';
import {Keyboard, Platform, StyleSheet, Text} from 'react-native';

// The picker works in UTC, where every day and time exists, and on which JavaScript and the system always agree.
const timeZoneName = 'GMT';
const MODES = {
  date: {
    pattern: 'YYYY-MM-DD',
    toDate: day => new Date(`${day}T12:00:00Z`),
    toValue: date => date.toISOString().slice(0, 10),
  },
  time: {
    pattern: 'HH:mm',
    toDate: clock => new Date(`2001-01-15T${clock}:00Z`),
    toValue: date => date.toISOString().slice(11, 16),
  },
};

/**
 * The system's picker for a 'date' ('YYYY-MM-DD') or a 'time' ('HH:mm'). `shown` is the value in words.
 * The field is a `Press`. Android has a dialog of its own, and on iOS the wheels open in a `Panel`.
 */
export function CalendarInput({
  mode,
  value,
  shown,
  onChange,
  label,
  locale,
  dark,
  style,
  textStyle,
  Press,
  Panel,
  testID,
}) {
  const {pattern, toDate, toValue} = MODES[mode];
  const [onWheels, setOnWheels] = useState(null);

  function open() {
    Keyboard.dismiss();
    const start = toDate(value || dayjs().format(pattern));
    if (Platform.OS === 'ios') return setOnWheels(start);
    // As a component, the dialog would jump back to `value` whenever the screen behind it renders.
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName,
      onValueChange: (event, date) => onChange(toValue(date)),
    });
  }

  function choose() {
    setOnWheels(null);
    onChange(toValue(onWheels));
  }

  return (
    <>
      <Press aria-label={`${label}: ${shown}`} onPress={open} style={style} testID={testID}>
        <Text allowFontScaling={false} style={textStyle}>
          {shown}
        </Text>
      </Press>
      {onWheels && (
        <Panel title={label} onChoose={choose} onCancel={() => setOnWheels(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={onWheels}
            timeZoneName={timeZoneName}
            locale={locale}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(event, date) => setOnWheels(date)}
            style={styles.wheels}
            testID={`${testID}.wheels`}
          />
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({wheels: {alignSelf: 'center'}});
