import {Board, List, ListRow, makeStyles, Text, useWording} from '../../controls';
import {LanesChart} from '../../controls/charts/LanesChart';
import {doseObservation, OUTCOMES, tallyInWords} from '../../journal/observations/doses';
import {sum} from '../../utilities/numbers';
import {Observation} from './Observation';

export function AdherenceBoard({adherence: {range, medications, periods}}) {
  const styles = useStyles();
  const wording = useWording();
  const {t, format} = wording;
  const all = key => sum(periods.map(period => period[key]));
  // Each outcome has a lane of its own, so that no colour must be told apart.
  const lanes = OUTCOMES.map(outcome => ({
    title: t(`adherence.outcome.${outcome}`, {number: all(outcome), total: all('total')}),
    isTall: true,
    bars: periods
      .filter(period => period[outcome] > 0)
      .map(period => ({...period, share: period[outcome] / period.total})),
  }));
  return (
    <Board title={t('adherence.title')} testID="history.adherence">
      {medications.length === 0 ? (
        <Text>{t('adherence.none')}</Text>
      ) : (
        <List>
          {medications.map((counts, index) => (
            <ListRow key={index} style={styles.row}>
              <Observation>{doseObservation(counts, wording)}</Observation>
            </ListRow>
          ))}
        </List>
      )}
      {periods.length > 0 && (
        <>
          <Text size="small" tone="muted">
            {t('adherence.chart')}
          </Text>
          <LanesChart
            range={range}
            lanes={lanes}
            label={t('adherence.chart')}
            lines={() => periods.map(period => `${format.days(period)}: ${tallyInWords(period, wording)}`).reverse()}
            testID="history.doses"
          />
        </>
      )}
    </Board>
  );
}

const useStyles = makeStyles(({space}) => ({row: {paddingHorizontal: space.l, paddingVertical: space.m}}));
