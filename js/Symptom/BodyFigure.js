import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {FIGURE, FIGURE_VIEW_BOX, figureShapes, SIDES, viewsFor} from '../codes/figure';
import {isDetail} from '../codes/regions';
import {Row, Text, useTheme, useWording} from '../controls';

// Below this height the seams between regions would only blur the drawing.
const SHOWS_SEAMS_FROM = 180;

const pathOf = regions => regions.map(({path}) => path).join('');

/** One view of the figure. `fills` gives the colour of each lit region. */
export function BodyFigure({view, fills, height = FIGURE.height}) {
  const {colors} = useTheme();
  const {outline, contours, regions} = figureShapes(view);
  const point = FIGURE.height / height;
  const isLarge = height >= SHOWS_SEAMS_FROM;
  const unlit = regions.filter(({code, inner}) => !fills[code] && !inner);
  const seam = {stroke: colors.border, strokeWidth: 0.9 * point, strokeLinecap: 'round'};

  const litInside = regions.filter(({code, inner}) => fills[code] && inner);

  const lit = isMark =>
    regions
      .filter(region => fills[region.code] && Boolean(region.isMark) === isMark)
      .map(({code, path}) => (
        // In a thumbnail, a thick edge keeps an eye or a foot from vanishing.
        <Path
          key={code}
          d={path}
          fill={fills[code]}
          stroke={isLarge ? colors.accent : fills[code]}
          strokeWidth={(isDetail(code) ? 1.25 : isLarge ? 1.5 : isMark ? 3 : 2) * point}
          strokeLinejoin="round"
          testID={`figure.lit.${code}`}
        />
      ));

  return (
    <Svg aria-hidden width={FIGURE.width / point} height={height} viewBox={FIGURE_VIEW_BOX}>
      <Path d={outline} fill={fills.wholeBody ?? colors.tile} fillOpacity={fills.wholeBody ? 0.55 : 1} />
      {isLarge && <Path d={pathOf(unlit.filter(({isMark}) => !isMark))} fill="none" {...seam} />}
      <Path
        d={outline}
        fill="none"
        stroke={isLarge ? colors.accent : colors.border}
        strokeWidth={(isLarge ? 1.75 : 1) * point}
        strokeLinejoin="round"
      />
      {lit(false)}
      {isLarge && <Path d={contours} fill="none" {...seam} />}
      {isLarge && <Path d={pathOf(unlit.filter(({isMark}) => isMark))} fill={colors.tile} {...seam} />}
      {/* A pale rim keeps the saddle area or the spine apart from lit regions around it. */}
      {!isLarge && litInside.length > 0 && (
        <Path d={pathOf(litInside)} stroke={colors.tile} strokeWidth={5 * point} strokeLinejoin="round" />
      )}
      {lit(true)}
    </Svg>
  );
}

export const fillsOf = (regions, color) => Object.fromEntries(regions.map(region => [region, color]));

/** A small map of `regions`, in as few views as show them all, with the user's sides marked by their initials. */
export const BodyThumbnail = memo(function BodyThumbnail({regions, height = 88}) {
  const {colors} = useTheme();
  const {t} = useWording();
  const fills = fillsOf(regions, colors.outline);
  return (
    <Row aria-hidden style={styles.views}>
      {viewsFor(regions).map(view => (
        <View key={view}>
          <BodyFigure view={view} fills={fills} height={height} />
          {SIDES[view].map((side, index) => (
            <Text key={side} size="bar" tone="muted" style={[styles.side, index === 0 ? styles.first : styles.second]}>
              {t(`body.initial.${side}`)}
            </Text>
          ))}
        </View>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  views: {alignSelf: 'flex-start'},
  side: {position: 'absolute', bottom: 0},
  first: {left: 0},
  second: {right: 0},
});
