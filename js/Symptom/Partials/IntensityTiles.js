import {ChoiceTiles, Text, useTheme, useWording} from '../../controls';
import {countUpTo} from '../../utilities/numbers';

/** The `label` and `ends` of the scale on which this type of symptom is rated. */
export const scaleInWords = (type, t) =>
  type === 'fall'
    ? {label: t('symptom.howHurt'), ends: t('symptom.hurtEnds')}
    : {label: t('symptom.howStrong'), ends: t('symptom.scaleEnds')};

/** Tiles from 0 to 10. `ends` is the line under them that says what 0 and 10 mean. */
export function IntensityTiles({label, ends, value, onChange, testID}) {
  const {t} = useWording();
  const {boardWidth, scale} = useTheme();
  const fitsTwoRows = boardWidth >= 328 && scale <= 1.3;
  const options = countUpTo(0, 10).map(rating => ({
    value: rating,
    label: String(rating),
    'aria-label': t('common.ofTen', {value: rating}),
  }));
  return (
    <>
      <ChoiceTiles
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        tileWidth={48}
        columns={fitsTwoRows ? 6 : 4}
        maxScale={1}
        size="title"
        testID={testID}
      />
      <Text size="small" tone="muted" centered>
        {ends}
      </Text>
    </>
  );
}
