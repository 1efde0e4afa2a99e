import {createContext, useCallback, useContext, useRef} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AboveKeyboard, FormScrollView} from '../../src/components/Keyboard';
import {IconButton} from './Button';
import {MessageBar} from './MessageBar';
import {useWording} from './services';
import {Text} from './Text';
import {LargerText, makeStyles, useTheme} from './theme/theme';

const ROOM_FOR_FOOTER = 160;
const SHORT_WINDOW = 360;
const LARGEST_PINNED_SCALE = 1.25;
const RevealContext = createContext(() => {});

/** Gives a function that scrolls an element of the page into view. Of several at once, the first on the page wins. */
export const useReveal = () => useContext(RevealContext);

/** In a window that is short for its text, what is pinned grows only a little, so that half of it still scrolls. */
function Pinned({children}) {
  const {scale} = useTheme();
  const isShort = useWindowDimensions().height / scale < SHORT_WINDOW;
  return <LargerText by={isShort ? Math.min(1, LARGEST_PINNED_SCALE / scale) : 1}>{children}</LargerText>;
}

function ScrollingBody({children}) {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const scroller = useRef(null);
  const content = useRef(null);
  const target = useRef(Infinity);
  const reveal = useCallback(
    element => {
      target.current = Infinity;
      element.measureLayout(content.current, (x, y) => {
        target.current = Math.min(target.current, y);
        scroller.current?.scrollTo({y: Math.max(0, target.current - height / 3), animated: false});
      });
    },
    [height],
  );
  return (
    // The tab stop lets a keyboard scroll a page that has nothing to press.
    <FormScrollView
      ref={scroller}
      tabIndex={0}
      bottomOffset={ROOM_FOR_FOOTER}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive">
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </FormScrollView>
  );
}

/**
 * A title, a body that scrolls, and a pinned `footer`. A body that scrolls by itself, or must not, sets
 * `scrolls={false}`. Inside the stack, use `Screen`.
 */
export function Page({
  title,
  subtitle,
  onBack,
  backLabel,
  footer,
  scrolls = true,
  showsMessages = true,
  isTab,
  children,
  testID,
}) {
  const styles = useStyles();
  const {t} = useWording();
  const {top, bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.page, {paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right}]}
      testID={testID}>
      <View style={[styles.header, onBack && styles.headerWithBack]}>
        {onBack && (
          <IconButton
            look="plain"
            icon="arrow-left"
            label={backLabel ?? t('common.back')}
            onPress={onBack}
            testID="screen.back"
          />
        )}
        <View style={styles.titles}>
          <Pinned>
            <Text
              role="heading"
              aria-level={1}
              numberOfLines={3}
              size={onBack ? 'title' : 'heading'}
              tone="accent"
              style={styles.title}>
              {title}
            </Text>
            {subtitle && (
              <Text tone="muted" style={styles.title}>
                {subtitle}
              </Text>
            )}
            {showsMessages && <MessageBar shows={({isCarriedOver}) => isTab || !isCarriedOver} />}
          </Pinned>
        </View>
      </View>
      {scrolls ? <ScrollingBody>{children}</ScrollingBody> : <View style={styles.fixedBody}>{children}</View>}
      {footer && (
        <AboveKeyboard offset={{opened: bottom}} style={styles.footerFrame}>
          <View style={styles.footer}>
            <Pinned>{footer}</Pinned>
          </View>
        </AboveKeyboard>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, size, space}) => {
  const column = {width: '100%', maxWidth: size.column, alignSelf: 'center'};
  return {
    page: {flex: 1, backgroundColor: colors.page},
    header: {...column, zIndex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.l},
    headerWithBack: {paddingLeft: 0},
    titles: {
      flex: 1,
      minHeight: 60,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: space.l,
    },
    title: {flexShrink: 1},
    content: {...column, gap: space.l, padding: space.l, paddingTop: 2},
    fixedBody: {...column, flex: 1},
    footerFrame: {borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.page},
    footer: {...column, gap: space.m, paddingHorizontal: space.l, paddingVertical: space.m},
  };
});
