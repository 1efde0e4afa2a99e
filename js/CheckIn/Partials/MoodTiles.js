import {MOOD_FACES} from '../../codes/moods';
import {ChoiceTiles, useWording} from '../../controls';

/** Tapping the chosen face again clears it. */
export function MoodTiles({value, onChange, testID}) {
  const {t} = useWording();
  const options = Object.entries(MOOD_FACES).map(([mood, icon]) => ({
    value: Number(mood),
    label: t(`codes.mood.${mood}`),
    icon,
    iconSize: 32,
  }));
  return (
    <ChoiceTiles
      label={t('codes.scale.mood')}
      options={options}
      value={value}
      onChange={mood => onChange(mood === value ? null : mood)}
      tileWidth={48}
      size="small"
      testID={testID}
    />
  );
}
