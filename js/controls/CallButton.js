import {Linking} from 'react-native';
import {dialable} from '../utilities/phoneNumbers';
import {Button} from './Button';
import {useWording} from './services';

/** Opens the dialler. Shows nothing if `phone` holds no number. */
export function CallButton({name, phone, testID}) {
  const {t} = useWording();
  const number = dialable(phone);
  if (!number) return null;
  return (
    <Button
      compact
      look="secondary"
      icon="phone-outline"
      label={t('doctor.call', {name})}
      onPress={() => Linking.openURL(`tel:${number}`)}
      failure={t('doctor.cannotCall', {phone})}
      testID={testID}
    />
  );
}
