import {Button, Icon, useWording} from '../../controls';
import {RoundPage} from '../Partials/RoundPage';
import {Square, Squares, useRowHeight} from '../Partials/Squares';
import {isCleared} from '../rules/cardPairs';

export function CardPairsTable({round}) {
  const {t} = useWording();
  const {state, play} = round;
  const height = useRowHeight(4);

  function cardAt(face, place) {
    const side = state.found.includes(place) ? 'found' : state.up.includes(place) ? 'up' : 'down';
    return (
      <Square
        key={place}
        deliberate={side === 'up'}
        height={height}
        look={{down: 'filled', found: 'marked'}[side]}
        aria-label={t(`game.cardPairs.${side}`, {number: place + 1, face: t(`game.sign.${face}`)})}
        onPress={() => play.turn(place)}
        testID="game.card">
        {side !== 'down' && (
          <Icon name={face} size={Math.min(height - 12, 64)} tone={side === 'up' ? 'text' : 'accent'} />
        )}
      </Square>
    );
  }

  const deal = isCleared(state) && <Button label={t('game.cardPairs.deal')} onPress={play.deal} testID="game.deal" />;
  return (
    <RoundPage round={round} prompt={t('game.cardPairs.prompt')} actions={deal}>
      <Squares columns={3}>{state.cards.map(cardAt)}</Squares>
    </RoundPage>
  );
}
