import {View} from 'react-native';
import {makeStyles, Text, useTheme, useWording} from '../../controls';
import {RoundPage} from '../Partials/RoundPage';
import {Large, Square, Squares, useRowHeight} from '../Partials/Squares';
import {INKS} from '../rules/stroopColours';

const PANEL_HEIGHT = 130;

export function StroopColoursTable({round}) {
  const styles = useStyles();
  const {t} = useWording();
  const {boardWidth} = useTheme();
  const {word, ink} = round.state;
  const height = Math.max(useRowHeight(2, PANEL_HEIGHT), 80);
  return (
    <RoundPage round={round} prompt={t('game.stroopColours.prompt')}>
      <View accessible role="img" aria-label={t('game.stroopColours.shown', {word, ink})} style={styles.panel}>
        <Large fontSize={Math.min(Math.floor(boardWidth / 5), 88)} style={{color: INKS[ink]}} testID="game.word">
          {t(`game.colour.${word}`).toUpperCase()}
        </Large>
      </View>
      <Squares columns={2}>
        {Object.entries(INKS).map(([colour, backgroundColor]) => (
          <Square
            key={colour}
            deliberate
            height={height}
            onPress={() => round.play.answer(colour)}
            testID={`game.colour.${colour}`}>
            <View style={[styles.sample, {backgroundColor}]} />
            <Text size="button">{t(`game.colour.${colour}`)}</Text>
          </Square>
        ))}
      </Squares>
    </RoundPage>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  panel: {height: PANEL_HEIGHT, justifyContent: 'center', borderRadius: radius.card, backgroundColor: colors.onFill},
  sample: {width: 64, height: 32, borderRadius: radius.tile, borderWidth: 4, borderColor: colors.onFill},
}));
