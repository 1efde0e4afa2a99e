import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Board, ChartValues, Column, RangeAxis, Text, useJournal, useTheme, useWording} from '../../controls';
import {doseObservation, OUTCOMES, readAdherence, tallyInWords} from '../../journal/observations/doses';
import {sum} from '../../utilities/numbers';
import {placeInRange} from '../../utilities/plot';
import {Observation} from './Observation';

const HEIGHT = 40;
const LOWEST_BAR = 3;

/** One outcome's share of each period's doses. Each outcome has a row of its own, so that no colour must be told apart. */
function OutcomeBars({outcome, periods, range}) {
  const {t} = useWording();
  const {boardWidth: width, colors} = useTheme();
  const all = key => sum(periods.map(period => period[key]));
  const bars = periods
    .filter(period => period[outcome] > 0)
    .map(period => {
      const [left, right] = [placeInRange(range, width, period.from, 0), placeInRange(range, width, period.to, 1)];
      const height = Math.max(LOWEST_BAR, Math.round((HEIGHT * period[outcome]) / period.total));
      return `M${left},${HEIGHT}v${-height}H${Math.max(left + 1, right - 1)}V${HEIGHT}Z`;
    });
  return (
    <View>
      <Text size="small" bold>
        {t(`adherence.outcome.${outcome}`, {number: all(outcome), total: all('total')})}
      </Text>
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Path d={`M0,0H${width}V${HEIGHT}H0Z`} fill={colors.tile} stroke={colors.rule} />
        {bars.length > 0 && <Path d={bars.join('')} fill={colors.outline} />}
      </Svg>
    </View>
  );
}

export function AdherenceBoard({range}) {
  const wording = useWording();
  const {t, format} = wording;
  const adherence = useJournal(['adherence', range], journal => readAdherence(journal, range));
  if (!adherence) return null;
  const {medications, periods} = adherence;
  return (
    <Board title={t('adherence.title')} testID="history.adherence">
      {medications.length === 0 && <Text>{t('adherence.none')}</Text>}
      {medications.map((counts, index) => (
        <Observation key={index}>{doseObservation(counts, wording)}</Observation>
      ))}
      {periods.length > 0 && (
        <Column>
          <Text size="small" tone="muted">
            {t('adherence.chart')}
          </Text>
          {OUTCOMES.map(outcome => (
            <OutcomeBars key={outcome} outcome={outcome} periods={periods} range={adherence.range} />
          ))}
          <RangeAxis range={adherence.range} />
          <ChartValues
            label={t('adherence.chart')}
            lines={() => periods.map(period => `${format.days(period)}: ${tallyInWords(period, wording)}`)}
            testID="history.adherence"
          />
        </Column>
      )}
    </Board>
  );
}
