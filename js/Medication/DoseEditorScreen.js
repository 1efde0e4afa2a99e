import {Board, Text, useJournal, useWording, WaitingScreen} from '../controls';
import {Editor, Fields, typedMoment} from '../controls/form';
import {openDose} from '../journal/doses/matching';
import {isActedOn} from '../journal/doses/status';
import {readMedication} from '../journal/doses/stored';
import {slotInWords} from '../journal/doses/wording';
import {futureProblem} from '../journal/fields';
import {doseTextField} from './Partials/doseTextField';

const NOTHING = 'missed';

/** Corrects what was recorded of a scheduled dose, or records one that was missed. */
export function DoseEditorScreen({route}) {
  const {medicationId, slot} = route.params;
  const wording = useWording();
  const {t} = wording;
  const known = useJournal(['doseEditor', medicationId, slot], async journal => {
    const medication = await readMedication(journal, medicationId);
    const planned = medication && openDose(medication, {slot});
    return planned && {name: medication.name, planned, stored: await journal.get('doseEvent', planned.id)};
  });
  if (!known) return <WaitingScreen title={t('codes.kind.doseEvent')} isDeleted={known === null} />;

  const {name, planned, stored} = known;
  const shown = {actedAt: stored?.actedAt ?? planned.scheduledAt, doseText: stored?.doseText ?? planned.doseText};
  const options = [
    ...['taken', 'skipped'].map(value => ({value, label: t(`codes.doseStatus.${value}`)})),
    {value: NOTHING, label: t('dose.nothingRecorded')},
  ];
  const fields = [
    {name: 'status', type: 'choice', label: t('dose.whatHappened'), options},
    {name: 'actedAt', type: 'moment', label: t('dose.when'), when: isActedOn},
    {...doseTextField(t), hint: undefined, when: isActedOn},
  ];
  async function save(writer, dose) {
    if (isActedOn(dose)) await writer.save('doseEvent', dose);
    else if (stored && isActedOn(stored)) await writer.remove('doseEvent', stored.id);
  }
  return (
    <Editor
      kind="doseEvent"
      id={planned.id}
      title={name}
      defaults={{...planned, status: NOTHING}}
      fields={fields}
      toValues={() => ({...shown, actedAt: typedMoment(shown.actedAt)})}
      check={({actedAt}) => ({actedAt: futureProblem(actedAt)})}
      save={save}
      keepsUp
      deletable={stored?.status === NOTHING}
      testID="doseEditor">
      <Board>
        <Text tone="muted">{t('dose.plannedFor', {when: slotInWords(slot, wording)})}</Text>
        <Fields fields={fields} />
      </Board>
    </Editor>
  );
}
