import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Board, Text, Tile, TileGrid, useJournal, useMinute, useWording} from '../controls';
import {readFrequent, repeatOf} from '../journal/symptoms/habits';
import {durationInWords, regionsInWords, spanInWords, typeInWords} from '../journal/symptoms/wording';
import {now} from '../utilities/moments';
import {capitalized, joinFilled} from '../utilities/text';
import {RatingSheet} from './Partials/RatingSheet';

/** `episodes` are the last ones of the symptoms that the user logs most. */
export function LogAgainBoard() {
  const episodes = useJournal(['frequent'], readFrequent) ?? [];
  const wording = useWording();
  const {t} = wording;
  const [chosen, setChosen] = useState(null);
  // Whether a duration is taken over depends on the time.
  useMinute();

  function tileFor(last) {
    const {type, regions, durationMinutes} = repeatOf(last, now());
    const duration = durationMinutes === null ? t('symptom.fromNow') : durationInWords(durationMinutes, wording);
    return (
      <Tile key={`${type} ${regions}`} onPress={() => setChosen(repeatOf(last, now()))} testID="today.again">
        <Text bold centered style={styles.line}>
          {typeInWords(type, wording)}
        </Text>
        <Text size="small" tone="muted" centered style={styles.line}>
          {joinFilled([regionsInWords(regions, wording), duration])}
        </Text>
      </Tile>
    );
  }

  return (
    <>
      {episodes.length > 0 && (
        <Board title={t('symptom.again')}>
          <TileGrid columns={Math.min(2, episodes.length)} tileWidth={120}>
            {episodes.map(tileFor)}
          </TileGrid>
        </Board>
      )}
      {chosen && (
        <RatingSheet
          title={typeInWords(chosen.type, wording)}
          detail={capitalized(joinFilled([regionsInWords(chosen.regions, wording), spanInWords(chosen, wording)]))}
          kind="symptom"
          valuesNow={() => chosen}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({line: {maxWidth: '100%', paddingHorizontal: 4}});
