import {ChoiceTiles, Labelled, useWording} from '../../controls';

const COUNTS = [2, 3, 5, 10, 20];

/** How many times a short symptom came. It may stay unsaid, so a second tap takes a choice back. */
export function OccurrenceTiles({value, onChange, testID}) {
  const {t} = useWording();
  return (
    <Labelled label={t('symptom.howOften')}>
      <ChoiceTiles
        label={t('symptom.howOften')}
        options={COUNTS.map(count => ({value: count, label: `${count}×`, 'aria-label': t('symptom.times', {count})}))}
        value={value}
        onChange={count => onChange(count === value ? null : count)}
        tileWidth={48}
        maxScale={1.5}
        testID={testID}
      />
    </Labelled>
  );
}
