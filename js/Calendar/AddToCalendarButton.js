import {Button, useAsk, useFeedback, useServices, useSettings, useWording} from '../controls';
import {readMoment, useFormValue} from '../controls/form';

function AllowedButton({id}) {
  const {t} = useWording();
  const {calendar, journal} = useServices();
  const feedback = useFeedback();
  const ask = useAsk();
  // Taken from the form and not from the record, so that the calendar gets what the user sees.
  const {value: startsAt} = readMoment(useFormValue('startsAt').value);
  const {value: location} = useFormValue('location');

  const askToAddAgain = () =>
    ask({
      title: t('calendar.again.title'),
      text: t('calendar.again.text'),
      answers: [{value: 'addAgain', label: t('calendar.again.add')}],
    });

  async function add() {
    if (!startsAt) return feedback.fail(t('problem.dayAndTime'));
    if ((await journal.get('appointment', id)).calendarEventId && !(await askToAddAgain())) return;
    const calendarEventId = await calendar.addEvent({startsAt, location});
    if (!calendarEventId) return;
    await journal.save('appointment', {id, calendarEventId}).then(
      () => feedback.say(t('calendar.added')),
      () => feedback.fail(t('calendar.addedButNotNoted')),
    );
  }

  return (
    <Button
      look="secondary"
      icon="calendar-plus"
      label={t('calendar.add')}
      onPress={add}
      failure={t('calendar.notAdded')}
      testID="appointment.addToCalendar"
    />
  );
}

/** For the editor of the saved appointment `id`. It shows only while the switch is on. */
export const AddToCalendarButton = ({id}) => (useSettings().calendarOn ? <AllowedButton id={id} /> : null);
