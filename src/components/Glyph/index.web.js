// The library's own component would bring every part of react-native-web into the first script.
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {StyleSheet, Text} from 'react-native';

export const Glyph = ({name, size, color, style, ...rest}) => (
  <Text style={[styles.glyph, {fontSize: size, color}, style]} {...rest}>
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

const styles = StyleSheet.create({glyph: {fontFamily: 'MaterialDesignIcons', userSelect: 'none'}});
