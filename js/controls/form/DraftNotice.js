import {useFormikContext} from 'formik';
import {useState} from 'react';
import {today} from '../../utilities/days';
import {now} from '../../utilities/moments';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {useWording} from '../services';
import {useToday} from '../useToday';
import {typedMoment} from './typedMoment';

/** A new record is dated by its first day or moment that has a default. */
export function datingOf(fields, defaults) {
  const {name, type} = fields.find(field => ['day', 'moment'].includes(field.type) && defaults[field.name]) ?? {};
  if (!name) return null;
  return type === 'day'
    ? {dayOf: values => values[name], asToday: () => ({[name]: today()})}
    : {dayOf: values => values[name].day, asToday: () => ({[name]: typedMoment(now())})};
}

/** Says that this is a draft. One that was begun on an earlier day, and is dated then, can be moved to today. */
export function DraftNotice({isResumed, begunOn, dating}) {
  const {t, format} = useWording();
  const {values, setValues} = useFormikContext();
  const currentDay = useToday();
  const day = dating?.dayOf(values);
  // Once shown, it stays: nothing moves under the finger.
  const [isOld, setIsOld] = useState(false);
  if (!isOld && begunOn !== currentDay && day && day < currentDay) setIsOld(true);

  if (!isOld || !day) return isResumed && <Banner text={t('editor.resumed')} />;
  return (
    <Banner tone="advice" text={t('editor.begunEarlier', {day: format.day(day)})} testID="editor.begunEarlier">
      <Button
        compact
        look="secondary"
        label={t('editor.useToday')}
        disabled={day === currentDay}
        onPress={() => void setValues({...values, ...dating.asToday(values)})}
        testID="editor.useToday"
      />
    </Banner>
  );
}
