import {TextInput} from 'react-native';
import {useTheme} from '../theme/theme';
import {useInputStyles} from './useInputStyles';

/** `label` is only spoken: put it in a `Labelled` to show one. */
export function TextBox({label, value, onChange, invalid, multiline, style, ...rest}) {
  const styles = useInputStyles();
  const {colors} = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChangeText={onChange}
      multiline={multiline}
      allowFontScaling={false}
      // What is typed here must not reach an autofill service.
      autoComplete="off"
      placeholderTextColor={colors.muted}
      style={[styles.box, styles.text, multiline && styles.lines, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}
