import {Linking} from 'react-native';
import {Button, useWording} from '../controls';
import {dialable} from '../utilities/phoneNumbers';
import {useDoctors} from './useDoctors';

/** One button for each doctor who has a phone number. It opens the dialler, where the user starts the call. */
export function CallDoctorButtons() {
  const {t} = useWording();
  const doctors = useDoctors() ?? [];
  return doctors
    .filter(({phone}) => dialable(phone))
    .map(({id, name, phone}) => (
      <Button
        key={id}
        compact
        look="secondary"
        icon="phone-outline"
        label={t('doctor.call', {name})}
        onPress={() => Linking.openURL(`tel:${dialable(phone)}`)}
        failure={t('doctor.cannotCall', {phone})}
        testID="doctor.call"
      />
    ));
}
