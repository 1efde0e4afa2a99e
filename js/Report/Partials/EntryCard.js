import {View} from 'react-native';
import {FIGURE, viewsFor} from '../../codes/figure';
import {makeStyles, Row, Text, useTheme} from '../../controls';
import {BodyThumbnail} from '../../Symptom/BodyFigure';
import {Strip} from './Strip';

// With less room than this beside it, at normal text size, the map goes above the words.
const ROOM_FOR_WORDS = 170;

function Line({label, value, text, note}) {
  const styles = useStyles();
  if (!value) {
    return (
      <Text>
        <Text bold>{label}</Text> {text}
      </Text>
    );
  }
  return (
    <View accessible style={styles.step}>
      <Row wrap style={styles.dated}>
        <Text>{label}</Text>
        <Text bold>{value}</Text>
      </Row>
      {text ? <Text tone="muted">{text}</Text> : null}
      {note ? <Text>{note}</Text> : null}
    </View>
  );
}

export function ChartCard({chart}) {
  return (
    <View style={useStyles().card}>
      <Strip strip={chart} height={130} />
    </View>
  );
}

export function EntryCard({entry, isLarge}) {
  const styles = useStyles();
  const {boardWidth, scale} = useTheme();
  const {title, facts, mark, detail, text, lines = [], regions = [], strip} = entry;
  const mapHeight = isLarge ? 132 : 104;
  const mapWidth = (viewsFor(regions).length * mapHeight * FIGURE.width) / FIGURE.height;
  const isBeside = (boardWidth - mapWidth) / scale >= ROOM_FOR_WORDS;
  const Face = isBeside ? Row : View;
  return (
    <View style={[styles.card, mark && styles.marked]} testID="section.entry">
      <Face style={styles.face}>
        {regions.length > 0 && <BodyThumbnail regions={regions} height={mapHeight} />}
        <Text style={isBeside && styles.words}>
          <Text bold>{title}</Text>
          {facts.filter(Boolean).map(fact => `${isLarge ? '\n' : ' · '}${fact}`)}
        </Text>
      </Face>
      {mark && (
        <Text bold tone="advice">
          {mark}
        </Text>
      )}
      {detail ? <Text tone="muted">{detail}</Text> : null}
      {text ? <Text>{text}</Text> : null}
      {strip && <Strip strip={strip} height={56} />}
      {lines.map((line, index) => (
        <Line key={index} {...line} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  card: {
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  marked: {borderColor: colors.advice, boxShadow: `inset 0 0 0 1px ${colors.advice}`},
  face: {gap: space.l},
  words: {flex: 1},
  step: {paddingTop: space.s, borderTopWidth: 1, borderColor: colors.rule},
  dated: {justifyContent: 'space-between', rowGap: 0},
}));
