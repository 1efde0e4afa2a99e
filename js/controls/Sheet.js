import {useEffect, useRef, useState} from 'react';
import {AccessibilityInfo, ScrollView, useWindowDimensions, View} from 'react-native';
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

const GAP_ABOVE = 64;

/** Props that keep a scroll view as far from its end as it was, when its content changes size. */
function useKeepingEnd() {
  const ref = useRef(null);
  const toEnd = useRef(0);
  return {
    ref,
    scrollEventThrottle: 16,
    onScroll({nativeEvent: {contentSize, contentOffset}}) {
      toEnd.current = contentSize.height - contentOffset.y;
    },
    onContentSizeChange: (width, height) => ref.current?.scrollTo({y: height - toEnd.current, animated: false}),
  };
}

function Panel({keyboardHeight, keepsEnd, title, onClose, children, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  // Read inside the portal: a screen above the bar is told of no inset, but its sheet covers the bar.
  const insets = useSafeAreaInsets();
  // On iOS, Paper wraps the panel in a view that does not shrink.
  const maxHeight = useWindowDimensions().height - insets.top - GAP_ABOVE - keyboardHeight;
  const panel = useRef(null);
  const heading = useRef(null);
  const keepingEnd = useKeepingEnd();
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
      style={[styles.panel, {maxHeight, paddingBottom: keyboardHeight > 0 ? 0 : insets.bottom}]}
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
        {...(keepsEnd && keepingEnd)}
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
 * fixed, so content that appears lower down moves nothing above it. With `keepsEnd`, content that appears higher up moves
 * nothing below it, even once the sheet is full. Its children get no navigation or form context.
 */
export function Sheet({tall, ...panel}) {
  const styles = useStyles();
  const {t} = useWording();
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
        <Panel keyboardHeight={keyboardHeight} {...panel} />
      </Modal>
    </Portal>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => {
  const roundTop = {borderTopLeftRadius: radius.board, borderTopRightRadius: radius.board};
  return {
    atBottom: {justifyContent: 'flex-end', paddingTop: GAP_ABOVE},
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
