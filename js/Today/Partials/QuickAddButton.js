import {useRef, useState} from 'react';
import {IconButton, useTheme, useWording} from '../../controls';
import {deferred, usePreloaded} from '../../controls/deferred';

const QuickAddMenu = deferred(() => import('./QuickAddMenu'), 'QuickAddMenu');

export function QuickAddButton({onChoose}) {
  const {t} = useWording();
  const {colors} = useTheme();
  const button = useRef(null);
  const [isOpen, setOpen] = useState(false);
  const [place, setPlace] = useState(null);
  usePreloaded(QuickAddMenu);
  function open() {
    button.current.measureInWindow((left, top, width, height) => setPlace({left, top, width, height}));
    setOpen(true);
  }
  const orange = {backgroundColor: colors.addFill, borderColor: colors.addFill};
  return (
    <>
      <IconButton
        ref={button}
        icon="plus"
        look="primary"
        label={t('today.quickAdd')}
        aria-expanded={isOpen}
        onPress={open}
        style={orange}
        testID="today.quickAdd"
      />
      {isOpen && <QuickAddMenu place={place} buttonStyle={orange} onChoose={onChoose} onClose={() => setOpen(false)} />}
    </>
  );
}
