import {Text as NativeText} from 'react-native';
import {makeStyles} from './theme/theme';
import {TEXT_SIZES} from './theme/tokens';

const TONES = ['text', 'muted', 'accent', 'advice', 'error', 'onFill', 'onQuiet', 'page'];

const hasSoftHyphen = part => (Array.isArray(part) ? part.some(hasSoftHyphen) : part?.includes?.('\u00ad'));

/** `size` is a name from TEXT_SIZES, and `tone` one from TONES. */
export function Text({size = 'body', tone = 'text', bold, centered, style, ...rest}) {
  const styles = useStyles();
  return (
    <NativeText
      // The theme has applied the system's text size already.
      allowFontScaling={false}
      // Android ignores soft hyphens without this, and with it hyphenates by itself too.
      android_hyphenationFrequency={hasSoftHyphen(rest.children) ? 'normal' : undefined}
      style={[styles[bold ? `${size}Bold` : size], styles[tone], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({font, colors}) => ({
  ...Object.fromEntries(
    Object.keys(TEXT_SIZES).flatMap(size => [
      [size, font(size)],
      [`${size}Bold`, font(size, true)],
    ]),
  ),
  ...Object.fromEntries(TONES.map(tone => [tone, {color: colors[tone]}])),
  centered: {textAlign: 'center'},
}));
