import {useNavigation} from '@react-navigation/native';
import {Button, Card, Row, Text, useAsk, useFeedback, useServices, useWording} from '../controls';
import {recordDose} from '../journal/doses/recording';
import {isActedOn, timeOfDose} from '../journal/doses/status';
import {formInWords} from '../journal/doses/wording';
import {joinFilled} from '../utilities/text';

const ICONS = {
  due: 'clock-outline',
  taken: 'check-circle',
  skipped: 'skip-next-circle-outline',
  missed: 'circle-outline',
};

const statusLabel = (status, t) => t(status === 'due' ? 'dose.nothingRecorded' : `codes.doseStatus.${status}`);

function statusInWords(dose, day, {t, format}) {
  if (!dose.scheduledAt) return t('dose.extra');
  if (!isActedOn(dose)) return t(`dose.status.${dose.status}`);
  const status = statusLabel(dose.status, t);
  return dose.actedAt ? t('dose.recorded', {status, when: format.momentSeenFrom(dose.actedAt, day)}) : status;
}

function DoseButtons({dose, name}) {
  const {t} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();
  const ask = useAsk();

  async function record(status) {
    const undo = await recordDose(journal, dose, status);
    feedback.say(t('dose.action', {action: statusLabel(status, t), dose: name}), {undo});
  }

  async function correct() {
    const others = ['taken', 'skipped', 'due'].filter(status => status !== (isActedOn(dose) ? dose.status : 'due'));
    const answers = others.map(value => ({value, label: statusLabel(value, t), look: 'secondary'}));
    const status = await ask({title: name, answers});
    if (status) await record(status);
  }

  const labels = label => ({label, 'aria-label': t('dose.action', {action: label, dose: name})});
  // A missed dose can be corrected, but has no Taken button: that could read as advice to catch up.
  return dose.status === 'due' ? (
    <Row wrap>
      <Button compact {...labels(statusLabel('taken', t))} onPress={() => record('taken')} testID="dose.taken" />
      <Button
        compact
        look="secondary"
        {...labels(t('dose.skip'))}
        onPress={() => record('skipped')}
        testID="dose.skip"
      />
    </Row>
  ) : (
    <Button compact look="secondary" {...labels(t('dose.change'))} onPress={correct} testID="dose.change" />
  );
}

/** A dose from `readSchedule`. Times on `day` are shown without their date. */
export function DoseCard({dose, day}) {
  const wording = useWording();
  const navigation = useNavigation();
  const {medication} = dose;
  const title = joinFilled([wording.format.momentSeenFrom(timeOfDose(dose), day), medication.name]);
  const card = {
    icon: ICONS[dose.status],
    title,
    detail: joinFilled([dose.doseText, formInWords(medication.form, wording)]),
    extra: (
      <Text bold={dose.status === 'taken'} tone={dose.status === 'taken' ? 'accent' : 'text'} testID="dose.status">
        {statusInWords(dose, day, wording)}
      </Text>
    ),
    testID: 'dose.card',
  };
  if (!dose.scheduledAt)
    return <Card {...card} onPress={() => navigation.navigate('ExtraDoseEditor', {id: dose.id})} />;
  return (
    <Card {...card}>
      <DoseButtons dose={dose} name={title} />
    </Card>
  );
}
