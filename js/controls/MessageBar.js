import {Button, IconButton} from './Button';
import {useFeedback, useMessage} from './feedback';
import {Icon} from './Icon';
import {Row} from './Row';
import {useWording} from './services';
import {Text} from './Text';
import {LargerText, makeStyles, useTheme} from './theme/theme';

// An offer to undo stays for a minute, so it must not grow over what lies below the title.
const LARGEST_OFFER_SCALE = 1.25;

/** Lies over a title, so that nothing below it moves. `shows(message)` picks those that belong there. */
export function MessageBar({shows}) {
  const {scale} = useTheme();
  const message = useMessage();
  if (!message || !shows(message)) return null;
  if (!message.undo || scale <= LARGEST_OFFER_SCALE) return <Message message={message} />;
  return (
    <LargerText by={LARGEST_OFFER_SCALE / scale}>
      <Message message={message} />
    </LargerText>
  );
}

function Message({message}) {
  const styles = useStyles();
  const {scale, width} = useTheme();
  const {t} = useWording();
  const feedback = useFeedback();
  const tone = message.failed ? 'error' : 'accent';
  // A word such as "Saved" leaves the title in view, if there is room for both.
  const isBrief = !message.failed && !message.undo && scale <= 1.3;
  async function undo() {
    await message.undo();
    feedback.dismiss(message);
    feedback.say(t('common.undone'));
  }
  return (
    <Row wrap style={[styles.bar, message.failed && styles.failed, isBrief && styles.brief]}>
      {width / scale > 260 && <Icon name={message.failed ? 'alert-outline' : 'check-bold'} tone={tone} />}
      <Text
        key={message.shownAt}
        role="alert"
        numberOfLines={message.failed ? undefined : scale > 1 ? 2 : 3}
        size="small"
        bold
        tone={tone}
        style={isBrief ? styles.briefText : styles.text}
        testID="message.text">
        {message.text}
      </Text>
      {message.undo && (
        <Button compact label={t('common.undo')} onPress={undo} style={styles.undo} testID="message.undo" />
      )}
      {message.failed && (
        <IconButton
          look="plain"
          icon="close"
          label={t('common.close')}
          onPress={() => feedback.dismiss(message)}
          style={styles.close}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({colors, radius, scale, size, space}) => ({
  bar: {
    position: 'absolute',
    top: 2,
    left: 0,
    right: 0,
    minHeight: '94%',
    paddingVertical: 2,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRadius: radius.card,
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.selected,
    alignContent: 'center',
  },
  brief: {left: 'auto', top: space.m, minHeight: 44, maxWidth: '100%', paddingRight: space.l, flexWrap: 'nowrap'},
  briefText: {flexShrink: 1},
  failed: {borderColor: colors.error, backgroundColor: colors.page},
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 90 * scale},
  undo: {flexGrow: 0},
  close: {width: size.touch, height: size.touch},
}));
