import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {RangeAxis, Row, Text, useTheme} from '../../controls';
import {stripShapes, ticksOf} from '../../journal/report/strip';

const INSET = 9;

const AxisText = props => <Text size="bar" tone="muted" numberOfLines={1} {...props} />;

/** A chart across the range, to lie in a card. One without a `label` repeats its entry's words, and is not read out. */
export function Strip({strip, height}) {
  const {boardWidth, colors, font, space} = useTheme();
  const axisWidth = Math.ceil(font('bar').fontSize * 1.3);
  const width = boardWidth - 2 * space.l - 2 - axisWidth - 2 * INSET;
  const {band, grid, line, dots, triangles, isCrowded} = stripShapes(strip, width, height);
  const [outerWidth, outerHeight] = [width + 2 * INSET, height + 2 * INSET];
  const {label, range, months} = strip;
  return (
    <View {...(label ? {accessible: true, role: 'img', 'aria-label': label} : {'aria-hidden': true})}>
      <Row style={styles.packed}>
        <View style={[styles.ticks, {width: axisWidth, height: outerHeight}]}>
          {ticksOf(strip).map(value => (
            <AxisText key={value}>{value}</AxisText>
          ))}
        </View>
        <Svg width={outerWidth} height={outerHeight} viewBox={`${-INSET} ${-INSET} ${outerWidth} ${outerHeight}`}>
          {band !== '' && <Path d={band} fill={colors.shades[0]} />}
          <Path d={grid} fill="none" stroke={colors.rule} />
          {line !== '' && <Path d={line} fill="none" stroke={colors.accent} strokeWidth={isCrowded ? 1 : 2} />}
          {dots !== '' && (
            <Path d={dots} stroke={colors.accent} strokeWidth={isCrowded ? 4 : 7} strokeLinecap="round" />
          )}
          {triangles !== '' && <Path d={triangles} fill={colors.text} />}
        </Svg>
      </Row>
      {months.length > 0 ? (
        <Row style={[styles.packed, {width, marginLeft: axisWidth + INSET}]}>
          {months.map(({from, share, name}) => (
            <AxisText key={from} centered style={{width: share * width}}>
              {name}
            </AxisText>
          ))}
        </Row>
      ) : (
        <RangeAxis range={range} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({packed: {gap: 0}, ticks: {justifyContent: 'space-between', alignItems: 'flex-end'}});
