import {Dirs, FileSystem} from 'react-native-file-access';
import {fromBase64, toBase64} from './base64';
import {ensureFolder, namesIn, removePath, uriOf} from './disk';
import {PICTURES_FOLDER, TRANSIT_FOLDER} from './folders';

// Where the libraries leave their copies if the app is killed: in iOS's tmp, and in the cache by these names. The file
// picker's is a folder named by a UUID, and the PDF renderer names its pages so.
const IOS_TEMPORARY_FOLDER = Dirs.LibraryDir?.replace(/Library$/, 'tmp');
const COPIES = /^rn_image_picker|^react-native-image-crop-picker|^[\da-f-]{36}(\.jpg)?$|\.pdf$/i;

const pathOf = name => `${PICTURES_FOLDER}/${name}`;

/** For folders that the system uses too. It does not let go of its own files, which is no failure. */
async function removeWhatCanGo(folder, isWanted = () => true) {
  const names = folder ? await namesIn(folder) : [];
  await Promise.allSettled(names.filter(isWanted).map(name => removePath(`${folder}/${name}`)));
}

/** The journal's pictures, by their bare names. */
export const files = {
  list: () => namesIn(PICTURES_FOLDER),
  read: async name => fromBase64(await FileSystem.readFile(pathOf(name), 'base64')),
  remove: name => removePath(pathOf(name)),
  uri: async name => uriOf(pathOf(name)),

  /** A picture gets its name only once it is whole. */
  async write(name, bytes) {
    const unfinished = pathOf(`${name}.part`);
    await ensureFolder(PICTURES_FOLDER);
    try {
      await FileSystem.writeFile(unfinished, toBase64(bytes), 'base64');
      await FileSystem.mv(unfinished, pathOf(name));
    } finally {
      await removePath(unfinished);
    }
  },

  async clearTransit() {
    await removePath(TRANSIT_FOLDER);
    await removeWhatCanGo(IOS_TEMPORARY_FOLDER);
    await removeWhatCanGo(Dirs.CacheDir, name => COPIES.test(name));
  },

  async clear() {
    await removePath(PICTURES_FOLDER);
    await files.clearTransit();
    await removeWhatCanGo(Dirs.CacheDir);
  },
};
