import {Board, ChoiceTiles, ClockInput, Labelled, MomentInput, Problem, useToday, useWording} from '../../controls';
import {typedMoment, withFormValue} from '../../controls/form';
import {addDays, today} from '../../utilities/days';
import {addMinutes, clockOf, dayOf, momentAt, now} from '../../utilities/moments';
import {isStillNow} from '../symptomForm';

const TIMES_OF_DAY = {
  night: '03:00',
  morning: '08:00',
  noon: '12:00',
  afternoon: '15:00',
  evening: '19:00',
  late: '22:00',
};

const FIRST_OFFERS = {
  now,
  earlier: () => (dayOf(addMinutes(now(), -60)) === today() ? addMinutes(now(), -60) : momentAt(today(), '00:00')),
  yesterday: () => momentAt(addDays(today(), -1), clockOf(now())),
};

/** The tile that a start belongs to by now: a draft may have been begun days ago. */
function tileOf(start, currentDay) {
  const {isPicked, day} = start;
  if (isStillNow(start)) return 'now';
  if (isPicked) return 'other';
  return {[currentDay]: 'earlier', [addDays(currentDay, -1)]: 'yesterday'}[day] ?? 'other';
}

export const WhenBoard = withFormValue('start', function WhenBoard({value: start, onChange, problem}) {
  const {t, format} = useWording();
  const currentDay = useToday();
  const tile = tileOf(start, currentDay);
  const change = changed => onChange({...start, isNow: false, ...changed});
  function choose(chosen) {
    if (chosen === 'other') change({isPicked: true});
    else if (chosen !== tile || chosen === 'now')
      onChange({...typedMoment(FIRST_OFFERS[chosen]()), isNow: chosen === 'now'});
  }
  const pastTimes = Object.entries(TIMES_OF_DAY)
    .filter(([, clock]) => tile === 'yesterday' || clock <= clockOf(now()))
    .map(([name, clock]) => ({value: clock, label: t(`symptom.timeOfDay.${name}`), caption: format.clock(clock)}));

  return (
    <Board title={t('symptom.when')}>
      <ChoiceTiles
        label={t('symptom.when')}
        options={['now', 'earlier', 'yesterday', 'other'].map(value => ({value, label: t(`symptom.start.${value}`)}))}
        value={tile}
        onChange={choose}
        columns={2}
        testID="symptom.start"
      />
      {(tile === 'earlier' || tile === 'yesterday') && (
        <Labelled label={t('common.time')}>
          {pastTimes.length > 0 && (
            <ChoiceTiles
              label={t('common.time')}
              options={pastTimes}
              value={start.clock}
              onChange={clock => change({clock})}
              columns={3}
              testID="symptom.start.at"
            />
          )}
          <ClockInput
            label={t('common.time')}
            value={start.clock}
            onChange={clock => change({clock})}
            invalid={Boolean(problem)}
            testID="symptom.start.clock"
          />
        </Labelled>
      )}
      {tile === 'other' && (
        <Labelled label={t('symptom.startLabel')}>
          <MomentInput
            label={t('symptom.startLabel')}
            value={start}
            onChange={typed => change({...typed, isNow: false, isPicked: true})}
            invalid={Boolean(problem)}
            testID="symptom.start"
          />
        </Labelled>
      )}
      <Problem problem={problem} testID="symptom.start.problem" />
    </Board>
  );
});
