import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';
import {Icon, makeStyles, Text, useServices, useWording} from '../controls';
import {isStrip} from '../utilities/strips';

const A4 = 210 / 297;

/** `{uri, aspectRatio, isLong}` once the picture is read, or `{isMissing}`. */
export function usePicture(name) {
  const {files, pictures} = useServices().device;
  const [picture, setPicture] = useState({});
  useEffect(() => {
    let isWanted = true;
    async function read() {
      const uri = await files.uri(name);
      const size = await pictures.measure(uri);
      return {uri, aspectRatio: size.width / size.height, isLong: isStrip(size)};
    }
    read()
      .catch(() => ({isMissing: true}))
      .then(found => isWanted && setPicture({name, ...found}));
    return () => void (isWanted = false);
  }, [files, pictures, name]);
  return picture.name === name ? picture : {};
}

/** Where the whole picture lies, behind the frame of one of its parts. */
function placeBehind(part, aspectRatio) {
  const height = (100 * part.aspectRatio) / aspectRatio;
  return {height: `${height}%`, top: `${part.position * (100 - height)}%`};
}

/**
 * One of the journal's pictures: as wide as its place and in its own shape, or fitted into a square of `size`, which a
 * long one fills. `part` is one from `partsOfStrip`. Without a `label` it is decoration.
 */
export function StoredPicture({name, label, size, part, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const {uri, aspectRatio = A4, isLong, isMissing} = usePicture(name);
  const shape = size ? {width: size, height: size} : {width: '100%', aspectRatio: part?.aspectRatio ?? aspectRatio};
  if (isMissing) {
    return (
      <View style={[styles.missing, size && shape]}>
        <Icon name="image-off-outline" tone="muted" size={32} />
        {typeof size !== 'number' && <Text centered>{t('picture.missing')}</Text>}
      </View>
    );
  }
  if (!uri) return <View style={shape} />;
  return (
    <View
      accessible={Boolean(label)}
      {...(label && {role: 'img', 'aria-label': label})}
      style={[styles.frame, shape]}
      testID={testID}>
      <Image
        aria-hidden
        source={{uri}}
        resizeMode={isLong ? 'cover' : 'contain'}
        // Android would shrink it to about 2,000 pixels in length.
        resizeMethod={isLong && !size ? 'none' : 'auto'}
        style={[styles.fill, part && placeBehind(part, aspectRatio)]}
      />
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  missing: {alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.s},
  frame: {overflow: 'hidden'},
  fill: {position: 'absolute', width: '100%', height: '100%'},
}));
