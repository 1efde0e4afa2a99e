import {Linking} from 'react-native';
import {Banner, Button, useWording} from '../../controls';

/** Says why a step with the camera, the library or the cropper changed nothing. */
export function PictureNotice({notice}) {
  const {t} = useWording();
  if (!notice) return null;
  const {code, ...values} = notice;
  return (
    <Banner
      tone={['cancelled', 'stopped'].includes(code) ? 'accent' : 'advice'}
      text={t(`picture.notice.${code}`, values)}
      testID="picture.notice">
      {code === 'denied' && (
        <Button compact look="secondary" label={t('picture.openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Banner>
  );
}
