import {useState} from 'react';
import {Board, ClockInput, Labelled, Toggle, useFeedback, useServices, useSettings, useWording} from '../controls';
import {reminderSettings} from '../services/reminders';
import {ReminderNotice} from './ReminderNotice';

export function ReminderDefaultsBoard() {
  const {t} = useWording();
  const {settings, reminders} = useServices();
  const feedback = useFeedback();
  const {remindByDefault, defaultDoseTime, fullNames} = reminderSettings(useSettings());
  const [typedTime, setTypedTime] = useState(defaultDoseTime);

  function changeTime(time) {
    setTypedTime(time);
    // A browser reports a half-typed time as empty.
    if (time) settings.set({defaultDoseTime: time}).catch(() => feedback.fail(t('common.notSaved')));
  }

  return (
    <Board title={t('reminder.settings')}>
      <Toggle
        label={t('reminder.byDefault')}
        value={remindByDefault}
        onChange={value => settings.set({remindByDefault: value})}
        testID="reminder.byDefault"
      />
      <Labelled label={t('reminder.defaultTime')}>
        <ClockInput
          label={t('reminder.defaultTime')}
          value={typedTime}
          onChange={changeTime}
          testID="reminder.defaultTime"
        />
      </Labelled>
      <Toggle
        label={t('reminder.fullNames')}
        hint={t('reminder.fullNamesHint')}
        value={fullNames}
        onChange={reminders.showFullNames}
        testID="reminder.fullNames"
      />
      <ReminderNotice />
    </Board>
  );
}
