import {View} from 'react-native';
import {Button, makeStyles, Row, Text, Tile, TileGrid, useWording} from '../../controls';
import {WordBox, WordPage} from '../Partials/WordEntry';

export function WordFindingTable({round}) {
  const styles = useStyles();
  const {t} = useWording();
  const {state, play} = round;
  return (
    <WordPage round={round} prompt={t('game.wordFinding.prompt')} asked={state.doubted[0]} canSubmit={!state.choices}>
      <View style={styles.clue}>
        <Text size="title" centered aria-live="polite" testID="game.clue">
          {state.clue}
        </Text>
      </View>
      {state.choices ? (
        <TileGrid columns={1}>
          {state.choices.map(word => (
            <Tile
              key={word}
              deliberate
              size="button"
              label={word}
              onPress={() => play.choose(word)}
              testID="game.choice"
            />
          ))}
        </TileGrid>
      ) : (
        <>
          <WordBox round={round} />
          <Row wrap>
            <Button
              compact
              deliberate
              look="secondary"
              label={t('game.wordFinding.choices')}
              onPress={play.offerChoices}
              testID="game.choices"
            />
            <Button
              compact
              deliberate
              look="secondary"
              label={t('game.wordFinding.skip')}
              onPress={play.skip}
              testID="game.skip"
            />
          </Row>
        </>
      )}
    </WordPage>
  );
}

// Room for a long clue, so that the box stays where it is from one to the next.
const useStyles = makeStyles(({font}) => ({clue: {minHeight: 3 * font('title').lineHeight, justifyContent: 'center'}}));
