import {ChoiceTiles, Text, useWording} from '../../controls';
import {countUpTo} from '../../utilities/numbers';

export function IntensityTiles({value, onChange, testID}) {
  const {t} = useWording();
  const options = countUpTo(0, 10).map(rating => ({
    value: rating,
    label: String(rating),
    'aria-label': t('common.ofTen', {value: rating}),
  }));
  return (
    <>
      <ChoiceTiles
        label={t('symptom.howStrong')}
        options={options}
        value={value}
        onChange={onChange}
        tileWidth={48}
        columns={6}
        maxScale={1.2}
        size="title"
        testID={testID}
      />
      <Text size="small" tone="muted" centered>
        {t('symptom.scaleEnds')}
      </Text>
    </>
  );
}
