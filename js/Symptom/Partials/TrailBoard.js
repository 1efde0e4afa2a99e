import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useState} from 'react';
import {Board, Button, Card, useAsk, useWording} from '../../controls';
import {intensityInWords, regionsInWords} from '../../journal/symptoms/wording';
import {capitalized, joinFilled} from '../../utilities/text';
import {BodyThumbnail} from '../BodyFigure';
import {AdviceLine} from '../DoctorAdvice';
import {IntensityChart} from '../IntensityChart';

const SHOWN_AT_FIRST = 5;
const SHOWN_WITH_MORE = 20;

function ObservationCard({observation, onPress}) {
  const wording = useWording();
  const {id, at, regions, intensity, isNewOrWorse, note} = observation;
  return (
    <Card
      picture={<BodyThumbnail regions={regions} />}
      title={joinFilled([intensityInWords(intensity, wording), !id && wording.t('symptom.atTheStart')])}
      detail={joinFilled([wording.format.moment(at), capitalized(regionsInWords(regions, wording))], '\n')}
      text={note}
      extra={isNewOrWorse && <AdviceLine />}
      onPress={id && onPress}
      testID="trail.observation"
    />
  );
}

/** How a saved symptom went on, newest first. */
export function TrailBoard({trail}) {
  const {t, format} = useWording();
  const ask = useAsk();
  const navigation = useNavigation();
  const {values, setFieldValue, submitForm} = useFormikContext();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const {symptom, observations, isOngoing} = trail;
  const openUpdate = id => navigation.navigate('SymptomUpdateEditor', {id, symptomId: symptom.id});
  async function reopen() {
    const text = t('symptom.reopenText', {end: format.moment(symptom.endedAt)});
    if (!(await ask({title: t('symptom.reopenTitle'), text, answers: [{value: 'reopen', label: t('symptom.reopen')}]})))
      return;
    await setFieldValue('duration', {...values.duration, choice: 'ongoing'});
    await submitForm();
  }

  return (
    <Board title={t('symptom.trail')}>
      {observations.length > 1 && (
        <IntensityChart joined listed={false} observations={observations} range={trail} testID="trail.chart" />
      )}
      {observations
        .slice(-shown)
        .reverse()
        .map(observation => (
          <ObservationCard
            key={observation.id ?? 'start'}
            observation={observation}
            onPress={() => openUpdate(observation.id)}
          />
        ))}
      {shown < observations.length && (
        <Button
          look="secondary"
          label={t('common.showEarlier')}
          onPress={() => setShown(shown + SHOWN_WITH_MORE)}
          testID="trail.earlier"
        />
      )}
      {isOngoing ? (
        <Button
          look="secondary"
          icon="plus"
          label={t('symptom.addUpdate')}
          onPress={() => openUpdate()}
          testID="trail.addUpdate"
        />
      ) : (
        <Button look="secondary" icon="restore" label={t('symptom.reopen')} onPress={reopen} testID="trail.reopen" />
      )}
    </Board>
  );
}
