import {Board, Toggle, useWording} from '../../controls';
import {Fields, useFormValue} from '../../controls/form';
import {DoctorAdvice} from '../DoctorAdvice';

export function MoreBoard({fields}) {
  const {t} = useWording();
  const {value, onChange} = useFormValue('isNewOrWorse');
  return (
    <Board title={t('symptom.more')}>
      <Toggle label={t('symptom.newOrWorse')} value={value} onChange={onChange} testID="symptom.newOrWorse" />
      {value && <DoctorAdvice />}
      <Fields fields={fields} />
    </Board>
  );
}
