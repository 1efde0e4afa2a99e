import {useFormikContext} from 'formik';
import {spokenRegions} from '../../codes/regions';
import {Text, useWording} from '../../controls';
import {FIELD_TYPES} from '../../controls/form';
import {rating} from '../../journal/fields';
import {intensityInWords, regionsInWords, typeInWords} from '../../journal/symptoms/wording';
import {capitalized, joinFilled} from '../../utilities/text';

// The sentence is pinned, and must leave room for the form. The board names every place.
const NAMED_PLACES = 4;

/** The entry so far, in a sentence beside Save. `partsOf(values)` gives its `type` and its `time` in words. */
export function SummaryLine({partsOf, isStartOnly}) {
  const wording = useWording();
  const {values} = useFormikContext();
  const {type, time} = partsOf(values);
  const intensity = rating.safeParse(FIELD_TYPES.wholeNumber.fromTyped(values.intensity, wording).value);
  const places = spokenRegions(values.regions).length;
  const sentence = joinFilled([
    type && typeInWords(type, wording),
    places > NAMED_PLACES ? wording.t('symptom.places', {count: places}) : regionsInWords(values.regions, wording),
    intensity.success && intensityInWords(intensity.data, wording),
    time,
  ]);
  return (
    <Text size="pinned" centered testID="symptom.summary">
      {isStartOnly ? wording.t('symptom.began', {sentence}) : capitalized(sentence)}
    </Text>
  );
}
