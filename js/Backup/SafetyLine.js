import {useNavigation} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {Button, Column, Row, Text, useJournal, useServices, useSettings, useToday, useWording} from '../controls';
import {DAYS_WITHOUT_COPY, lacksCopy} from '../journal/copies';
import {DAY_MINUTES, dayOf, minutesBetween, now} from '../utilities/moments';

/** The most pressing thing to say, as `{text, dismissal}`, where the dismissal is `{label, settings()}`. */
function useNotice() {
  const {t, format} = useWording();
  const {sync} = useServices();
  const settings = useSettings();
  const today = useToday();
  const {syncOn, syncPausedAt} = settings;
  // Only once this launch has failed too: the cause may be long gone.
  const pausedFor = useSyncExternalStore(
    sync.subscribe,
    () => syncOn && syncPausedAt && minutesBetween(syncPausedAt, now()) > DAY_MINUTES && sync.status().reason,
  );
  const hasNoCopy = useJournal(
    ['lacksCopy', settings, today],
    journal => !syncOn && lacksCopy(journal, settings, today),
  );

  const lost = ['syncLost', 'healthLost', 'calendarLost'].find(key => settings[key]);
  if (lost) return {text: t(`safety.${lost}`), dismissal: {label: t('safety.seen'), settings: () => ({[lost]: false})}};
  if (pausedFor) {
    return {text: t('safety.paused', {day: format.day(dayOf(syncPausedAt)), reason: t(`sync.reason.${pausedFor}`)})};
  }
  if (!hasNoCopy) return null;
  const days = {days: DAYS_WITHOUT_COPY};
  return {
    text: t('safety.noCopy', days),
    dismissal: {label: t('safety.putOff', days), settings: () => ({copyPutOffAt: now()})},
  };
}

/** For the foot of Today: says when the journal has no copy, or a feature has stopped. Mostly it shows nothing. */
export function SafetyLine() {
  const {t} = useWording();
  const {settings} = useServices();
  const navigation = useNavigation();
  const {text, dismissal} = useNotice() ?? {};
  if (!text) return null;
  return (
    <Column>
      <Text size="small" tone="muted" centered testID="safety.line">
        {text}
      </Text>
      <Row wrap>
        <Button
          compact
          look="secondary"
          label={t('more.settings')}
          onPress={() => navigation.navigate('Settings')}
          testID="safety.settings"
        />
        {dismissal && (
          <Button
            compact
            look="secondary"
            label={dismissal.label}
            onPress={() => settings.set(dismissal.settings())}
            testID="safety.dismiss"
          />
        )}
      </Row>
    </Column>
  );
}
