import {TimeChart, useWording} from '../controls';
import {intensityInWords} from '../journal/symptoms/wording';
import {clockOf, dayOf} from '../utilities/moments';

function pointOf({at, intensity}) {
  const [hours, minutes] = clockOf(at).split(':').map(Number);
  return {day: dayOf(at), part: (hours * 60 + minutes) / (24 * 60), value: intensity, at};
}

/** The ratings of `observations`. With `joined`, a line runs through them, as for one symptom's trail. */
export function IntensityChart({observations, range, joined, ...chart}) {
  const wording = useWording();
  const points = observations.map(pointOf).sort((one, other) => (one.at < other.at ? -1 : 1));
  return (
    <TimeChart
      label={wording.t('symptom.intensityChart')}
      points={points}
      range={range}
      max={10}
      joinDays={joined ? Infinity : -1}
      describe={({value}) => intensityInWords(value, wording)}
      {...chart}
    />
  );
}
