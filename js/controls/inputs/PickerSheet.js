import {Button} from '../Button';
import {useWording} from '../services';
import {Sheet} from '../Sheet';

/** Holds a picker that has no dialog of its own, as the wheels on iOS. */
export function PickerSheet({title, onChoose, onCancel, children}) {
  const {t} = useWording();
  return (
    <Sheet title={title} onClose={onCancel}>
      {children}
      <Button label={t('common.choose')} onPress={onChoose} testID="picker.choose" />
    </Sheet>
  );
}
