import {useEffect, useRef, useState} from 'react';
import {AccessibilityInfo, ScrollView, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../../src/components/Keyboard';
import {IconButton} from './Button';
import {useMessage} from './feedback';
import {MessageBar} from './MessageBar';
import {useCoversScreen} from './overlays';
import {Row} from './Row';
import {useWording} from './services';
import {Text} from './Text';
import {makeStyles} from './theme/theme';
import {isRepeatedTouch} from './touchGuard';

function Panel({bottom, title, onClose, children, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const panel = useRef(null);
  const heading = useRef(null);
  const [earlierMessage] = useState(useMessage());
  useEffect(() => {
    // The first moves a browser's focus, the second a phone's screen reader.
    panel.current.focus();
    AccessibilityInfo.sendAccessibilityEvent?.(heading.current, 'focus');
  }, []);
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
        <View style={styles.title}>
          <Text ref={heading} role="heading" aria-level={2} size="title" tone="accent" numberOfLines={3}>
            {title}
          </Text>
          <MessageBar shows={message => message.failed && message !== earlierMessage} />
        </View>
        <IconButton look="plain" icon="close" label={t('common.close')} onPress={onClose} testID="sheet.close" />
      </Row>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive">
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
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  useCoversScreen();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={event => isRepeatedTouch(event, 'backdrop') || panel.onClose()}
        overlayAccessibilityLabel={t('common.cancel')}
        style={[styles.atBottom, {marginBottom: keyboardHeight}]}
        contentContainerStyle={[styles.frame, tall && styles.tall]}
        testID="sheet">
        <Panel bottom={keyboardHeight > 0 ? 0 : insets.bottom} {...panel} />
      </Modal>
    </Portal>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => {
  const roundTop = {borderTopLeftRadius: radius.board, borderTopRightRadius: radius.board};
  return {
    atBottom: {justifyContent: 'flex-end', paddingTop: 64},
    frame: {...roundTop, flexShrink: 1, width: '100%', maxWidth: size.column, alignSelf: 'center'},
    tall: {height: 660},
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
    header: {zIndex: 1, paddingLeft: space.l + 2, paddingRight: space.s, paddingTop: space.s},
    title: {flex: 1, minHeight: size.control, justifyContent: 'center'},
    content: {gap: space.l, padding: space.l + 2, paddingTop: space.s},
  };
});
