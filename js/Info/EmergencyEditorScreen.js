import {useWording} from '../controls';
import {Editor} from '../controls/form';
import {EMERGENCY_INFO_ID} from '../journal/kinds/emergencyInfo';

export function EmergencyEditorScreen() {
  const {t} = useWording();
  return (
    <Editor
      kind="emergencyInfo"
      id={EMERGENCY_INFO_ID}
      title={t('codes.kind.emergencyInfo')}
      fields={[
        {name: 'diagnosisText', type: 'longText', label: t('emergency.diagnosis')},
        {name: 'allergies', type: 'longText', label: t('emergency.allergies')},
        {name: 'contactName', label: t('emergency.contactName')},
        {name: 'contactPhone', label: t('emergency.contactPhone'), inputMode: 'tel'},
        {
          name: 'showOnLockScreen',
          type: 'toggle',
          label: t('emergency.showOnLockScreen'),
          hint: t('emergency.lockScreenHint'),
        },
      ]}
      deletable={false}
    />
  );
}
