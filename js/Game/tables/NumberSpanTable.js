import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../controls';
import {chunked} from '../../utilities/lists';
import {RecallPage} from '../Partials/RecallPage';
import {Large, Square, Squares, useRowHeight} from '../Partials/Squares';
import {DIGITS} from '../rules/numberSpan';

const DISPLAY_HEIGHT = 108;
const DIGITS_A_LINE = 6;

export function NumberSpanTable({round}) {
  const {boardWidth} = useTheme();
  const {stage, sequence, entered} = round.state;
  const height = useRowHeight(3, DISPLAY_HEIGHT + 60);
  const shown = stage === 'enter' ? sequence.map((digit, place) => entered[place] ?? '_') : sequence;
  const lines = chunked(shown, DIGITS_A_LINE).map(line => line.join(' '));
  return (
    <RecallPage round={round}>
      <View style={styles.display}>
        <Large fontSize={lines.length > 1 ? 44 : Math.min(Math.floor(boardWidth / 6), 64)} testID="game.digits">
          {lines.join('\n')}
        </Large>
      </View>
      <Squares columns={3}>
        {DIGITS.map(digit => (
          <Square
            key={digit}
            repeatable
            height={height}
            disabled={stage !== 'enter'}
            onPress={() => round.play.enter(digit)}
            testID={`game.digit.${digit}`}>
            <Large fontSize={36}>{digit}</Large>
          </Square>
        ))}
      </Squares>
    </RecallPage>
  );
}

const styles = StyleSheet.create({display: {height: DISPLAY_HEIGHT, justifyContent: 'center'}});
