import {useNavigation} from '@react-navigation/native';
import {Board, Button, Card, List, Text, useWording} from '../../controls';
import {circumstancesInWords} from '../../journal/symptoms/circumstances';
import {hasHappened, hasKnownDay} from '../../journal/symptoms/trails';
import {dayInWords, intensityInWords, momentInWords, regionsInWords} from '../../journal/symptoms/wording';
import {dayOf} from '../../utilities/moments';
import {capitalized, joinFilled} from '../../utilities/text';
import {BodyThumbnail} from '../BodyFigure';
import {IntensityChart} from '../IntensityChart';

/** The line runs through the latest ratings, and no more than can be told apart. */
export const CHARTED = 50;

function ObservationCard({symptom, observation}) {
  const wording = useWording();
  const {t} = wording;
  const navigation = useNavigation();
  const {id, at, precision, regions, intensity, isNewOrWorse, circumstances, note} = observation;
  const lines = [
    momentInWords(at, precision, wording),
    regionsInWords(regions, wording),
    circumstancesInWords(circumstances, wording),
    isNewOrWorse ? t('codes.mark.newOrWorse') : '',
  ];
  return (
    <Card
      icon="pulse"
      picture={regions.length > 0 ? <BodyThumbnail regions={regions} /> : null}
      title={joinFilled([
        intensityInWords(intensity, wording, symptom.type),
        !id && t(symptom.ratedAt ? 'symptom.firstEntry' : 'symptom.atTheStart'),
      ])}
      detail={joinFilled(lines.map(capitalized), '\n')}
      text={note}
      onPress={id && (() => navigation.navigate('SymptomUpdateEditor', {id, symptomId: symptom.id}))}
      testID="trail.observation"
    />
  );
}

/** The line, and the `shown` latest maps, newest first. */
export function TrailBoard({trail, shown, onShowEarlier}) {
  const wording = useWording();
  const {t} = wording;
  const {symptom, observations, highest} = trail;
  const charted = observations.slice(-CHARTED).filter(one => hasHappened(one) && hasKnownDay(one));
  const days = charted.map(({at}) => dayOf(at)).sort();
  return (
    <Board title={t('symptom.trail')}>
      {charted.length > 1 && (
        <>
          <IntensityChart
            joined
            listed={false}
            observations={charted}
            range={{from: days[0], to: days.at(-1)}}
            testID="trail.chart"
          />
          <Text tone="muted" centered testID="trail.highest">
            {t('symptom.highest', {
              rating: intensityInWords(highest.intensity, wording, symptom.type),
              at: dayInWords(highest.at, highest.precision, wording),
            })}
          </Text>
        </>
      )}
      <List>
        {observations
          .slice(-shown)
          .reverse()
          .map(observation => (
            <ObservationCard key={observation.id ?? 'entry'} symptom={symptom} observation={observation} />
          ))}
      </List>
      {shown < observations.length && (
        <Button
          compact
          look="secondary"
          label={t('common.showEarlier')}
          onPress={onShowEarlier}
          testID="trail.earlier"
        />
      )}
    </Board>
  );
}
