import {CIRCUMSTANCES} from '../codes/circumstances';
import {codeOptions, openTab, Screen, Text, useJournal, useWording} from '../controls';
import {Editor} from '../controls/form';
import {readTrail} from '../journal/symptoms/readTrails';
import {readOwnTypes} from '../journal/symptoms/habits';
import {timingProblems} from '../journal/symptoms/timing';
import {spanInWords} from '../journal/symptoms/wording';
import {TrailBoard} from './Partials/TrailBoard';
import {DurationBoard} from './Partials/DurationBoard';
import {IntensityBoard} from './Partials/IntensityBoard';
import {MoreBoard} from './Partials/MoreBoard';
import {SummaryLine} from './Partials/SummaryLine';
import {WhatBoard} from './Partials/WhatBoard';
import {WhenBoard} from './Partials/WhenBoard';
import {WhereBoard} from './Partials/WhereBoard';
import {OBSERVATION_FIELDS, readTiming, readType, symptomRecord, symptomValues} from './symptomForm';

export function SymptomEditorScreen({route, navigation}) {
  const wording = useWording();
  const {t} = wording;
  const {id, returns} = route.params ?? {};
  const loaded = useJournal(['symptomEditor', id], journal =>
    Promise.all([readOwnTypes(journal), id && readTrail(journal, id)]),
  );
  const title = t(id ? 'codes.kind.symptom' : 'symptom.new');
  if (!loaded) return <Screen title={title} />;

  const [ownTypes, trail] = loaded;
  const updates = trail?.observations.slice(1) ?? [];
  const trailBoard = trail && <TrailBoard trail={trail} />;
  const moreFields = [
    {
      name: 'circumstances',
      type: 'choices',
      label: t('symptom.circumstances'),
      options: codeOptions('circumstance', CIRCUMSTANCES, t),
    },
    {name: 'note', type: 'longText', label: t('common.optionalNote')},
  ];
  function check(record) {
    const {start, end} = timingProblems(record, updates);
    return {start, duration: end};
  }
  function summaryParts(values) {
    const {timing} = readTiming(values, wording);
    return {type: readType(values.type, ownTypes, wording), time: timing && spanInWords(timing, wording)};
  }

  return (
    <Editor
      kind="symptom"
      id={id}
      title={title}
      fields={[...OBSERVATION_FIELDS, ...moreFields]}
      toValues={symptomValues}
      toRecord={(values, fieldsRead) => symptomRecord(values, fieldsRead, ownTypes, wording)}
      check={check}
      summary={<SummaryLine partsOf={summaryParts} isStartOnly={updates.length > 0} />}
      onSaved={returns ? undefined : () => openTab(navigation, 'Timeline')}>
      {updates.length > 0 && (
        <>
          {trailBoard}
          <Text tone="muted" centered>
            {t('symptom.correctsTheStart')}
          </Text>
        </>
      )}
      <WhereBoard />
      <WhatBoard ownTypes={ownTypes} />
      <IntensityBoard />
      <WhenBoard />
      <DurationBoard />
      <MoreBoard fields={moreFields} />
      {updates.length === 0 && trailBoard}
    </Editor>
  );
}
