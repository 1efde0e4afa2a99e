import {TimeChart, useWording} from '../controls';
import {pointOf} from '../journal/symptoms/trails';
import {intensityInWords} from '../journal/symptoms/wording';

/** The ratings of `observations`. With `joined`, a line runs through them, as for one symptom's trail. */
export function IntensityChart({observations, range, joined, ...chart}) {
  const wording = useWording();
  const points = [...observations].sort((one, other) => (one.at < other.at ? -1 : 1)).map(pointOf);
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
