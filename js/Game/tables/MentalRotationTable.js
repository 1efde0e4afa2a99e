import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme, useWording} from '../../controls';
import {RoundPage} from '../Partials/RoundPage';
import {Square, Squares} from '../Partials/Squares';
import {SHAPE_SPAN} from '../rules/mentalRotation';

const UNIT = 10;

function Shape({shape, size, tone, testID}) {
  const {colors} = useTheme();
  const [left, top] = [0, 1].map(axis => (SHAPE_SPAN - 1 - Math.max(...shape.map(square => square[axis]))) / 2);
  const outline = shape.map(([x, y]) => `M${(left + x) * UNIT},${(top + y) * UNIT}h${UNIT}v${UNIT}h-${UNIT}z`);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SHAPE_SPAN * UNIT} ${SHAPE_SPAN * UNIT}`}>
      <Path d={outline.join('')} fill={colors[tone]} stroke={colors.tile} strokeWidth={0.5} testID={testID} />
    </Svg>
  );
}

export function MentalRotationTable({round}) {
  const {t} = useWording();
  const {boardWidth, space} = useTheme();
  const {shape, options} = round.state;
  const height = Math.min(Math.floor((boardWidth - space.m) / 2), 200);
  const size = height - 2 * space.l;
  return (
    <RoundPage round={round} prompt={t('game.mentalRotation.prompt')}>
      <View accessible role="img" aria-label={t('game.mentalRotation.shape')} style={[styles.model, {height}]}>
        <Shape shape={shape} size={size} tone="accent" testID="game.shape" />
      </View>
      <Squares columns={2}>
        {options.map((option, place) => (
          <Square
            key={place}
            deliberate
            height={height}
            aria-label={t('game.mentalRotation.option', {number: place + 1})}
            onPress={() => round.play.answer(place)}
            testID={`game.option.${place}`}>
            <Shape shape={option} size={size} tone="text" testID="game.optionShape" />
          </Square>
        ))}
      </Squares>
    </RoundPage>
  );
}

const styles = StyleSheet.create({model: {alignItems: 'center', justifyContent: 'center'}});
