import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {fromBase64, toBase64} from '../Files/base64';
import {ensureFolder, removePath} from '../Files/disk';
import {TRANSIT_FOLDER} from '../Files/folders';
import {unlessClosed} from '../NativeScreens';
import {openShareSheet} from './shareSheet';

const CHOSEN = 'chosen';

async function freePath(name) {
  const path = `${TRANSIT_FOLDER}/${name}`;
  await ensureFolder(TRANSIT_FOLDER);
  await removePath(path);
  return path;
}

/** Only a file of our own can be read at any offset. In the transit folder, it cannot be left behind. */
async function copyToTransit(uri) {
  const [copy] = await keepLocalCopy({files: [{uri, fileName: CHOSEN}], destination: 'cachesDirectory'});
  if (copy.status !== 'success') throw new Error(copy.copyError);
  const path = await freePath(CHOSEN);
  await FileSystem.mv(copy.localUri, path);
  return path;
}

export const sharing = {
  /** A file that is written bit by bit. `share` resolves to false if the user closed the share sheet. */
  async createFile(name) {
    const path = await freePath(name);
    // iOS appends only to a file that exists.
    await FileSystem.writeFile(path, '');
    return {
      async append(bytes) {
        try {
          await FileSystem.appendFile(path, toBase64(bytes), 'base64');
        } catch (error) {
          // Half a file would keep a full phone from saving anything.
          await removePath(path);
          throw error;
        }
      },
      share: mimeType => openShareSheet(name, mimeType),
    };
  },

  /** `{path, size, read(offset, length), close()}`, or null if the user chose none. */
  async chooseFile() {
    // Any type, since providers do not agree on what a zip or JSON is called.
    const [chosen] = await unlessClosed(pick(), []).catch(error => {
      if (error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    });
    if (!chosen) return null;
    const path = await copyToTransit(chosen.uri);
    return {
      path,
      size: (await FileSystem.stat(path)).size,
      read: async (offset, length) => fromBase64(await FileSystem.readFileChunk(path, offset, length, 'base64')),
      close: () => removePath(path),
    };
  },
};
