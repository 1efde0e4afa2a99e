import {useEffect, useRef, useState} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Menu, MenuOptions, MenuTrigger} from 'react-native-popup-menu';
import {IconButton, isRepeatedTouch, makeStyles, Button, useCoversScreen, useWording} from '../../controls';

const ITEMS = [
  {code: 'symptom', route: 'SymptomEditor', icon: 'human'},
  {code: 'dose', route: 'QuickDose', icon: 'pill'},
  {code: 'note', route: 'NoteEditor', icon: 'note-text-outline'},
  {code: 'appointment', route: 'AppointmentEditor', icon: 'calendar-clock'},
  {code: 'result', route: 'ResultEditor', icon: 'clipboard-text-outline'},
];

// The library's own backdrop would take a repeated touch for a wish to close. This one lies over it.
function AboveTheButton({layouts: {windowLayout, triggerLayout}, onClose, children}) {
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
        style={styles.add}
        testID="quickAdd.close"
      />
    </View>
  );
}

function CoverScreen() {
  useCoversScreen();
  return null;
}

export function QuickAddMenu({onChoose}) {
  const styles = useStyles();
  const {t} = useWording();
  const [opened, setOpened] = useState(false);
  const close = () => setOpened(false);
  function choose(route) {
    close();
    onChoose(route);
  }
  return (
    <Menu opened={opened} onBackdropPress={close} renderer={AboveTheButton} rendererProps={{onClose: close}}>
      {opened && <CoverScreen />}
      <MenuTrigger customStyles={{TriggerTouchableComponent: Anchor}}>
        <IconButton
          icon="plus"
          look="primary"
          label={t('today.quickAdd')}
          aria-expanded={opened}
          onPress={() => setOpened(true)}
          style={styles.add}
          testID="today.quickAdd"
        />
      </MenuTrigger>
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
  );
}

// The trigger only says where the menu opens. The press goes through our own button, and so through the touch guard.
const Anchor = ({children}) => children;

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
  item: {justifyContent: 'flex-start'},
  add: {backgroundColor: colors.addFill, borderColor: colors.addFill},
}));
