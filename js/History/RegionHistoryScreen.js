import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {DETAILS, regionOf} from '../codes/regions';
import {Board, Button, EmptyState, List, Screen, useJournal, useWording} from '../controls';
import {ratingsInWords} from '../journal/observations/symptoms';
import {affectedDaysByRegion} from '../journal/symptoms/affectedDays';
import {readTrails} from '../journal/symptoms/readTrails';
import {observationsIn, spansOf} from '../journal/symptoms/trails';
import {regionsInWords, spanInWords} from '../journal/symptoms/wording';
import {BodyThumbnail} from '../Symptom/BodyFigure';
import {MarkLine} from '../Symptom/DoctorAdvice';
import {IntensityChart} from '../Symptom/IntensityChart';
import {destinationOf} from '../Symptom/screens';
import {SymptomCard} from '../Symptom/SymptomCard';
import {dayCount} from '../utilities/days';
import {capitalized, joinFilled} from '../utilities/text';
import {Observation} from './Partials/Observation';

const ENTRIES_A_PAGE = 15;

const isAt = region => observation => observation.regions.map(regionOf).includes(region);

function TrailCard({trail, region, range}) {
  const wording = useWording();
  const navigation = useNavigation();
  const {symptom, latestMark} = trail;
  const {regions} = spansOf(trail, range).findLast(({observation}) => isAt(region)(observation)).observation;
  const details = regions.filter(code => DETAILS[region]?.includes(code));
  const lines = [
    regionsInWords(details, wording),
    spanInWords(symptom, wording, null),
    ratingsInWords(observationsIn([trail], range).filter(isAt(region)), wording) ?? '',
  ];
  return (
    <SymptomCard
      kind="symptom"
      record={symptom}
      picture={<BodyThumbnail regions={regions} />}
      detail={joinFilled(lines.map(capitalized), '\n')}
      extra={latestMark && <MarkLine observation={latestMark} />}
      onPress={() => navigation.navigate(...destinationOf(symptom, {returns: true}))}
      testID="history.entry"
    />
  );
}

export function RegionHistoryScreen({route}) {
  const wording = useWording();
  const {t, format} = wording;
  const {region, range} = route.params;
  const [shown, setShown] = useState(ENTRIES_A_PAGE);
  const isHere = isAt(region);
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
        <List>
          {trails
            .slice(-shown)
            .reverse()
            .map(trail => (
              <TrailCard key={trail.symptom.id} trail={trail} region={region} range={range} />
            ))}
        </List>
        {shown < trails.length && (
          <Button look="secondary" label={t('common.showEarlier')} onPress={() => setShown(shown + ENTRIES_A_PAGE)} />
        )}
      </Board>
    </Screen>
  );
}
