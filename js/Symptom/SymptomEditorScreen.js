import {useRef} from 'react';
import {openTab, Screen, useFeedback, useJournal, useWording} from '../controls';
import {BelowTheFold} from '../controls/BelowTheFold';
import {Editor} from '../controls/form';
import {readHabits, readOwnTypes} from '../journal/symptoms/habits';
import {readTrail} from '../journal/symptoms/readTrails';
import {timingProblems} from '../journal/symptoms/timing';
import {isLasting} from '../journal/symptoms/trails';
import {spanInWords} from '../journal/symptoms/wording';
import {now} from '../utilities/moments';
import {DurationBoard} from './Partials/DurationBoard';
import {IntensityBoard} from './Partials/IntensityBoard';
import {LikelyTypes} from './Partials/LikelyTypes';
import {MoreBoard, moreFields} from './Partials/MoreBoard';
import {savedInWords} from './Partials/quickSaving';
import {SummaryLine} from './Partials/SummaryLine';
import {TrailLink} from './Partials/TrailLink';
import {WhatBoard} from './Partials/WhatBoard';
import {WhenBoard} from './Partials/WhenBoard';
import {WhereBoard} from './Partials/WhereBoard';
import {countOf, ENTRY_FIELDS, keptForAnother, readType, symptomRecord, symptomValues} from './symptomForm';
import {DRAFT_DATING, readTiming} from './timingForm';

export function SymptomEditorScreen({route, navigation}) {
  const wording = useWording();
  const {t} = wording;
  const feedback = useFeedback();
  const isQuick = useRef(false);
  const {id, returns} = route.params ?? {};
  const loaded = useJournal(['symptomEditor', id], async journal => {
    const [ownTypes, found] = await Promise.all([
      readOwnTypes(journal),
      id ? readTrail(journal, id) : readHabits(journal),
    ]);
    return {ownTypes, [id ? 'trail' : 'habits']: found};
  });
  if (!loaded) return <Screen title={t(id ? 'codes.kind.symptom' : 'symptom.new')} />;

  const {ownTypes, habits, trail} = loaded;
  const correctsStart = trail && isLasting(trail.symptom);
  function check(record) {
    const {start, end, rated} = timingProblems(record, trail?.observations);
    return {start, duration: end, rated};
  }
  function summaryParts(values) {
    const {timing} = readTiming(values, wording);
    const type = readType(values.type, ownTypes, wording);
    return {
      type,
      ratedAt: timing?.ratedAt,
      time: timing && spanInWords({...timing, type, occurrences: countOf(values)}, wording),
    };
  }
  function save(writer, record) {
    const reopens = trail && !trail.isOngoing && record.endedAt === null;
    return writer.save('symptom', {...record, ...(reopens && {confirmedAt: now()})});
  }
  function saveQuickly(saveValues, values) {
    isQuick.current = true;
    return saveValues(values).finally(() => (isQuick.current = false));
  }
  function leave(saved, undo) {
    if (isQuick.current) feedback.say(savedInWords(saved.type, saved.intensity, wording), {undo});
    if (returns) navigation.goBack();
    else openTab(navigation, 'Timeline');
  }

  return (
    <Editor
      kind="symptom"
      id={id}
      title={t(correctsStart ? 'symptom.howItBegan' : id ? 'codes.kind.symptom' : 'symptom.new')}
      fields={[...ENTRY_FIELDS, ...moreFields(t)]}
      toValues={symptomValues}
      toRecord={(values, fieldsRead) => symptomRecord(values, fieldsRead, ownTypes, wording)}
      check={check}
      dating={DRAFT_DATING}
      addAnother={{label: t('symptom.saveAndAdd'), keep: keptForAnother}}
      summary={<SummaryLine partsOf={summaryParts} />}
      footer={(saveButton, saveValues) => (
        <LikelyTypes habits={habits} ownTypes={ownTypes} onQuickSave={values => saveQuickly(saveValues, values)}>
          {saveButton}
        </LikelyTypes>
      )}
      save={save}
      onSaved={leave}>
      <WhereBoard />
      <BelowTheFold>
        <WhatBoard ownTypes={ownTypes} />
        <IntensityBoard />
        <WhenBoard isStored={Boolean(id)} />
        <DurationBoard />
        <MoreBoard />
        {trail && !correctsStart && <TrailLink symptom={trail.symptom} />}
      </BelowTheFold>
    </Editor>
  );
}
