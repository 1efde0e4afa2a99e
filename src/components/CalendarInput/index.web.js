import {unstable_createElement as createElement} from 'react-native';

export const CalendarInput = ({mode, value, onChange, label, dark, style, textStyle, testID}) =>
  createElement('input', {
    type: mode,
    value,
    max: mode === 'date' ? '9999-12-31' : undefined,
    onChange: event => onChange(event.target.value),
    'aria-label': label,
    testID,
    style: [
      style,
      textStyle,
      {colorScheme: dark ? 'dark' : 'light', borderStyle: 'solid', boxSizing: 'border-box', width: '100%'},
    ],
  });
