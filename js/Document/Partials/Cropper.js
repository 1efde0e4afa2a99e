import {useEffect, useEffectEvent} from 'react';
import {useServices, useWording} from '../../controls';

/** Crops a picture for as long as it is mounted. `onDone` gets the new JPEG, or null if the user cancels. */
export function Cropper({name, onDone, onFailed}) {
  const {files, pictures} = useServices().device;
  const {t} = useWording();
  const open = useEffectEvent(() => {
    const words = {title: t('picture.crop'), accept: t('picture.crop'), cancel: t('common.cancel')};
    files
      .uri(name)
      .then(uri => pictures.crop(uri, words))
      .then(onDone, onFailed);
  });
  useEffect(() => open(), []);
  // The phone's cropper has a screen of its own.
  return null;
}
