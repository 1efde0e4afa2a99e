import {useFormikContext} from 'formik';
import {Text, useTheme, useWording} from '../../controls';
import {FIELD_TYPES} from '../../controls/form';
import {rating} from '../../journal/fields';
import {intensityInWords, regionsInWords, typeInWords} from '../../journal/symptoms/wording';
import {capitalized, joinFilled} from '../../utilities/text';

/** The entry so far, in a sentence beside Save. `partsOf(values)` gives its `type` and its `time` in words. */
export function SummaryLine({partsOf}) {
  const wording = useWording();
  const {scale} = useTheme();
  const {values} = useFormikContext();
  const {type, time} = partsOf(values);
  const intensity = rating.safeParse(FIELD_TYPES.wholeNumber.fromTyped(values.intensity, wording).value);
  const sentence = joinFilled([
    type && typeInWords(type, wording),
    regionsInWords(values.regions, wording),
    intensity.success && intensityInWords(intensity.data, wording),
    time,
  ]);
  // Large text would leave no room for the form, and every part is also said in full on its board.
  return (
    <Text
      size={scale > 1.3 ? 'small' : 'body'}
      bold
      centered
      numberOfLines={scale > 1.3 ? 2 : 3}
      testID="symptom.summary">
      {capitalized(sentence)}
    </Text>
  );
}
