import {StyleSheet} from 'react-native';
import {Icon, Row, Text, useWording} from '../../controls';
import {RoundPage} from '../Partials/RoundPage';
import {Square, Squares, useRowHeight} from '../Partials/Squares';

const TARGET_HEIGHT = 64;

export function TargetTappingTable({round}) {
  const {t} = useWording();
  const {signs, target, tapped} = round.state;
  const height = useRowHeight(4, TARGET_HEIGHT);

  function signAt(sign, place) {
    const isTapped = tapped.includes(place);
    const isHit = isTapped && sign === target;
    return (
      <Square
        key={place}
        deliberate
        role="checkbox"
        selected={isHit}
        height={height}
        disabled={isTapped && !isHit}
        aria-label={t(`game.sign.${sign}`)}
        onPress={() => round.play.tap(place)}
        testID="game.sign">
        <Icon name={isHit ? 'check-bold' : sign} size={Math.min(height - 12, 60)} tone={isHit ? 'accent' : 'text'} />
      </Square>
    );
  }

  return (
    <RoundPage round={round} prompt={t('game.targetTapping.prompt')}>
      <Row style={styles.target}>
        <Icon name={target} size={56} />
        <Text size="title" tone="accent" aria-live="polite" testID="game.target">
          {t(`game.sign.${target}`)}
        </Text>
      </Row>
      <Squares columns={3}>{signs.map(signAt)}</Squares>
    </RoundPage>
  );
}

const styles = StyleSheet.create({target: {height: TARGET_HEIGHT, justifyContent: 'center'}});
