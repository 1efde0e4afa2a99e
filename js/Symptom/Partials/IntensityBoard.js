import {Board, makeStyles, Problem, Row, Text, TextBox, useWording} from '../../controls';
import {useFormValue, withFormValue} from '../../controls/form';
import {IntensityTiles, scaleInWords} from './IntensityTiles';

const Intensity = withFormValue('intensity', function Intensity({type, value, onChange, problem}) {
  const styles = useStyles();
  const {t} = useWording();
  const words = scaleInWords(type, t);
  return (
    <Board title={words.label}>
      <IntensityTiles
        {...words}
        value={value.trim() === '' ? null : Number(value)}
        onChange={rating => onChange(String(rating))}
        testID="symptom.intensity"
      />
      <Row style={styles.reading}>
        <TextBox
          label={t('symptom.intensityLabel')}
          value={value}
          onChange={onChange}
          invalid={Boolean(problem)}
          placeholder="–"
          inputMode="numeric"
          selectTextOnFocus
          style={styles.number}
          testID="symptom.intensity.input"
        />
        <Text size="button">{t('symptom.outOfTen')}</Text>
      </Row>
      <Problem problem={problem} testID="symptom.intensity.problem" />
    </Board>
  );
});

/** `type` is for an editor that does not hold the symptom's type itself. */
export function IntensityBoard({type}) {
  const {value} = useFormValue('type');
  return <Intensity type={type ?? value} />;
}

const useStyles = makeStyles(({colors, font}) => ({
  reading: {justifyContent: 'center'},
  number: {...font('heading'), width: 88, color: colors.accent, textAlign: 'center'},
}));
