import {useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Button, Sheet, useIsInFront, useWording} from '../../controls';

const SHARE_OF_WINDOW = 0.5;

export function CameraSheet({Viewfinder, onCaptured, onFailed, onClose}) {
  const {t} = useWording();
  const {height} = useWindowDimensions();
  const viewfinder = useRef(null);
  const [hasStarted, setStarted] = useState(false);
  // A photo that arrives after the sheet was closed is not wanted.
  const capture = () => viewfinder.current.capture().then(bytes => viewfinder.current && onCaptured(bytes), onFailed);
  return (
    <Sheet title={t('picture.camera')} onClose={onClose} testID="camera.sheet">
      <Viewfinder
        ref={viewfinder}
        isActive={useIsInFront()}
        onStarted={() => setStarted(true)}
        onError={onFailed}
        style={{height: height * SHARE_OF_WINDOW}}
      />
      <Button
        icon="camera-outline"
        label={t('picture.capture')}
        disabled={!hasStarted}
        onPress={capture}
        testID="camera.capture"
      />
    </Sheet>
  );
}
