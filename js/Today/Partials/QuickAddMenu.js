import {useEffect, useRef, useState} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {Menu, MenuOptions, MenuProvider, MenuTrigger} from 'react-native-popup-menu';
import {useBackButton} from '../../../src/components/BackButton';
import {IconButton, isRepeatedTouch, makeStyles, Button, useCoversScreen, useWording} from '../../controls';

const ITEMS = [
  {code: 'symptom', route: 'SymptomEditor', icon: 'human'},
  {code: 'dose', route: 'QuickDose', icon: 'pill'},
  {code: 'note', route: 'NoteEditor', icon: 'note-text-outline'},
  {code: 'appointment', route: 'AppointmentEditor', icon: 'calendar-clock'},
  {code: 'result', route: 'ResultEditor', icon: 'clipboard-text-outline'},
];

// The library's own backdrop would take a repeated touch for a wish to close. This one lies over it.
function AboveTheButton({layouts: {windowLayout, triggerLayout}, buttonStyle, onClose, children}) {
  const styles = useStyles();
  const {t} = useWording();
  const dialog = useRef(null);
  useEffect(() => void dialog.current.focus(), []);
  const corner = {
    paddingRight: windowLayout.width - triggerLayout.x - triggerLayout.width,
    paddingBottom: Math.max(0, windowLayout.height - triggerLayout.y - triggerLayout.height),
  };
  return (
    <View
      ref={dialog}
      role="dialog"
      tabIndex={-1}
      aria-modal
      aria-label={t('today.quickAdd')}
      onKeyDown={event => event.key === 'Escape' && onClose()}
      style={[StyleSheet.absoluteFill, styles.window, corner]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={event => isRepeatedTouch(event, 'backdrop') || onClose()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <ScrollView style={styles.list}>{children}</ScrollView>
      <IconButton
        icon="close"
        look="primary"
        label={t('common.close')}
        onPress={onClose}
        style={buttonStyle}
        testID="quickAdd.close"
      />
    </View>
  );
}

/** Open for as long as it is mounted, above the button that lies at `place`. It brings its own provider, and so loads on demand. */
export function QuickAddMenu({place, buttonStyle, onChoose, onClose}) {
  const styles = useStyles();
  const {t} = useWording();
  const [isPlaced, setPlaced] = useState(false);
  useCoversScreen();
  useBackButton(onClose);
  function choose(route) {
    onClose();
    onChoose(route);
  }
  return (
    <Portal>
      <MenuProvider skipInstanceCheck customStyles={{safeArea: styles.wholeWindow}}>
        <Menu
          opened={isPlaced}
          style={[styles.anchor, place]}
          renderer={AboveTheButton}
          rendererProps={{buttonStyle, onClose}}>
          <MenuTrigger
            customStyles={{TriggerTouchableComponent: Anchor, triggerOuterWrapper: StyleSheet.absoluteFill}}
            onLayout={() => setPlaced(true)}
            style={StyleSheet.absoluteFill}
          />
          <MenuOptions customStyles={{optionsWrapper: styles.items}}>
            {ITEMS.map(({code, route, icon}) => (
              <Button
                key={code}
                look="secondary"
                icon={icon}
                label={t(`quickAdd.${code}`)}
                onPress={() => choose(route)}
                style={styles.item}
                testID={`quickAdd.${code}`}
              />
            ))}
          </MenuOptions>
        </Menu>
      </MenuProvider>
    </Portal>
  );
}

// The press went through our own button, and so through the touch guard. The trigger only says where the menu opens.
const Anchor = ({children}) => (
  <View style={StyleSheet.absoluteFill} testID="quickAdd.anchor">
    {children}
  </View>
);

const useStyles = makeStyles(({colors, space}) => ({
  window: {
    outlineWidth: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.l,
    paddingTop: 64,
    paddingLeft: space.l,
  },
  backdrop: {backgroundColor: colors.backdrop},
  list: {flexGrow: 0, minWidth: 230, maxWidth: '100%'},
  items: {gap: space.m},
  // In the dark, the dimmed buttons behind the menu have the colour of its own.
  item: {justifyContent: 'flex-start', borderColor: colors.outline},
  wholeWindow: {paddingTop: 0, paddingBottom: 0},
  anchor: {position: 'absolute'},
}));
