import {useState} from 'react';
import {Board, ClockInput, Labelled, Toggle, useFeedback, useServices, useSettings, useWording} from '../controls';
import {ReminderNotice} from './ReminderNotice';

function TimeSetting({name, label, testID}) {
  const {t} = useWording();
  const {reminders} = useServices();
  const feedback = useFeedback();
  const [typed, setTyped] = useState(useSettings()[name]);

  function change(time) {
    setTyped(time);
    // A browser reports a half-typed time as empty.
    if (time) reminders.configure({[name]: time}).catch(() => feedback.fail(t('common.notSaved')));
  }
  return (
    <Labelled label={label}>
      <ClockInput label={label} value={typed} onChange={change} testID={testID} />
    </Labelled>
  );
}

export function ReminderDefaultsBoard() {
  const {t} = useWording();
  const {reminders} = useServices();
  const {remindByDefault, fullNames, checkInReminderOn} = useSettings();

  async function remindOfCheckIn(isOn) {
    await reminders.configure({checkInReminderOn: isOn});
    if (isOn) reminders.requestPermission();
  }
  return (
    <Board title={t('reminder.settings')}>
      <Toggle
        label={t('reminder.byDefault')}
        value={remindByDefault}
        onChange={value => reminders.configure({remindByDefault: value})}
        testID="reminder.byDefault"
      />
      <TimeSetting name="defaultDoseTime" label={t('reminder.defaultTime')} testID="reminder.defaultTime" />
      <Toggle
        label={t('reminder.fullNames')}
        hint={t('reminder.fullNamesHint')}
        value={fullNames}
        onChange={value => reminders.configure({fullNames: value})}
        testID="reminder.fullNames"
      />
      <Toggle
        label={t('reminder.checkIn')}
        hint={t('reminder.checkInHint')}
        value={checkInReminderOn}
        onChange={remindOfCheckIn}
        testID="reminder.checkIn"
      />
      {checkInReminderOn && (
        <TimeSetting name="checkInReminderTime" label={t('reminder.checkInTime')} testID="reminder.checkInTime" />
      )}
      <ReminderNotice />
    </Board>
  );
}
