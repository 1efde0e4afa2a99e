import {TurboModuleRegistry} from 'react-native';

// The library's own JavaScript runs, on a fake of its native module.
function storeOn(nativeModule) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);
  return require('../index').settingsStore;
}

const stored = new Map();
const nativeModule = {
  getValues: jest.fn(async (name, keys) => keys.map(key => ({key, value: stored.get(`${name}/${key}`) ?? null}))),
  setValues: async (name, entries) => entries.forEach(({key, value}) => stored.set(`${name}/${key}`, value)),
};
const settingsStore = storeOn(nativeModule);

test('it gives null before the first write, and then the text as written', async () => {
  expect(await settingsStore.read()).toBeNull();
  await settingsStore.write('{"language":"de"}');
  expect(await settingsStore.read()).toBe('{"language":"de"}');
});

test('a failed read is an error, and never passes for a new installation', async () => {
  nativeModule.getValues.mockRejectedValueOnce(new Error('database disk image is malformed'));
  await expect(settingsStore.read()).rejects.toThrow('malformed');
});
