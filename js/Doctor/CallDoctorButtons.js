import {CallButton} from '../controls/CallButton';
import {useDoctors} from './useDoctors';

/** One button for each doctor who has a phone number. */
export const CallDoctorButtons = () =>
  useDoctors()?.map(({id, name, phone}) => <CallButton key={id} name={name} phone={phone} testID="doctor.call" />);
