import {Board, Text, TimeChart, useJournal, useSettings, useWording} from '../controls';
import {HEALTH_KINDS} from '../journal/kinds/healthSample';
import {dayCount} from '../utilities/days';
import {grouped} from '../utilities/lists';

// A chart reaches to `max`, and grows by `step`s if a value is higher. Sleep is drawn in hours.
const SCALES = {
  steps: {max: 10000, step: 2000, perUnit: 1},
  sleepMinutes: {max: 12, step: 2, perUnit: 60},
  restingHeartRate: {max: 120, step: 20, perUnit: 1},
};

function valueInWords(kind, value, {t, format}) {
  const whole = Math.round(value);
  return t(`health.value.${kind}`, {value: format.number(whole), hours: Math.floor(whole / 60), minutes: whole % 60});
}

function HealthBoard({kind, samples, range}) {
  const wording = useWording();
  const {t} = wording;
  const {max, step, perUnit} = SCALES[kind];
  const points = samples.map(({date, value}) => ({day: date, value: value / perUnit}));
  const highest = Math.max(...points.map(({value}) => value));
  const average = samples.reduce((sum, {value}) => sum + value, 0) / samples.length;
  const title = t(`health.title.${kind}`);
  return (
    <Board title={title} testID={`health.${kind}`}>
      <Text testID="history.observation">
        {t('health.observation', {
          days: samples.length,
          total: dayCount(range),
          average: valueInWords(kind, average, wording),
        })}
      </Text>
      <TimeChart
        label={title}
        points={points}
        range={range}
        max={Math.max(max, Math.ceil(highest / step) * step)}
        describe={({value}) => valueInWords(kind, value * perUnit, wording)}
        testID={`health.${kind}.chart`}
      />
      <Text size="small" tone="muted">
        {t(`health.caption.${kind}`)}
      </Text>
    </Board>
  );
}

/** A board for each kind that has values in `range`. Values that were read stay when the switch is turned off. */
export function HealthBoards({range: wanted}) {
  const {t} = useWording();
  const {healthOn} = useSettings();
  // The range comes back with its values, so that old values are never drawn on a new range.
  const read = useJournal(['healthSamples', wanted], async journal => ({
    range: wanted,
    byKind: grouped(await journal.list('healthSample', wanted), ({kind}) => kind),
  }));
  if (!read) return null;

  const {range, byKind} = read;
  if (healthOn && byKind.size === 0) {
    return (
      <Board title={t('health.toggle')}>
        <Text testID="health.none">{t('health.none')}</Text>
      </Board>
    );
  }
  return HEALTH_KINDS.filter(kind => byKind.has(kind)).map(kind => (
    <HealthBoard key={kind} kind={kind} samples={byKind.get(kind)} range={range} />
  ));
}
