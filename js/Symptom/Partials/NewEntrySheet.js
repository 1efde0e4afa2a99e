import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Row, Tile, useMinute, useTheme, useWording} from '../../controls';
import {circumstancesInWords} from '../../journal/symptoms/circumstances';
import {durationInWords, spanInWords} from '../../journal/symptoms/wording';
import {capitalized} from '../../utilities/text';
import {countOf, mayRecur, withType} from '../symptomForm';
import {isStillNow, readTiming, startingNow, withDuration} from '../timingForm';
import {OccurrenceTiles} from './OccurrenceTiles';
import {RatingSheet} from './RatingSheet';

const LENGTHS = ['ongoing', 0, 5, 30, 60];
const ROOM_FOR_ALL_LENGTHS = 320;

/** Finishes a new entry of `type`. It works on a copy of the `form`'s values, so that closing it changes nothing. */
export function NewEntrySheet({type, form, onSave, onGoOn, onClose}) {
  const wording = useWording();
  const {t} = wording;
  const {boardWidth} = useTheme();
  const [chosen, setChosen] = useState(() => ({...form, ...withType(form, type)}));
  const [followsClock] = useState(() => isStillNow(form.start) && !form.start.isKept);
  useMinute();
  const valuesNow = () => (followsClock ? {...chosen, start: startingNow()} : chosen);
  const change = changed => setChosen({...chosen, ...changed});
  const {timing} = readTiming(valuesNow(), wording);

  const lengths = (
    <Row wrap role="radiogroup" aria-label={t('symptom.howLong')} style={styles.lengths}>
      {(boardWidth >= ROOM_FOR_ALL_LENGTHS ? LENGTHS : LENGTHS.slice(0, -1)).map(choice => (
        <Tile
          key={choice}
          size="small"
          label={choice === 'ongoing' ? t('symptom.ongoingBriefly') : capitalized(durationInWords(choice, wording))}
          selected={chosen.duration.choice === choice}
          onPress={() => change(withDuration(valuesNow(), {choice}, wording))}
          style={styles.length}
          testID={`quick.duration.${choice}`}
        />
      ))}
    </Row>
  );
  const times = mayRecur(chosen) && (
    <OccurrenceTiles
      value={countOf(chosen)}
      onChange={count => change({occurrences: String(count ?? '')})}
      testID="quick.times"
    />
  );
  return (
    <RatingSheet
      type={type}
      regions={chosen.regions}
      lines={[
        timing && spanInWords({...timing, type, occurrences: countOf(chosen)}, wording),
        circumstancesInWords(chosen.circumstances, wording),
      ]}
      {...(type !== 'fall' && {choices: lengths, revealed: times, linesChange: true})}
      mark={{value: chosen.isNewOrWorse, onChange: isNewOrWorse => change({isNewOrWorse})}}
      footer={
        <Button
          compact
          look="secondary"
          icon="pencil-outline"
          label={t('symptom.fullForm')}
          onPress={() => onGoOn(valuesNow())}
          testID="quick.fullForm"
        />
      }
      onRate={intensity => onSave({...valuesNow(), intensity: String(intensity)})}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({lengths: {gap: 6}, length: {minWidth: 48, paddingHorizontal: 3}});
