import {ChoiceTiles, useWording} from '../../controls';
import {useDoctors} from '../../Doctor/useDoctors';

// No record's id has a star in it.
export const NEW_DOCTOR = '*new';
const NO_DOCTOR = '*none';

/** `value` is a doctor's id, NEW_DOCTOR or null. */
export function DoctorInput({value, onChange, label, testID}) {
  const {t} = useWording();
  const doctors = useDoctors();
  if (!doctors) return null;
  const options = [
    ...doctors.map(({id, name, specialty}) => ({value: id, label: name, caption: specialty})),
    {value: NO_DOCTOR, label: t('appointment.noDoctor'), testID: `${testID}.none`},
    {value: NEW_DOCTOR, label: t('appointment.newDoctor'), testID: `${testID}.new`},
  ];
  return (
    <ChoiceTiles
      label={label}
      options={options}
      value={options.some(option => option.value === value) ? value : NO_DOCTOR}
      onChange={chosen => onChange(chosen === NO_DOCTOR ? null : chosen)}
      tileWidth={140}
      testID={testID}
    />
  );
}
