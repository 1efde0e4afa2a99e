import {useWording} from '../controls';
import {Editor} from '../controls/form';
import {doctorFields} from './doctorFields';

export function DoctorEditorScreen({route}) {
  const {t} = useWording();
  return <Editor kind="doctor" id={route.params?.id} title={t('codes.kind.doctor')} fields={doctorFields(t)} />;
}
