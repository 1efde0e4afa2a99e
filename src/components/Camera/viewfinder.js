import {useImperativeHandle} from 'react';
import {Camera, getDefaultCameraDevice, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import {encodeJpeg} from '../Pictures/encode';

export async function openViewfinder() {
  if (VisionCamera.cameraPermissionStatus !== 'authorized' && !(await VisionCamera.requestCameraPermission())) {
    return null;
  }
  const device = await getDefaultCameraDevice('back');
  if (!device) throw new Error('No camera');

  return function Viewfinder({ref, ...props}) {
    const output = usePhotoOutput({containerFormat: 'jpeg'});
    useImperativeHandle(ref, () => ({
      // The photo stays in memory, so there is no temporary file to leave behind.
      async capture() {
        const photo = await output.capturePhoto({}, {});
        try {
          return await encodeJpeg(await photo.toImageAsync());
        } finally {
          photo.dispose();
        }
      },
    }));
    return (
      <Camera
        device={device}
        outputs={[output]}
        resizeMode="contain"
        // On Android the other mode draws on a surface of its own, which does not follow the sheet around it.
        implementationMode="compatible"
        enableNativeTapToFocusGesture
        {...props}
      />
    );
  };
}
