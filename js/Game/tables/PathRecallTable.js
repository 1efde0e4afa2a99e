import {Icon, useWording} from '../../controls';
import {RecallPage} from '../Partials/RecallPage';
import {Large, Square, Squares, useRowHeight} from '../Partials/Squares';
import {placeOf, SIDE, SQUARES} from '../rules/pathRecall';

const ARROWS = {
  1: 'arrow-right-bold',
  [-1]: 'arrow-left-bold',
  [SIDE]: 'arrow-down-bold',
  [-SIDE]: 'arrow-up-bold',
};

export function PathRecallTable({round}) {
  const {t} = useWording();
  const {stage, sequence, entered} = round.state;
  const height = Math.min(useRowHeight(SIDE, 60), 84);
  const path = stage === 'enter' ? entered : sequence;

  function squareAt(square) {
    const step = path.indexOf(square) + 1;
    const {row, column} = placeOf(square);
    const arrow = stage !== 'enter' && ARROWS[path[step] - square];
    return (
      <Square
        key={square}
        repeatable
        height={height}
        look={step > 0 && 'filled'}
        aria-label={t(`game.pathRecall.${step > 0 ? 'step' : 'square'}`, {step, row: row + 1, column: column + 1})}
        onPress={() => round.play.enter(square)}
        testID="game.square">
        {step > 0 && (
          <Large fontSize={Math.round(height * 0.42)} tone="onFill">
            {step}
          </Large>
        )}
        {step > 0 && arrow && <Icon name={arrow} size={Math.round(height * 0.32)} tone="onFill" />}
      </Square>
    );
  }

  return (
    <RecallPage round={round}>
      <Squares columns={SIDE}>{SQUARES.map(squareAt)}</Squares>
    </RecallPage>
  );
}
