import {useFormikContext} from 'formik';
import {Text, useJournal, useMinute, useWording} from '../../controls';
import {readFields} from '../../controls/form/fieldList';
import {previewEdit, readNearbyDoses} from '../../journal/doses/editing';
import {timesAndTextInWords} from '../../journal/doses/wording';
import {today} from '../../utilities/days';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';

/** Says, before it is saved, from when an edit holds and when the next dose is. */
export function EditPreview({id, fields}) {
  const wording = useWording();
  const {t, format} = wording;
  const {values} = useFormikContext();
  const known = useJournal(['editPreview', id, useMinute()], async journal =>
    id ? {stored: await journal.get('medication', id), doses: await readNearbyDoses(journal, id)} : {doses: []},
  );
  const preview = known && previewEdit(known.stored, readFields(fields, values, wording).record, known.doses);
  if (!preview) return null;
  const {nextSlot, waiting} = preview;
  const next = nextSlot
    ? t('medication.nextDose', {when: `${format.weekday(dayOf(nextSlot))} ${format.moment(nextSlot)}`})
    : t('medication.noNextDose');
  const stays =
    waiting && t('medication.todayStays', {plan: timesAndTextInWords(waiting, wording), day: format.day(waiting.from)});
  // Today's times name today's next dose already, and at large text sizes the form needs the room.
  const namesNext = waiting && nextSlot && dayOf(nextSlot) === today();
  return (
    <Text size="small" centered aria-live="polite" testID="medication.summary">
      {joinFilled([stays, !namesNext && next], ' ')}
    </Text>
  );
}
