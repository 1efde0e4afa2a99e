import {View} from 'react-native';
import {Icon} from './Icon';
import {Row} from './Row';
import {Text} from './Text';
import {makeStyles, useTheme} from './theme/theme';
import {useAnnouncement} from './useAnnouncement';

const ICONS = {accent: 'information-outline', advice: 'alert-circle-outline', error: 'alert-outline'};

/** A framed message. `tone` is 'accent', 'advice' or 'error'; `children` are its buttons, above it with `textLast`. */
export function Banner({tone = 'accent', text, textLast, children, testID}) {
  const styles = useStyles();
  const {colors, scale} = useTheme();
  useAnnouncement(tone !== 'accent' && text);
  return (
    <View style={[styles.banner, {borderColor: colors[tone]}]}>
      {textLast && children}
      <Row style={styles.message}>
        {scale < 1.5 && <Icon name={ICONS[tone]} tone={tone} />}
        <Text role={tone === 'accent' ? undefined : 'alert'} tone={tone} style={styles.text} testID={testID}>
          {text}
        </Text>
      </Row>
      {!textLast && children}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => ({
  banner: {
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: size.outline,
    backgroundColor: colors.tile,
  },
  message: {alignItems: 'flex-start'},
  text: {flex: 1},
}));
