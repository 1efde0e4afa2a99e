import {Board, List, ListRow, makeStyles, Text, useWording} from '../../controls';
import {LanesChart} from '../../controls/charts/LanesChart';
import {symptomsObservation, typeObservation} from '../../journal/observations/symptoms';
import {overviewOf} from '../../journal/report/overview';
import {subjectsOf} from '../../journal/report/subjects';
import {trailsByType} from '../../journal/symptoms/affectedDays';
import {Observation} from './Observation';

export function OverviewBoard({summary}) {
  const styles = useStyles();
  const wording = useWording();
  const {range, parts} = summary;
  const {trails} = parts.symptoms;
  const {picture} = overviewOf(summary, subjectsOf(trails, range, Infinity), wording);
  const title = wording.t('report.section.overview');
  return (
    <Board title={title}>
      <Observation>{symptomsObservation(trails, range, wording)}</Observation>
      {picture && (
        <LanesChart
          {...picture}
          label={title}
          lines={() => picture.lanes.map(({description}) => description)}
          testID="history.overview"
        />
      )}
      {trails.length > 0 && (
        <List>
          {trailsByType(trails, range)
            .map(group => typeObservation(group, range, wording))
            .map((type, index) => (
              <ListRow key={index} style={styles.type} testID="history.lane">
                <Text bold>{type.title}</Text>
                <Text size="small" tone="muted" testID="history.observation">
                  {type.text}
                </Text>
              </ListRow>
            ))}
        </List>
      )}
    </Board>
  );
}

const useStyles = makeStyles(({space}) => ({type: {paddingHorizontal: space.l, paddingVertical: space.m}}));
