import {Screen, useJournal, useWording} from '../controls';
import {Editor, readMoment} from '../controls/form';
import {readTrail} from '../journal/symptoms/readTrails';
import {updateTimeProblem} from '../journal/symptoms/timing';
import {typeInWords} from '../journal/symptoms/wording';
import {today} from '../utilities/days';
import {now} from '../utilities/moments';
import {IntensityBoard} from './Partials/IntensityBoard';
import {MoreBoard} from './Partials/MoreBoard';
import {SummaryLine} from './Partials/SummaryLine';
import {WhereBoard} from './Partials/WhereBoard';
import {OBSERVATION_FIELDS} from './symptomForm';

export function SymptomUpdateEditorScreen({route}) {
  const wording = useWording();
  const {t, format} = wording;
  const {id, symptomId, isNewOrWorse} = route.params;
  const trail = useJournal(['trail', symptomId], journal => readTrail(journal, symptomId));
  if (!trail) return <Screen title={t('codes.kind.symptomUpdate')} />;

  const {symptom, last} = trail;
  const moreFields = [
    {name: 'at', type: 'moment', label: t('note.at')},
    {name: 'note', type: 'longText', label: t('common.optionalNote')},
  ];
  function summaryParts(values) {
    const {value: at} = readMoment(values.at);
    return {type: symptom.type, time: at && format.momentSeenFrom(at, today())};
  }

  return (
    <Editor
      kind="symptomUpdate"
      id={id}
      draftName={symptomId}
      title={t('symptom.updateOf', {type: typeInWords(symptom.type, wording)})}
      defaults={{symptomId, at: now(), regions: last.regions, isNewOrWorse}}
      fields={[...OBSERVATION_FIELDS, ...moreFields]}
      check={({at}) => ({at: updateTimeProblem(at, symptom)})}
      summary={<SummaryLine partsOf={summaryParts} />}
      testID="symptom">
      <WhereBoard />
      <IntensityBoard />
      <MoreBoard fields={moreFields} />
    </Editor>
  );
}
