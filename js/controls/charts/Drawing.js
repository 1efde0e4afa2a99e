import {memo} from 'react';
import Svg, {Path, Text} from 'react-native-svg';
import {inked, screenInks} from '../../drawings/inks';
import {useTheme} from '../theme/theme';
import {FONTS} from '../theme/tokens';

/** Paints what a function of `drawings` gives. */
export const Drawing = memo(function Drawing({drawing, fontSize}) {
  const {shapes, labels} = inked(drawing, screenInks(useTheme()));
  return (
    <Svg aria-hidden width={drawing.width} height={drawing.height}>
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
      {labels.map(({text, ...label}, index) => (
        <Text key={index} fontFamily={FONTS.regular} fontSize={fontSize} {...label}>
          {text}
        </Text>
      ))}
    </Svg>
  );
});
