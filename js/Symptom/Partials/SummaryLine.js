import {useFormikContext} from 'formik';
import {Text, useTheme, useWording} from '../../controls';
import {FIELD_TYPES} from '../../controls/form';
import {rating} from '../../journal/fields';
import {entryRatingInWords, joinNames, placeNames, typeInWords} from '../../journal/symptoms/wording';
import {capitalized, joinFilled} from '../../utilities/text';

// The sentence is pinned, and must leave room for the form. The boards say everything in full.
const LONGEST_PLACES = 60;
const MOST_LINES = 3;

/** The entry so far, in a sentence beside Save. `partsOf(values)` gives its `type`, `ratedAt` and its `time` in words. */
export function SummaryLine({partsOf}) {
  const wording = useWording();
  const {t} = wording;
  const {scale} = useTheme();
  const {values} = useFormikContext();
  const {type, ratedAt, time} = partsOf(values);
  const {data: intensity} = rating.safeParse(FIELD_TYPES.wholeNumber.fromTyped(values.intensity, wording).value);
  const names = placeNames(values.regions, wording);
  const isLong = names.length > 1 && joinNames(names).length * scale > LONGEST_PLACES;
  const places = isLong ? t('symptom.places', {count: names.length}) : joinNames(names);
  const rated = intensity !== undefined && entryRatingInWords({type, intensity, ratedAt}, wording);
  const parts =
    type === null ? [places, rated, t('symptom.whatIsIt')] : [typeInWords(type, wording), places, rated, time];
  return (
    <Text size="pinned" centered numberOfLines={MOST_LINES} testID="symptom.summary">
      {capitalized(joinFilled(parts))}
    </Text>
  );
}
