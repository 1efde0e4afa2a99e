import {MOOD_FACES} from '../../codes/moods';
import {ChoiceTiles, useWording} from '../../controls';

export function MoodTiles({value, onChange, testID}) {
  const {t} = useWording();
  const options = Object.entries(MOOD_FACES).map(([mood, icon]) => ({
    value: Number(mood),
    label: t(`codes.mood.${mood}`),
    icon,
    iconSize: 36,
  }));
  return (
    <ChoiceTiles
      label={t('codes.scale.mood')}
      options={options}
      value={value}
      onChange={onChange}
      tileWidth={48}
      size="small"
      testID={testID}
    />
  );
}
