import {useState} from 'react';
import {View} from 'react-native';
import {DoneLine, ListRow, makeStyles, useMinute, useWording} from '../../controls';
import {circumstancesInWords} from '../../journal/symptoms/circumstances';
import {isInRound, noteCircumstance, updatesOfRound} from '../../journal/symptoms/rounds';
import {now} from '../../utilities/moments';
import {CircumstanceTiles} from '../CircumstanceTiles';
import {useUndoableWrite} from './quickSaving';

const NONE = [];

/** `[codes, choose]` for the round. A choice holds for the ratings that it has made and for those that follow. */
export function useRoundCircumstances(trails) {
  const {t} = useWording();
  const write = useUndoableWrite();
  const [choice, setChoice] = useState(null);
  useMinute();
  async function choose(codes, code) {
    const made = updatesOfRound(trails);
    const work = writer => noteCircumstance(writer, made, code, codes.includes(code));
    if (made.length > 0) await write(t('symptom.savedCircumstances'), work, () => setChoice(choice));
    setChoice({codes, at: now()});
  }
  return [choice && isInRound(choice) ? choice.codes : NONE, choose];
}

export function RoundCircumstances({value, onChange}) {
  const styles = useStyles();
  const wording = useWording();
  const {t} = wording;
  const [isOpen, setIsOpen] = useState(false);
  // While the tiles are open they show the choice, and the line above them keeps its height.
  const chosen = !isOpen && circumstancesInWords(value, wording);
  return (
    <ListRow>
      <DoneLine
        icon="thermometer"
        label={chosen ? t('symptom.roundWith', {circumstances: chosen}) : t('symptom.roundQuestion')}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        testID="ongoing.circumstances"
      />
      {isOpen && (
        <View style={styles.tiles}>
          <CircumstanceTiles value={value} onChange={onChange} testID="ongoing.circumstances" />
        </View>
      )}
    </ListRow>
  );
}

const useStyles = makeStyles(({space}) => ({tiles: {padding: space.m, paddingTop: 0}}));
