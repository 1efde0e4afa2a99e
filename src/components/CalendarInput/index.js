import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useState} from 'react';
import {Platform, Pressable, Text, View} from 'react-native';

const PATTERNS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

function dateOf(mode, value) {
  if (!value) return new Date();
  // No clock changed on this day, so every time of day exists on it.
  return dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`).toDate();
}

/** The system's picker for a 'date' ('YYYY-MM-DD') or a 'time' ('HH:mm'). `shown` is the value in words. */
export function CalendarInput({mode, value, shown, onChange, label, locale, dark, style, textStyle, testID}) {
  const [open, setOpen] = useState(false);
  // Android shows a dialog, which closes itself. iOS shows wheels in place, until the field is pressed again.
  const isDialog = Platform.OS === 'android';

  function pick(event, date) {
    if (isDialog) setOpen(false);
    onChange(dayjs(date).format(PATTERNS[mode]));
  }

  function toggle() {
    // The wheels report only a turn, so the value that they open on has to count as chosen.
    if (!open && !value && !isDialog) pick(null, new Date());
    setOpen(!open);
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        onPress={toggle}
        style={style}
        testID={testID}>
        <Text allowFontScaling={false} style={textStyle}>
          {shown}
        </Text>
      </Pressable>
      {open && (
        <DateTimePicker
          mode={mode}
          display={isDialog ? 'default' : 'spinner'}
          value={dateOf(mode, value)}
          locale={locale}
          themeVariant={dark ? 'dark' : 'light'}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </View>
  );
}
