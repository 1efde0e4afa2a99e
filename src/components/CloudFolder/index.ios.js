import {iCloudSync} from '../../../app.json';
import {decode, encode} from './pacedBase64';
import {pause} from './pause';

// How iCloud lists a file that it has not downloaded yet.
const PLACEHOLDER = /^\.(.+)\.icloud$/;

// Loaded on use, since a build without iCloud has none of the library's native code. Its default scope is the app's
// own container, which the Files app does not show.
const iCloud = async () => (await import('react-native-cloud-storage')).CloudStorage;

/** The app's iCloud container. The library reads and writes text, so files are kept as base64. */
export const cloudFolder = {
  kind: iCloudSync ? 'iCloud' : 'notInBuild',
  choose: async () => 'iCloud',

  async list() {
    const storage = await iCloud();
    if (!(await storage.isCloudAvailable())) throw pause('signedOut');
    const names = await storage.readdir('/').catch(error => {
      // There is no container while iCloud Drive is off for this app.
      throw error.code === 'ERR_DIRECTORY_NOT_FOUND' ? pause('signedOut') : error;
    });
    // iCloud writes and delivers whole files only, so no size is needed to tell one that was cut off.
    return names.map(name => ({name: name.replace(PLACEHOLDER, '$1'), size: null}));
  },

  /** Asks iCloud for a file that is not here yet, so that a later read succeeds. */
  async read({name}, pace) {
    const storage = await iCloud();
    try {
      return await decode(await storage.readFile(name), pace);
    } catch (error) {
      await storage.triggerSync(name);
      throw error;
    }
  },

  write: async (place, name, bytes, pace) => (await iCloud()).writeFile(name, await encode(bytes, pace)),
  remove: async ({name}) => (await iCloud()).unlink(name),
};
