import {useFormikContext} from 'formik';
import {View} from 'react-native';
import {Board, Button, IconButton, Labelled, makeStyles, Problem, Row, Text, TextBox, useWording} from '../../controls';
import {useFormValue} from '../../controls/form';
import {SET_FIELDS} from '../typedSets';

function SetRow({row, index, onChange, onRemove}) {
  const styles = useStyles();
  const {t} = useWording();
  const {errors, submitCount} = useFormikContext();
  const number = index + 1;
  const title = t('session.set', {number});
  const problemOf = name => (submitCount > 0 ? errors[`sets.${index}.${name}`] : undefined);
  const names = Object.keys(SET_FIELDS);
  return (
    <View role="group" aria-label={title}>
      <Row style={styles.title}>
        <Text size="button" tone="accent">
          {title}
        </Text>
        {onRemove && (
          <IconButton
            look="plain"
            icon="close"
            label={t('session.removeSet', {number})}
            onPress={onRemove}
            testID={`session.set.${number}.remove`}
          />
        )}
      </Row>
      <Row wrap style={styles.boxes}>
        {names.map(name => (
          <View key={name} style={styles.box}>
            <Labelled label={t(`session.${name}`)}>
              <TextBox
                {...SET_FIELDS[name].props}
                label={`${title}: ${t(`session.${name}`)}`}
                value={row[name]}
                onChange={typed => onChange({...row, [name]: typed})}
                invalid={Boolean(problemOf(name))}
                selectTextOnFocus
                testID={`session.set.${number}.${name}`}
              />
            </Labelled>
          </View>
        ))}
      </Row>
      {names.map(name => (
        <Problem key={name} problem={problemOf(name)} testID={`session.set.${number}.${name}.problem`} />
      ))}
    </View>
  );
}

/** A new set starts as a copy of the last, since most sets repeat it. */
export function SetsBoard() {
  const {t} = useWording();
  const {value: rows, onChange} = useFormValue('sets');
  return (
    <Board title={t('session.sets')}>
      {rows.map((row, index) => (
        <SetRow
          key={index}
          row={row}
          index={index}
          onChange={changed => onChange(rows.map((other, place) => (place === index ? changed : other)))}
          onRemove={rows.length > 1 && (() => onChange(rows.filter((other, place) => place !== index)))}
        />
      ))}
      <Button
        look="secondary"
        icon="plus"
        label={t('session.addSet')}
        onPress={() => onChange([...rows, rows.at(-1)])}
        testID="session.addSet"
      />
    </Board>
  );
}

const useStyles = makeStyles(({scale, size}) => ({
  title: {minHeight: size.control, justifyContent: 'space-between'},
  boxes: {alignItems: 'flex-end'},
  box: {flexGrow: 1, flexShrink: 1, flexBasis: 130 * scale},
}));
