import {Board, useJournal, useWording, WaitingScreen} from '../controls';
import {Editor, Field, readMoment} from '../controls/form';
import {readTrail} from '../journal/symptoms/readTrails';
import {updateTimeProblem} from '../journal/symptoms/timing';
import {today} from '../utilities/days';
import {now} from '../utilities/moments';
import {IntensityBoard} from './Partials/IntensityBoard';
import {MoreBoard, moreFields} from './Partials/MoreBoard';
import {SummaryLine} from './Partials/SummaryLine';
import {TrailLink} from './Partials/TrailLink';
import {WhereBoard} from './Partials/WhereBoard';
import {OBSERVATION_FIELDS} from './symptomForm';

export function SymptomUpdateEditorScreen({route}) {
  const {t, format} = useWording();
  const {id, symptomId, isEarlier, isNewOrWorse, circumstances} = route.params;
  const trail = useJournal(['trail', symptomId], journal => readTrail(journal, symptomId));
  if (!trail) return <WaitingScreen title={t('symptom.update')} isDeleted={trail === null} />;

  const {symptom, last} = trail;
  const timeField = {name: 'at', type: 'moment', label: t('symptom.whenRated')};
  const timeBoard = (
    <Board>
      <Field field={timeField} />
    </Board>
  );
  function summaryParts(values) {
    const {value: at} = readMoment(values.at);
    return {type: symptom.type, time: at && format.momentSeenFrom(at, today())};
  }

  return (
    <Editor
      kind="symptomUpdate"
      id={id}
      draftName={symptomId}
      title={t('symptom.update')}
      defaults={{symptomId, at: symptom.endedAt ?? now(), regions: last.regions, isNewOrWorse, circumstances}}
      fields={[timeField, ...OBSERVATION_FIELDS, ...moreFields(t)]}
      check={({at}) => ({at: updateTimeProblem(at, symptom)})}
      summary={<SummaryLine partsOf={summaryParts} />}
      testID="symptom">
      {id && <TrailLink symptom={symptom} />}
      {isEarlier && timeBoard}
      <WhereBoard />
      <IntensityBoard type={symptom.type} />
      {!isEarlier && timeBoard}
      <MoreBoard />
    </Editor>
  );
}
