import {TurboModuleRegistry} from 'react-native';

test("on a phone, which has no crypto of its own, the bytes are the system's", () => {
  Object.defineProperty(globalThis, 'crypto', {value: undefined, writable: true});
  globalThis.RN$Bridgeless = true;
  const getRandomBase64 = count => Buffer.from([7, 0, 255, 42, 9].slice(0, count)).toString('base64');
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({getRandomBase64});
  expect(require('../index').randomBytes(4)).toEqual(new Uint8Array([7, 0, 255, 42]));
});
