import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {Button, Screen, useJournal, useRemove, useWording} from '../controls';
import {readTrail} from '../journal/symptoms/readTrails';
import {typeInWords} from '../journal/symptoms/wording';
import {CorrectionsBoard} from './Partials/CorrectionsBoard';
import {StateBoard} from './Partials/StateBoard';
import {CHARTED, TrailBoard} from './Partials/TrailBoard';

const SHOWN_AT_FIRST = 4;
const SHOWN_WITH_MORE = 20;

/** One symptom over time. Updating it comes first, and correcting its entry is a step of its own. */
export function SymptomTrailScreen({route, navigation}) {
  const wording = useWording();
  const remove = useRemove();
  const {id} = route.params;
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const read = useJournal(['trailPage', id, shown], async journal => ({
    shown,
    trail: await readTrail(journal, id, Math.max(CHARTED, shown)),
  }));
  const isGone = useIsFocused() && read?.trail === null;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);
  if (!read?.trail) return <Screen title={wording.t('codes.kind.symptom')} />;

  return (
    <Screen title={typeInWords(read.trail.symptom.type, wording)} testID="trail.screen">
      <StateBoard trail={read.trail} />
      <TrailBoard {...read} onShowEarlier={() => setShown(shown + SHOWN_WITH_MORE)} />
      <CorrectionsBoard trail={read.trail} />
      <Button
        look="danger"
        icon="delete-outline"
        label={wording.t('common.delete')}
        onPress={() => remove('symptom', read.trail.symptom)}
        style={{alignSelf: 'flex-start'}}
        testID="symptom.delete"
      />
    </Screen>
  );
}
