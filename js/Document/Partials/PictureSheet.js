import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Button, IconButton, makeStyles, Row, Sheet, TileGrid, useTheme, useWording} from '../../controls';
import {StoredPicture, usePicture} from '../StoredPicture';
import {PictureNotice} from './PictureNotice';

const SHARE_OF_WINDOW = 0.5;
const MOST_ZOOM = 4;
// In points, at normal text size. With less, two buttons side by side have room only for their words.
const ROOM_FOR_ICONS = 335;

/** The whole picture at first, or a long one's whole width, and then wider than the sheet with each step. */
function ZoomedPicture({name, label, zoom}) {
  const styles = useStyles();
  const {boardWidth} = useTheme();
  const height = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW);
  const {isLong} = usePicture(name);
  const picture = {name, label, testID: 'picture.shown'};
  return (
    <View style={[styles.window, {height}]}>
      {zoom === 1 && !isLong ? (
        <StoredPicture {...picture} size="100%" />
      ) : (
        <ScrollView nestedScrollEnabled tabIndex={0}>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.filling}>
            <View style={[styles.filling, {width: boardWidth * zoom}]}>
              <StoredPicture {...picture} />
            </View>
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

/** Shows one picture. `onLeaf(step)` is given if there are others; `actions` are its buttons. */
export function PictureSheet({name, title, notice, onLeaf, actions, onClose}) {
  const styles = useStyles();
  const {t} = useWording();
  const {boardWidth, scale} = useTheme();
  const [zoom, setZoom] = useState(1);
  const control = (code, icon, onPress, disabled) => (
    <IconButton
      icon={icon}
      label={t(`picture.${code}`)}
      onPress={onPress}
      disabled={disabled}
      testID={`picture.${code}`}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} testID="picture.sheet">
      <ZoomedPicture key={name} name={name} label={title} zoom={zoom} />
      <Row style={styles.controls}>
        {onLeaf && control('previous', 'chevron-left', () => onLeaf(-1))}
        {control('smaller', 'magnify-minus-outline', () => setZoom(zoom - 1), zoom === 1)}
        {control('larger', 'magnify-plus-outline', () => setZoom(zoom + 1), zoom === MOST_ZOOM)}
        {onLeaf && control('next', 'chevron-right', () => onLeaf(1))}
      </Row>
      <PictureNotice notice={notice} />
      <TileGrid tileWidth={130} columns={2}>
        {actions.map(({code, icon, ...button}) => (
          <Button
            key={code}
            compact
            look="secondary"
            icon={boardWidth / scale >= ROOM_FOR_ICONS && icon}
            label={t(`picture.${code}`)}
            testID={`picture.${code}`}
            {...button}
          />
        ))}
      </TileGrid>
    </Sheet>
  );
}

const useStyles = makeStyles(({colors}) => ({
  window: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.tile},
  filling: {flexGrow: 1},
  controls: {justifyContent: 'center'},
}));
