import {useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AboveKeyboard} from '../../src/components/Keyboard';
import {IconButton} from './Button';
import {useCoversScreen} from './overlays';
import {Row} from './Row';
import {useWording} from './services';
import {Text} from './Text';
import {makeStyles} from './theme/theme';
import {isRepeatedTouch} from './touchGuard';

function Panel({title, onClose, children, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const {bottom} = useSafeAreaInsets();
  const panel = useRef(null);
  useEffect(() => void panel.current.focus(), []);
  return (
    <View
      ref={panel}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      onKeyDown={event => event.key === 'Escape' && onClose()}
      style={[styles.panel, {paddingBottom: bottom}]}
      testID={testID}>
      <Row style={styles.header}>
        <Text role="heading" aria-level={2} size="title" tone="accent" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <IconButton look="plain" icon="close" label={t('common.close')} onPress={onClose} testID="sheet.close" />
      </Row>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </View>
  );
}

/**
 * A panel at the bottom, open for as long as it is mounted. Tapping outside cancels. With `tall` its top edge is
 * fixed, so content that appears lower down moves nothing above it. Its children get no navigation or form context.
 */
export function Sheet({tall, ...panel}) {
  const styles = useStyles();
  const {t} = useWording();
  useCoversScreen();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={event => isRepeatedTouch(event, 'backdrop') || panel.onClose()}
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.atBottom}
        contentContainerStyle={[styles.frame, tall && styles.tall]}
        testID="sheet">
        <AboveKeyboard style={styles.fill}>
          <Panel {...panel} />
        </AboveKeyboard>
      </Modal>
    </Portal>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => {
  const roundTop = {borderTopLeftRadius: radius.board, borderTopRightRadius: radius.board};
  return {
    atBottom: {justifyContent: 'flex-end', paddingTop: 64, marginBottom: 0},
    frame: {...roundTop, flexShrink: 1, width: '100%', maxWidth: size.column, alignSelf: 'center'},
    tall: {height: 660},
    fill: {flexGrow: 1, flexShrink: 1},
    panel: {
      ...roundTop,
      flexGrow: 1,
      flexShrink: 1,
      outlineWidth: 0,
      borderWidth: size.outline,
      borderBottomWidth: 0,
      borderColor: colors.outline,
      backgroundColor: colors.board,
    },
    header: {paddingLeft: space.l + 2, paddingRight: space.s, paddingTop: space.s},
    title: {flex: 1},
    content: {gap: space.l, padding: space.l + 2, paddingTop: space.s},
  };
});
