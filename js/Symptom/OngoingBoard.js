import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Board, Button, Card, Row, useJournal, useToday, useWording} from '../controls';
import {readOngoing} from '../journal/symptoms/readTrails';
import {intensityInWords, regionsInWords, typeInWords} from '../journal/symptoms/wording';
import {dayOf, minutesBetween, now} from '../utilities/moments';
import {capitalized, joinFilled} from '../utilities/text';
import {BodyThumbnail} from './BodyFigure';
import {AdviceLine} from './DoctorAdvice';
import {EndedSheet} from './Partials/EndedSheet';
import {RatingSheet, useQuickSave} from './Partials/RatingSheet';

// The day's doses come after these, and must not be buried.
const SHOWN_AT_FIRST = 2;
const CONFIRMED_MINUTES = 2;

function OngoingCard({trail}) {
  const wording = useWording();
  const {t, format} = wording;
  const navigation = useNavigation();
  const save = useQuickSave();
  const today = useToday();
  const [sheet, setSheet] = useState(null);
  const [confirmedId, setConfirmedId] = useState(null);
  const close = () => setSheet(null);

  const {symptom, last, latestMark} = trail;
  const name = typeInWords(symptom.type, wording);
  const places = capitalized(regionsInWords(last.regions, wording));
  const since = t('symptom.since', {start: format.momentSeenFrom(symptom.startedAt, today)});
  const rated = t('symptom.lastRating', {
    rating: intensityInWords(last.intensity, wording),
    at: dayOf(last.at) === today ? format.time(last.at) : format.day(dayOf(last.at)),
  });
  const updateNow = () => ({symptomId: symptom.id, at: now(), regions: last.regions});
  const action = (code, onPress, look) => (
    <Button
      compact
      look={look || 'secondary'}
      label={t(`symptom.${code}`)}
      aria-label={`${t(`symptom.${code}`)}: ${name}`}
      onPress={onPress}
      testID={`ongoing.${code}`}
    />
  );
  // Whoever is not sure that the tap was taken will tap again, and that is no new rating.
  const isConfirmed = () => last.id === confirmedId && minutesBetween(last.at, now()) < CONFIRMED_MINUTES;
  async function confirmSame() {
    if (!isConfirmed())
      setConfirmedId((await save('symptomUpdate', {...updateNow(), intensity: last.intensity}, name)).id);
  }
  function changePlaces(markedWorse) {
    close();
    navigation.navigate('SymptomUpdateEditor', {symptomId: symptom.id, isNewOrWorse: markedWorse});
  }

  return (
    <Card
      picture={<BodyThumbnail regions={last.regions} />}
      title={name}
      detail={joinFilled([places, since], '\n')}
      text={rated}
      extra={latestMark && <AdviceLine />}
      onPress={() => navigation.navigate('SymptomEditor', {id: symptom.id, returns: true})}
      testID="ongoing.card">
      <Row wrap>
        {action('same', confirmSame, isConfirmed() && 'primary')}
        {action('changed', () => setSheet('changed'))}
        {action('ended', () => setSheet('ended'))}
      </Row>
      {sheet === 'changed' && (
        <RatingSheet
          title={name}
          detail={joinFilled([places, rated], '\n')}
          kind="symptomUpdate"
          valuesNow={updateNow}
          footer={markedWorse => (
            <Button
              look="secondary"
              icon="human"
              label={t('symptom.changePlaces')}
              onPress={() => changePlaces(markedWorse)}
              testID="quick.places"
            />
          )}
          onClose={close}
        />
      )}
      {sheet === 'ended' && <EndedSheet trail={trail} onClose={close} />}
    </Card>
  );
}

export function OngoingBoard() {
  const trails = useJournal(['ongoing'], readOngoing) ?? [];
  const {t} = useWording();
  const [showsAll, setShowsAll] = useState(false);
  if (trails.length === 0) return null;
  const hidden = trails.length - SHOWN_AT_FIRST;
  return (
    <Board title={t('symptom.ongoingTitle')}>
      {trails.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map(trail => (
        <OngoingCard key={trail.symptom.id} trail={trail} />
      ))}
      {hidden > 0 && (
        <Button
          compact
          look="secondary"
          label={showsAll ? t('symptom.showFewer') : t('symptom.showMore', {count: hidden})}
          aria-expanded={showsAll}
          onPress={() => setShowsAll(!showsAll)}
          testID="ongoing.showAll"
        />
      )}
    </Board>
  );
}
