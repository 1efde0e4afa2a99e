import {errorCodes, pickDirectory} from '@react-native-documents/picker';
import {AndroidScoped, FileSystem} from 'react-native-file-access';
import {removePath} from '../Files/disk';
import {decode, encode} from './pacedBase64';
import {pause} from './pause';

// Only the message tells a full disk or account from any other failure.
const NO_ROOM = /ENOSPC|EDQUOT|no space|quota/i;

/** A folder that the user picks, and that their cloud app keeps in step. Its `place` is the folder's address. */
export const cloudFolder = {
  kind: 'folder',

  /** Null if the user picked none. */
  async choose() {
    try {
      const {uri, bookmarkStatus} = await pickDirectory({requestLongTermAccess: true});
      // Without lasting access, sync would stop at the next launch.
      if (bookmarkStatus !== 'success') throw pause('folderGone');
      return uri;
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  async list(place) {
    // A folder that is gone, or no longer ours, would list as empty.
    if (!(await FileSystem.isDir(place))) throw pause('folderGone');
    return (await FileSystem.statDir(place)).map(({filename, size, path}) => ({name: filename, size, path}));
  },

  read: async ({path}, pace) => decode(await FileSystem.readFile(path, 'base64'), pace),
  remove: ({path}) => removePath(path),

  /** For new names only: writing over a file does not shorten it. */
  async write(place, name, bytes, pace) {
    try {
      await FileSystem.writeFile(AndroidScoped.appendPath(place, name), await encode(bytes, pace), 'base64');
    } catch (error) {
      throw NO_ROOM.test(error.message) ? pause('full') : error;
    }
  },
};
