// A browser keeps the focused field in view by itself.
import {Fragment} from 'react';

export {ScrollView as FormScrollView, View as AboveKeyboard} from 'react-native';
export const KeyboardProvider = Fragment;
export const useKeyboardHeight = () => 0;
