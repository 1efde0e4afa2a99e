import {useFormikContext} from 'formik';
import {useState} from 'react';
import {IconButton, makeStyles, Row, Text, Touch, useTheme, useWording} from '../../controls';
import {likelyTypes} from '../../journal/symptoms/habits';
import {typeInWords} from '../../journal/symptoms/wording';
import {NewEntrySheet} from './NewEntrySheet';
import {TypeSheet, typeTestID} from './TypeSheet';

const MOST_TYPES = 3;
// A type's longest word takes about this many times the font's size.
const WIDTH_IN_EMS = 5.4;

/** Pinned in place of Save (`children`) until a type is chosen. `onQuickSave` saves a sheet's values. */
export function LikelyTypes({habits = [], ownTypes, onQuickSave, children}) {
  const styles = useStyles();
  const wording = useWording();
  const {font, size, space, width} = useTheme();
  const {values, setValues, setFieldValue} = useFormikContext();
  const [isListing, setIsListing] = useState(false);
  const [quickType, setQuickType] = useState(null);
  const room = Math.min(width, size.column) - 2 * space.l - size.touch;
  const fitting = Math.min(MOST_TYPES, Math.floor(room / (font('pinned').fontSize * WIDTH_IN_EMS + space.m)));

  function choose(type) {
    setIsListing(false);
    if (typeof type === 'string') setQuickType(type);
    else void setFieldValue('type', type);
  }
  async function goOn(chosen) {
    await setValues(chosen);
    setQuickType(null);
  }
  async function save(chosen) {
    await onQuickSave(chosen);
    // If the form holds a problem, it is shown there.
    setQuickType(null);
  }

  const offer = (
    <Row role="group" aria-label={wording.t('symptom.what')} style={styles.row}>
      {likelyTypes(values.regions, habits)
        .slice(0, fitting)
        .map(type => (
          <Touch
            key={type}
            onPress={() => choose(type)}
            style={styles.type}
            testID={typeTestID('symptom.likely', type)}>
            <Text size="pinned" tone="onFill" centered numberOfLines={2} style={styles.name}>
              {typeInWords(type, wording)}
            </Text>
          </Touch>
        ))}
      <IconButton
        icon="dots-horizontal"
        label={wording.t('symptom.otherTypes')}
        onPress={() => setIsListing(true)}
        style={styles.others}
        testID="symptom.otherTypes"
      />
    </Row>
  );
  return (
    <>
      {values.type === null ? offer : children}
      {isListing && <TypeSheet ownTypes={ownTypes} onChoose={choose} onClose={() => setIsListing(false)} />}
      {quickType && (
        <NewEntrySheet type={quickType} form={values} onSave={save} onGoOn={goOn} onClose={() => setQuickType(null)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({colors, radius, size}) => ({
  row: {alignItems: 'stretch'},
  type: {
    flex: 1,
    minHeight: size.control,
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  name: {paddingHorizontal: 1},
  others: {width: size.touch, borderRadius: radius.card},
}));
