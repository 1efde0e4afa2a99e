import {useFormikContext} from 'formik';
import {memo} from 'react';
import {
  Board,
  ChoiceTiles,
  ClockInput,
  Labelled,
  MomentInput,
  Problem,
  Tile,
  useToday,
  useWording,
} from '../../controls';
import {typedMoment, useFormValue} from '../../controls/form';
import {addDays, today} from '../../utilities/days';
import {addMinutes, clockOf, dayOf, momentAt, now} from '../../utilities/moments';
import {useFormChange} from '../symptomForm';
import {beganEarlier, canBeRatedLater, isRatedLater, shownStart, startingNow, withStart} from '../timingForm';
import {MonthTiles, YearTiles} from './RoughStartTiles';

const TIMES_OF_DAY = {
  night: '03:00',
  morning: '08:00',
  noon: '12:00',
  afternoon: '15:00',
  evening: '19:00',
  late: '22:00',
};

function anHourAgo() {
  const moment = addMinutes(now(), -60);
  return typedMoment(dayOf(moment) === today() ? moment : momentAt(today(), '00:00'));
}

/** What each tile makes of the start. Of an earlier day, no time is assumed. */
const STARTS = {
  now: startingNow,
  earlier: anHourAgo,
  yesterday: () => ({day: addDays(today(), -1), clock: ''}),
  other: ({day, clock, moment, isNow}) => ({day, clock: isNow ? '' : clock, moment, isPicked: true}),
  month: ({day}) => ({day: day || today(), clock: '', precision: 'month'}),
  year: ({day}) => ({day: day || today(), clock: '', precision: 'year'}),
};

/** The tile that a start belongs to by now: a draft may have been begun days ago. */
function tileOf({isNow, precision, isPicked, day}, currentDay) {
  if (isNow) return 'now';
  if (precision) return precision;
  return (!isPicked && {[currentDay]: 'earlier', [addDays(currentDay, -1)]: 'yesterday'}[day]) || 'other';
}

function TimeOfDay({isToday, clock, onChange, invalid}) {
  const {t, format} = useWording();
  const pastTimes = Object.entries(TIMES_OF_DAY)
    .filter(([, value]) => !isToday || value <= clockOf(now()))
    .map(([name, value]) => ({value, label: t(`symptom.timeOfDay.${name}`), caption: format.clock(value)}));
  const input = {label: t('common.time'), value: clock, onChange};
  return (
    <Labelled label={t('common.time')}>
      {pastTimes.length > 0 && <ChoiceTiles {...input} options={pastTimes} columns={3} testID="symptom.start.at" />}
      <ClockInput {...input} invalid={invalid} testID="symptom.start.clock" />
    </Labelled>
  );
}

function RatingTime({times, isStored, problem, onChange}) {
  const {t, format} = useWording();
  const {rated} = times;
  const isLater = isRatedLater(times);
  const laterLabel = isStored
    ? t('symptom.ratedFor.later')
    : rated.day === today()
      ? t('symptom.start.now')
      : format.day(rated.day);
  return (
    <Labelled label={t('symptom.ratedFor.question')} problem={problem} testID="symptom.rated">
      <ChoiceTiles
        label={t('symptom.ratedFor.question')}
        options={[
          {value: 'now', label: laterLabel, disabled: !canBeRatedLater(times)},
          {value: 'start', label: t('symptom.ratedFor.start')},
        ]}
        value={isLater ? 'now' : 'start'}
        onChange={choice => onChange({...rated, isForStart: choice === 'start'})}
        testID="symptom.rated"
      />
      {isStored && isLater && (
        <MomentInput
          label={t('symptom.whenRated')}
          value={rated}
          onChange={onChange}
          invalid={Boolean(problem)}
          testID="symptom.rated"
        />
      )}
    </Labelled>
  );
}

const When = memo(function When({isStored, startProblem, ratedProblem, change, ...times}) {
  const wording = useWording();
  const {t} = wording;
  const start = shownStart(times, wording);
  const tile = tileOf(start, useToday());
  const setStart = next => change(values => withStart(values, next));
  const amend = changed => setStart({...start, ...changed});
  const invalid = Boolean(startProblem);

  return (
    <Board title={t('symptom.when')}>
      <ChoiceTiles
        label={t('symptom.when')}
        options={Object.keys(STARTS).map(value => ({value, label: t(`symptom.start.${value}`)}))}
        value={tile}
        onChange={chosen => (chosen !== tile || chosen === 'now') && setStart(STARTS[chosen](start))}
        columns={3}
        testID="symptom.start"
      />
      {(tile === 'earlier' || tile === 'yesterday') && (
        <TimeOfDay
          isToday={tile === 'earlier'}
          clock={start.clock}
          onChange={clock => amend({clock})}
          invalid={invalid}
        />
      )}
      {tile === 'other' && (
        <Labelled label={t('symptom.startLabel')}>
          <MomentInput
            label={t('symptom.startLabel')}
            value={start}
            onChange={typed => amend({...typed, isPicked: true})}
            invalid={invalid}
            testID="symptom.start"
          />
        </Labelled>
      )}
      {!start.isNow && !start.precision && (
        <Tile
          label={t('symptom.timeUnknown')}
          selected={start.clock === ''}
          onPress={() => amend({clock: ''})}
          testID="symptom.start.noTime"
        />
      )}
      {tile === 'month' && <MonthTiles day={start.day} onChange={day => amend({day})} />}
      {tile === 'year' && <YearTiles day={start.day} onChange={day => amend({day})} />}
      <Problem problem={startProblem} testID="symptom.start.problem" />
      {beganEarlier(times) && (
        <RatingTime
          times={times}
          isStored={isStored}
          problem={ratedProblem}
          onChange={rated => change(() => ({rated}))}
        />
      )}
    </Board>
  );
});

export function WhenBoard({isStored}) {
  const {start, duration, rated} = useFormikContext().values;
  const problems = {startProblem: useFormValue('start').problem, ratedProblem: useFormValue('rated').problem};
  return <When {...{start, duration, rated, isStored}} {...problems} change={useFormChange()} />;
}
