import {useState} from 'react';
import {View} from 'react-native';
import {Button, Column, IconButton, makeStyles, Row, Sheet, Text, useServices, useWording} from '../../controls';
import {StoredPicture} from '../StoredPicture';

// In per cent. Two opposite edges always leave a strip between them.
const STEP = 3;
const MOST_CUT = 90;
const OPPOSITE = {top: 'bottom', bottom: 'top', left: 'right', right: 'left'};
const EDGES = Object.keys(OPPOSITE);

const eachEdge = valueOf => Object.fromEntries(EDGES.map(edge => [edge, valueOf(edge)]));

function EdgeStepper({edge, cuts, onChange}) {
  const {t} = useWording();
  const name = t(`picture.edge.${edge}`);
  const button = (way, icon, step, disabled) => (
    <IconButton
      repeatable
      icon={icon}
      label={t(`picture.${way}`, {edge: name})}
      disabled={disabled}
      onPress={() => onChange({...cuts, [edge]: cuts[edge] + step})}
      testID={`crop.${edge}.${way}`}
    />
  );
  return (
    <Column>
      <Text bold centered>
        {name}
      </Text>
      <Row>
        {button('cutLess', 'minus', -STEP, cuts[edge] === 0)}
        {button('cutMore', 'plus', STEP, cuts[edge] + cuts[OPPOSITE[edge]] >= MOST_CUT)}
      </Row>
    </Column>
  );
}

/** In place of the phone's cropper: each edge is moved in by buttons. */
export function Cropper({name, onDone, onFailed}) {
  const styles = useStyles();
  const {files, pictures} = useServices().device;
  const {t} = useWording();
  const [cuts, setCuts] = useState(() => eachEdge(() => 0));
  const shares = eachEdge(edge => cuts[edge] / 100);
  const cut = () =>
    files
      .read(name)
      .then(bytes => pictures.cut(bytes, shares))
      .then(onDone, onFailed);
  return (
    <Sheet title={t('picture.crop')} onClose={() => onDone(null)} testID="crop.sheet">
      <View style={styles.picture}>
        <StoredPicture name={name} />
        <View style={[styles.kept, eachEdge(edge => `${cuts[edge]}%`)]} />
      </View>
      <Row wrap style={styles.steppers}>
        {EDGES.map(edge => (
          <EdgeStepper key={edge} edge={edge} cuts={cuts} onChange={setCuts} />
        ))}
      </Row>
      <Button icon="crop" label={t('picture.crop')} onPress={cut} testID="crop.apply" />
    </Sheet>
  );
}

const useStyles = makeStyles(({colors, size, space}) => ({
  picture: {width: 200, alignSelf: 'center', overflow: 'hidden'},
  kept: {
    position: 'absolute',
    borderWidth: size.outline,
    borderColor: colors.fill,
    boxShadow: `0 0 0 1000px ${colors.backdrop}`,
  },
  steppers: {justifyContent: 'space-evenly', columnGap: space.xl},
}));
