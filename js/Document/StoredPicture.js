import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';
import {Icon, makeStyles, Text, useServices, useWording} from '../controls';

const A4 = 210 / 297;

/** `{uri, aspectRatio}` once the picture is read, or `{isMissing}`. */
function usePicture(name) {
  const {files} = useServices().device;
  const [picture, setPicture] = useState({});
  useEffect(() => {
    let isWanted = true;
    const show = found => isWanted && setPicture({name, ...found});
    const fail = () => show({isMissing: true});
    files
      .uri(name)
      .then(uri => Image.getSize(uri, (width, height) => show({uri, aspectRatio: width / height}), fail))
      .catch(fail);
    return () => void (isWanted = false);
  }, [files, name]);
  return picture.name === name ? picture : {};
}

/**
 * One of the journal's pictures: as wide as its place and in its own shape, or fitted into a square of `size`.
 * Without a `label` it is decoration.
 */
export function StoredPicture({name, label, size, testID}) {
  const styles = useStyles();
  const {t} = useWording();
  const {uri, aspectRatio = A4, isMissing} = usePicture(name);
  const shape = size ? {width: size, height: size} : {width: '100%', aspectRatio};
  if (isMissing) {
    return (
      <View style={[styles.missing, size && shape]}>
        <Icon name="image-off-outline" tone="muted" size={32} />
        {!size && <Text centered>{t('picture.missing')}</Text>}
      </View>
    );
  }
  if (!uri) return <View style={shape} />;
  return (
    <View accessible={Boolean(label)} {...(label && {role: 'img', 'aria-label': label})} style={shape} testID={testID}>
      <Image aria-hidden source={{uri}} resizeMode="contain" style={styles.fill} />
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  missing: {alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.s},
  fill: {width: '100%', height: '100%'},
}));
