import {Board, makeStyles, Problem, Row, Text, TextBox, useWording} from '../../controls';
import {withFormValue} from '../../controls/form';
import {IntensityTiles} from './IntensityTiles';

export const IntensityBoard = withFormValue('intensity', function IntensityBoard({value, onChange, problem}) {
  const styles = useStyles();
  const {t} = useWording();
  return (
    <Board title={t('symptom.howStrong')}>
      <IntensityTiles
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

const useStyles = makeStyles(({colors, font}) => ({
  reading: {justifyContent: 'center'},
  number: {...font('heading'), width: 88, color: colors.accent, textAlign: 'center'},
}));
