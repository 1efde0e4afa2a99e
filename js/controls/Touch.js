import {useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {failureInWords} from '../journal/problems';
import {useFeedback} from './feedback';
import {isRepeatedTouch} from './touchGuard';
import {useWording} from './services';

/**
 * What every control is pressed through. It ignores a repeated touch, unless it is `repeatable` as a stepper
 * is. If `onPress` returns a promise, presses wait for it, and its failure is shown as `failure` or "Not saved".
 * One that is `resting` is disabled, but stays legible. One that is `deliberate` ignores a slower repeat too.
 */
export function Touch({onPress, repeatable, deliberate, failure, role = 'button', style, disabled, resting, ...rest}) {
  const busy = useRef(false);
  const feedback = useFeedback();
  const {t} = useWording();

  function press(event) {
    if (!repeatable && isRepeatedTouch(event, busy, deliberate)) return;
    if (busy.current) return;
    const work = onPress();
    if (!work?.then) return;
    busy.current = true;
    work.then(null, error => feedback.fail(failureInWords(error, t, failure))).then(() => (busy.current = false));
  }

  return (
    <Pressable
      role={role}
      onPress={press}
      disabled={disabled || resting}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}, disabled: {opacity: 0.4}});
