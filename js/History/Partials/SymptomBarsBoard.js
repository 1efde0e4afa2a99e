import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Board, ChartValues, makeStyles, RangeAxis, Text, useTheme, useWording} from '../../controls';
import {symptomsObservation, typeObservation} from '../../journal/observations/symptoms';
import {trailsByType, joinedSpans} from '../../journal/symptoms/affectedDays';
import {spansOf} from '../../journal/symptoms/trails';
import {spanInWords, typeInWords} from '../../journal/symptoms/wording';
import {addDays, laterDay} from '../../utilities/days';
import {placeInRange} from '../../utilities/plot';
import {Observation} from './Observation';

const LANE_HEIGHT = 20;
const THINNEST_BAR = 2;

/** Solid on the days with the symptom, and dashed from an ongoing one's last update on. */
function Lane({trails, range}) {
  const {boardWidth, colors, space} = useTheme();
  const width = boardWidth - 2 * space.m - 2;
  const pathOf = spans =>
    spans
      .map(({from, to}) => {
        const start = Math.min(placeInRange(range, width, from, 0), width - THINNEST_BAR);
        return `M${start},${LANE_HEIGHT / 2}h${Math.max(THINNEST_BAR, placeInRange(range, width, to, 1) - start)}`;
      })
      .join('');
  const known = joinedSpans(trails.flatMap(trail => spansOf(trail, range)));
  const unknown = trails
    .filter(({isOngoing, to}) => isOngoing && to < range.to)
    .map(({to}) => ({from: laterDay(addDays(to, 1), range.from), to: range.to}));
  return (
    <Svg aria-hidden width={width} height={LANE_HEIGHT}>
      <Path d={pathOf([range])} stroke={colors.board} strokeWidth={LANE_HEIGHT} />
      {unknown.length > 0 && (
        <Path d={pathOf(joinedSpans(unknown))} stroke={colors.outline} strokeWidth={4} strokeDasharray="4 3" />
      )}
      {known.length > 0 && <Path d={pathOf(known)} stroke={colors.outline} strokeWidth={LANE_HEIGHT} />}
    </Svg>
  );
}

export function SymptomBarsBoard({trails, range}) {
  const styles = useStyles();
  const wording = useWording();
  const {t} = wording;
  const lineOf = ({symptom}) => `${typeInWords(symptom.type, wording)}: ${spanInWords(symptom, wording, null)}`;
  return (
    <Board title={t('history.symptoms')}>
      <Observation>{symptomsObservation(trails, range, wording)}</Observation>
      {trails.length > 0 && (
        <View style={styles.frame}>
          <RangeAxis range={range} />
          {trailsByType(trails, range).map(group => {
            const {title, text} = typeObservation(group, range, wording);
            return (
              <View key={group.type} style={styles.lane} testID="history.lane">
                <Text bold>{title}</Text>
                <Lane trails={group.trails} range={range} />
                <Text size="small" tone="muted" testID="history.observation">
                  {text}
                </Text>
              </View>
            );
          })}
          <ChartValues label={t('history.symptoms')} lines={() => trails.map(lineOf)} testID="history.symptoms" />
        </View>
      )}
    </Board>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  frame: {
    gap: space.l,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.tile,
  },
  lane: {gap: space.s},
}));
