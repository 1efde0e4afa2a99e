import {useRef} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {FIGURE, figureShapes, regionNear, SIDES} from '../codes/figure';
import {isRepeatedTouch, Row, Text, Touch, useWording} from '../controls';
import {capitalized} from '../utilities/text';
import {BodyFigure} from './BodyFigure';

/** "Your right" and "Your left", each on the side of the screen where it is in this view. */
export function SideLabels({view, style}) {
  const {t} = useWording();
  return (
    <Row style={[styles.sides, style]}>
      {SIDES[view].map((side, index) => (
        <Text
          key={side}
          bold
          tone="accent"
          style={[styles.side, index > 0 && styles.secondSide]}
          testID={`bodyMap.side.${index}`}>
          {t(`body.your.${side}`)}
        </Text>
      ))}
    </Row>
  );
}

/**
 * The figure at full size, with a touch area on each region that is large enough. A near miss counts for the nearest.
 * `controlOf(code)` gives that area's role, state and test id.
 */
export function BodyMap({view, fills, onPress, controlOf}) {
  const {t} = useWording();
  const touched = useRef(null);
  // Only the start of a press says where it is in the same way on every platform.
  const notePlace = ({nativeEvent}) => (touched.current = [nativeEvent.locationX + FIGURE.left, nativeEvent.locationY]);
  function pressNearest(event) {
    const code = touched.current && regionNear(view, ...touched.current);
    if (code && !isRepeatedTouch(event, code)) onPress(code);
  }

  return (
    <View role="group" aria-label={t(`body.figure.${view}`)} style={styles.map} testID="bodyMap">
      <BodyFigure view={view} fills={fills} />
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPressIn={notePlace}
        onPress={pressNearest}
        style={StyleSheet.absoluteFill}
        testID="bodyMap.around"
      />
      {figureShapes(view)
        .regions.filter(({area}) => area)
        .map(({code, area: {x, y, width, height}}) => (
          <Touch
            key={code}
            aria-label={capitalized(t(`codes.region.${code}`))}
            onPress={() => onPress(code)}
            style={{position: 'absolute', left: x - FIGURE.left, top: y, width, height}}
            {...controlOf(code)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {width: FIGURE.width, height: FIGURE.height, alignSelf: 'center'},
  sides: {alignItems: 'flex-start'},
  side: {flex: 1},
  secondSide: {textAlign: 'right'},
});
