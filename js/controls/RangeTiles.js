import {RANGE_CODES} from '../utilities/days';
import {useWording} from './services';
import {ChoiceTiles} from './TileGrid';

/** 4 weeks, 3 months or 12 months. `rangeEnding` turns the code into days. */
export function RangeTiles(props) {
  const {t} = useWording();
  const options = RANGE_CODES.map(value => ({value, label: t(`range.${value}`)}));
  return <ChoiceTiles label={t('range.label')} options={options} tileWidth={84} {...props} />;
}
