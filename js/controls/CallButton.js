import {Linking} from 'react-native';
import {phoneNumbersIn} from '../utilities/phoneNumbers';
import {joinFilled} from '../utilities/text';
import {Button} from './Button';
import {useWording} from './services';

/** Opens the dialler. There is a button for each number that `phone` holds, which may be none. */
export function CallButton({name, phone, testID}) {
  const {t} = useWording();
  const numbers = phoneNumbersIn(phone);
  return numbers.map(({typed, number}, index) => (
    <Button
      key={index}
      compact
      look="secondary"
      icon="phone-outline"
      label={t('doctor.call', {name: joinFilled([name, (!name || numbers.length > 1) && typed], ', ')})}
      onPress={() => Linking.openURL(`tel:${number}`)}
      failure={t('doctor.cannotCall', {phone: typed})}
      testID={testID}
    />
  ));
}
