import {useNavigation} from '@react-navigation/native';
import {Board, Card, List, useAsk, useWording} from '../../controls';
import {ONGOING} from '../../journal/symptoms/timing';
import {momentInWords, typeInWords} from '../../journal/symptoms/wording';
import {now} from '../../utilities/moments';
import {useUndoableWrite} from './quickSaving';
import {useOpenUpdate} from './useOpenUpdate';

export function CorrectionsBoard({trail: {symptom, isOngoing}}) {
  const wording = useWording();
  const {t} = wording;
  const navigation = useNavigation();
  const ask = useAsk();
  const write = useUndoableWrite();
  const openUpdate = useOpenUpdate(symptom.id);

  async function reopen() {
    const answer = await ask({
      title: t('symptom.reopenTitle'),
      text: t('symptom.reopenText', {end: momentInWords(symptom.endedAt, symptom.endPrecision, wording)}),
      answers: [{value: 'reopen', label: t('symptom.reopen')}],
    });
    if (!answer) return;
    await write(t('symptom.savedReopened', {name: typeInWords(symptom.type, wording)}), writer =>
      writer.save('symptom', {id: symptom.id, ...ONGOING, occurrences: null, confirmedAt: now()}),
    );
  }

  return (
    <Board title={t('symptom.corrections')}>
      <List>
        <Card
          icon="calendar-plus"
          title={t('symptom.addUpdate')}
          onPress={() => openUpdate({isEarlier: true})}
          testID="trail.addUpdate"
        />
        {!isOngoing && <Card icon="restore" title={t('symptom.reopen')} onPress={reopen} testID="trail.reopen" />}
        <Card
          icon="pencil-outline"
          title={t(isOngoing ? 'symptom.correctStart' : 'symptom.correctStartOrEnd')}
          detail={t('symptom.correctHint')}
          onPress={() => navigation.navigate('SymptomEditor', {id: symptom.id, returns: true})}
          testID="trail.correct"
        />
      </List>
    </Board>
  );
}
