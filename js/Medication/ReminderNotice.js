import {useSyncExternalStore} from 'react';
import {Banner, Button, Text, useServices, useWording} from '../controls';
import {dayOf} from '../utilities/moments';

const SETTINGS = {label: 'reminder.openSettings', action: 'openSettings'};
const REMEDIES = {
  denied: SETTINGS,
  inexact: SETTINGS,
  unasked: {label: 'reminder.allow', action: 'requestPermission'},
  failed: {label: 'common.retry', action: 'refresh'},
};

/** Says why reminders will not come, or not on time, and offers what mends it. */
export function ReminderNotice() {
  const {t} = useWording();
  const {reminders} = useServices();
  const state = useSyncExternalStore(reminders.subscribe, reminders.state);
  if (state === null || state === 'granted') return null;
  const remedy = REMEDIES[state];
  return (
    <Banner tone={remedy ? 'advice' : 'accent'} text={t(`reminder.state.${state}`)} testID="reminder.notice">
      {remedy && (
        <Button
          compact
          look="secondary"
          label={t(remedy.label)}
          onPress={() => reminders[remedy.action]()}
          testID="reminder.remedy"
        />
      )}
    </Banner>
  );
}

export function RemindersSetUntil() {
  const {t, format} = useWording();
  const {reminders} = useServices();
  const until = useSyncExternalStore(reminders.subscribe, reminders.setUntil);
  if (!until) return null;
  return (
    <Text size="small" tone="muted" centered testID="reminder.setUntil">
      {t('reminder.setUntil', {when: until === dayOf(until) ? format.day(until) : format.moment(until)})}
    </Text>
  );
}
