import {Image} from 'react-native';

const photoLibrary = () => import('./photoLibrary');

export const pictures = {
  /**
   * Lets the user choose up to `limit` pictures; none if they cancel. Each comes as a function that reads it, to be
   * called once: it resolves to an upright JPEG without tags, or rejects if the file is no picture.
   */
  pick: async limit => (await photoLibrary()).pick(limit),

  /** Opens the phone's cropper, labelled by `{title, accept, cancel}`. Gives a JPEG, or null if the user cancels. */
  crop: async (uri, words) => (await photoLibrary()).crop(uri, words),

  /** A JPEG of the picture, a quarter turn clockwise. */
  rotate: async uri => (await photoLibrary()).rotate(uri),

  /** `{width, height}`. Rejects if there is no picture at this address. */
  measure: uri => Image.getSize(uri),
};
