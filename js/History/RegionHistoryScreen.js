import {useState} from 'react';
import {Board, Button, EmptyState, Screen, useJournal, useWording} from '../controls';
import {ratingsInWords} from '../journal/observations/symptoms';
import {affectedDaysByRegion} from '../journal/symptoms/affectedDays';
import {readTrails} from '../journal/symptoms/readTrails';
import {observationsIn, spansOf} from '../journal/symptoms/trails';
import {spanInWords} from '../journal/symptoms/wording';
import {BodyThumbnail} from '../Symptom/BodyFigure';
import {IntensityChart} from '../Symptom/IntensityChart';
import {SymptomCard} from '../Symptom/SymptomCard';
import {dayCount} from '../utilities/days';
import {capitalized, joinFilled} from '../utilities/text';
import {Observation} from './Partials/Observation';

const ENTRIES_A_PAGE = 15;

export function RegionHistoryScreen({route, navigation}) {
  const wording = useWording();
  const {t, format} = wording;
  const {region, range} = route.params;
  const [shown, setShown] = useState(ENTRIES_A_PAGE);
  const isHere = ({regions}) => regions.includes(region);
  const trails = useJournal(['regionTrails', region, range], async journal =>
    (await readTrails(journal, range)).filter(trail =>
      spansOf(trail, range).some(({observation}) => isHere(observation)),
    ),
  );
  const title = capitalized(t(`codes.region.${region}`));
  if (!trails) return <Screen title={title} />;
  if (trails.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon="human" title={t('history.nothingHere')} text={format.days(range)} />
      </Screen>
    );
  }

  const rated = observationsIn(trails, range).filter(isHere);
  return (
    <Screen title={title}>
      <Board title={t('history.intensity')}>
        <Observation>
          {t('history.regionDays', {affected: affectedDaysByRegion(trails, range)[region], days: dayCount(range)})}
        </Observation>
        {rated.length > 0 && (
          <>
            <Observation>{ratingsInWords(rated, wording)}</Observation>
            <IntensityChart
              observations={rated}
              range={range}
              joined={trails.length === 1}
              testID="history.regionChart"
            />
          </>
        )}
      </Board>
      <Board title={t('history.entries')}>
        {trails
          .slice(-shown)
          .reverse()
          .map(({symptom, observations}) => (
            <SymptomCard
              key={symptom.id}
              kind="symptom"
              record={symptom}
              picture={<BodyThumbnail regions={observations.findLast(isHere).regions} />}
              detail={joinFilled(
                [
                  capitalized(spanInWords(symptom, wording, null)),
                  ratingsInWords(observations.filter(isHere), wording),
                ],
                '\n',
              )}
              onPress={() => navigation.navigate('SymptomEditor', {id: symptom.id, returns: true})}
              testID="history.entry"
            />
          ))}
        {shown < trails.length && (
          <Button look="secondary" label={t('common.showEarlier')} onPress={() => setShown(shown + ENTRIES_A_PAGE)} />
        )}
      </Board>
    </Screen>
  );
}
