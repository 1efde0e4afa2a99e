import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera, getDefaultCameraDevice, usePhotoOutput, VisionCamera} from 'react-native-vision-camera';
import {decoded, imageOf} from '../../Pictures/__test__/nitroImageFake';
import {camera} from '../index';

jest.mock('react-native-nitro-image', () => require('../../Pictures/__test__/nitroImageFake'));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {requestCameraPermission: jest.fn()},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

beforeEach(() => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  getDefaultCameraDevice.mockImplementation(async position => ({position}));
});

test('a refusal gives no viewfinder, and a phone without a camera is an error', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);
  expect(await camera.open()).toBeNull();
  VisionCamera.cameraPermissionStatus = 'authorized';
  getDefaultCameraDevice.mockResolvedValue(undefined);
  await expect(camera.open()).rejects.toThrow('No camera');
});

test('the back camera gives a JPEG, and the photo is let go', async () => {
  const photo = {toImageAsync: async () => imageOf({width: 3024, height: 4032, shows: 'letter'}), dispose: jest.fn()};
  const output = {capturePhoto: async () => photo};
  usePhotoOutput.mockReturnValue(output);
  const Viewfinder = await camera.open();
  const ref = createRef();
  await render(<Viewfinder ref={ref} isActive />);
  expect(Camera.mock.lastCall[0]).toMatchObject({device: {position: 'back'}, outputs: [output], isActive: true});
  expect(decoded(await ref.current.capture())).toMatchObject({shows: 'letter', format: 'jpg', height: 2309});
  expect(photo.dispose).toHaveBeenCalled();
});
