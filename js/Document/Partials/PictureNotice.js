import {useEffect, useRef} from 'react';
import {Linking, View} from 'react-native';
import {Banner, Button, useReveal, useWording} from '../../controls';

const EXPECTED = ['cancelled', 'stopped'];

/** Says why a step with the camera, the library, a PDF or the cropper changed nothing. */
export function PictureNotice({notice}) {
  const {t} = useWording();
  const banner = useRef(null);
  const reveal = useReveal();
  useEffect(() => {
    if (notice && !EXPECTED.includes(notice.code)) reveal(banner.current);
  }, [notice, reveal]);
  if (!notice) return null;
  const {code, ...values} = notice;
  return (
    <View ref={banner} collapsable={false}>
      <Banner
        tone={EXPECTED.includes(code) ? 'accent' : 'advice'}
        text={t(`picture.notice.${code}`, values)}
        testID="picture.notice">
        {code === 'denied' && (
          <Button compact look="secondary" label={t('picture.openSettings')} onPress={() => Linking.openSettings()} />
        )}
      </Banner>
    </View>
  );
}
