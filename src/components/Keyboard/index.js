import {useKeyboardState} from 'react-native-keyboard-controller';

export {
  KeyboardAwareScrollView as FormScrollView,
  KeyboardProvider,
  KeyboardStickyView as AboveKeyboard,
} from 'react-native-keyboard-controller';

export const useKeyboardHeight = () => useKeyboardState(state => (state.isVisible ? state.height : 0));
