import {View} from 'react-native';
import {ListRow, makeStyles, Row, Text, TimeChart} from '../../controls';
import {Value, Values} from '../../controls/charts/Values';
import {BodyThumbnail} from '../../Symptom/BodyFigure';
import {NO_BREAK} from '../../utilities/units';

const MAP_HEIGHT = 132;

/** A row of a report's list, with its name in the first line. */
export function NamedRow({title, subtitle, children, under, testID}) {
  const styles = useStyles();
  return (
    <ListRow testID={testID}>
      <View style={styles.row}>
        <Text>
          <Text bold>{title}</Text>
          {subtitle ? <Text size="small">{`${NO_BREAK}· ${subtitle}`}</Text> : null}
        </Text>
        {children}
      </View>
      {under}
    </ListRow>
  );
}

export function FactRow(fact) {
  return (
    <ListRow style={useStyles().row} testID="section.fact">
      <Value {...fact} />
    </ListRow>
  );
}

function CaptionedMap({regions, caption}) {
  return (
    <View style={useStyles().map} testID="section.map">
      <View>
        <BodyThumbnail regions={regions} height={MAP_HEIGHT} />
      </View>
      {caption !== '' && (
        <Text size="small" tone="muted" centered>
          {caption}
        </Text>
      )}
    </View>
  );
}

function Line({label, value, text}) {
  const styles = useStyles();
  if (!value)
    return (
      <Text>
        <Text tone="muted">{label}</Text> {text}
      </Text>
    );
  return (
    <View accessible>
      <Row wrap style={styles.dated}>
        <Text size="small" style={styles.date}>
          {label}
        </Text>
        <Text size="small" bold>
          {value}
        </Text>
      </Row>
      {text ? (
        <Text size="small" tone="muted">
          {text}
        </Text>
      ) : null}
    </View>
  );
}

export function EntryCard({entry: {title, subtitle, detail, text, lines = [], values, maps = [], chart}}) {
  const styles = useStyles();
  return (
    <NamedRow
      title={title}
      subtitle={subtitle}
      under={chart && <TimeChart {...chart} height={64} listed={false} />}
      testID="section.entry">
      {detail ? (
        <Text size="small" tone="muted">
          {detail}
        </Text>
      ) : null}
      {text ? <Text>{text}</Text> : null}
      {maps.length + lines.length > 0 && (
        <Row wrap style={styles.beside}>
          {maps.map(map => (
            <CaptionedMap key={map.caption} {...map} />
          ))}
          {lines.length > 0 && (
            <View style={[styles.lines, maps.length > 1 && styles.under]}>
              {lines.map((line, index) => (
                <Line key={index} {...line} />
              ))}
            </View>
          )}
        </Row>
      )}
      {values && <Values values={values} />}
    </NamedRow>
  );
}

const useStyles = makeStyles(({scale, space}) => ({
  row: {gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m},
  beside: {justifyContent: 'space-evenly', gap: space.xl},
  lines: {flexGrow: 1, flexShrink: 1, flexBasis: 150 * scale, gap: space.s},
  under: {flexBasis: '100%'},
  dated: {justifyContent: 'space-between', rowGap: 0},
  date: {flexShrink: 1},
  map: {alignItems: 'center'},
}));
