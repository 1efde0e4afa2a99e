import {Board, Toggle, useWording} from '../../controls';
import {Field, Fields, useFormValue} from '../../controls/form';
import {today} from '../../utilities/days';
import {circumstancesField} from '../CircumstanceTiles';
import {DoctorAdvice} from '../DoctorAdvice';

export const moreFields = t => [
  circumstancesField(t),
  {name: 'note', type: 'longText', label: t('common.optionalNote')},
];

export function MoreBoard() {
  const {t} = useWording();
  const mark = useFormValue('isNewOrWorse');
  const told = useFormValue('toldDoctorOn');
  const toldField = {name: 'toldDoctorOn', type: 'day', label: t('symptom.toldLabel'), clearable: true};
  return (
    <Board title={t('symptom.more')}>
      <Toggle label={t('symptom.newOrWorse')} value={mark.value} onChange={mark.onChange} testID="symptom.newOrWorse" />
      {mark.value &&
        (told.value ? <Field field={toldField} /> : <DoctorAdvice onTold={() => told.onChange(today())} />)}
      <Fields fields={moreFields(t)} />
    </Board>
  );
}
