import {FileSystem} from 'react-native-file-access';

export const uriOf = path => `file://${encodeURI(path)}`;
export const pathOfUri = uri => decodeURI(uri.replace(/^file:\/\//, ''));

export const namesIn = async folder => ((await FileSystem.exists(folder)) ? FileSystem.ls(folder) : []);

/** Android refuses to make a folder that is there already. */
export async function ensureFolder(folder) {
  try {
    await FileSystem.mkdir(folder);
  } catch (error) {
    if (!(await FileSystem.exists(folder))) throw error;
  }
}

/** A file, or a folder with all that is in it. Both phones refuse to remove what is not there. */
export async function removePath(path) {
  try {
    await FileSystem.unlink(path);
  } catch (error) {
    if (await FileSystem.exists(path)) throw error;
  }
}
