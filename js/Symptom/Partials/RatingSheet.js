import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Row, Sheet, Text, Toggle, useTheme, useWording} from '../../controls';
import {regionsInWords, typeInWords} from '../../journal/symptoms/wording';
import {capitalized} from '../../utilities/text';
import {BodyThumbnail} from '../BodyFigure';
import {DoctorAdvice} from '../DoctorAdvice';
import {IntensityTiles, scaleInWords} from './IntensityTiles';

// In points, at normal text size.
const ROOMY_HEIGHT = 780;

/**
 * Tiles from 0 to 10 for a symptom, where a tap saves. Above them stand its places, the `lines` that say what else is
 * saved, the `choices`, and the switch `mark` (`{value, onChange}`). `revealed` is what a choice has brought up.
 */
export function RatingSheet({type, regions, lines, linesChange, choices, revealed, mark, footer, onRate, onClose}) {
  const wording = useWording();
  const {t} = wording;
  const {scale} = useTheme();
  // Nothing may move under the finger. A sheet with room grows upwards, so what appears goes above what was tapped.
  // One with none keeps its top edge, and what appears goes below.
  const growsUpwards = useWindowDimensions().height / scale >= ROOMY_HEIGHT;
  const saysBelow = linesChange && !growsUpwards;
  // The advice's words stand on the side of the switch, so that many doctors' buttons cannot push them out of sight.
  const advice = mark.value && <DoctorAdvice textLast={growsUpwards} />;
  const words = scaleInWords(type, t);
  const said = (
    <Text tone="muted" testID="quick.summary">
      {lines.filter(Boolean).map(capitalized).join('\n')}
    </Text>
  );
  return (
    <Sheet
      tall={!growsUpwards}
      keepsEnd={growsUpwards}
      title={typeInWords(type, wording)}
      onClose={onClose}
      testID="quick.sheet">
      <Row style={styles.subject}>
        {regions.length > 0 && growsUpwards && <BodyThumbnail regions={regions} height={72} />}
        <View style={styles.words}>
          {regions.length > 0 && (
            <Text bold testID="quick.placesInWords">
              {capitalized(regionsInWords(regions, wording))}
            </Text>
          )}
          {!saysBelow && said}
        </View>
      </Row>
      {growsUpwards && advice}
      {growsUpwards && revealed}
      {choices}
      {!growsUpwards && revealed}
      {saysBelow && said}
      <Toggle label={t('symptom.newOrWorse')} {...mark} testID="quick.newOrWorse" />
      {!growsUpwards && advice}
      <Text bold centered>
        {t('symptom.tapSaves', {question: words.label})}
      </Text>
      <IntensityTiles {...words} value={null} onChange={onRate} testID="quick.intensity" />
      {footer}
    </Sheet>
  );
}

const styles = StyleSheet.create({subject: {gap: 12}, words: {flex: 1}});
