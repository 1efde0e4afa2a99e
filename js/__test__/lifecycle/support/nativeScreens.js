// The native modules that put a screen of their own above the app, and those that read and print pictures.
import {CLOUD, failure, pathOf} from './storage';

// Android's web view gets the page as a data URL, and drops one that is longer than this.
const LONGEST_DATA_URL = 20 * 1024 * 1024;

// Pictures are passed on as they are.
const imageOf = bytes => ({
  width: 1600,
  height: 2400,
  resizeAsync: async () => imageOf(bytes),
  renderIntoAsync: async image => image,
  toEncodedImageDataAsync: async () => ({buffer: new Uint8Array(bytes).buffer}),
  dispose() {},
});

/** `present(name, {accept, cancel})` shows a screen, and gives what the user's choice of those two returns. */
export function createNativeScreens(system, storage, present) {
  const shared = [];
  const refusing = code => () => Promise.reject(failure({code}));
  function leaveCopy(path, content) {
    storage.write(path, Buffer.from(content));
    return encodeURI(`file://${path}`);
  }

  const modules = {
    RNShare: {
      isBase64File: async () => false,
      open: ({url, urls: [address] = [url]}) =>
        present('shareSheet', {
          accept() {
            shared.push(storage.read(address));
            return {success: true, message: 'OK'};
          },
          cancel: () => ({success: false, message: 'CANCELED'}),
        }),
    },
    RNDocumentPicker: {
      pick: () =>
        present('filePicker', {accept: () => [{uri: 'content://files/1'}], cancel: refusing('OPERATION_CANCELED')}),
      pickDirectory: async () => ({uri: CLOUD, bookmarkStatus: 'success'}),
      // The user picks the file that was last shared, or else a letter.
      keepLocalCopy: async ({files: [{fileName}]}) => [
        {
          status: 'success',
          localUri: leaveCopy(`${storage.cache}/${crypto.randomUUID()}/${fileName}`, shared.at(-1) ?? '%PDF-1.7 %%EOF'),
        },
      ],
    },
    ImagePicker: {
      launchImageLibrary: (options, answer) =>
        void present('photoPicker', {
          accept: () => ({assets: [{uri: leaveCopy(`${storage.temporary}/rn_image_picker_1.jpg`, 'chosen')}]}),
          cancel: () => ({didCancel: true}),
        }).then(answer),
    },
    RNCImageCropPicker: {
      openCropper() {
        const path = leaveCopy(`${storage.temporary}/react-native-image-crop-picker/1.jpg`, 'cropped');
        return present('cropper', {accept: () => ({path}), cancel: refusing('E_PICKER_CANCELLED')});
      },
    },
    RNPermissions: {
      check: async () => 'granted',
      request: () => present('permission', {accept: () => 'granted', cancel: () => 'denied'}),
    },
    PdfPageImage: {
      openPdf: async path => ({pageCount: storage.read(path) && 2}),
      generate: async (path, index) => ({
        uri: leaveCopy(`${storage.temporary}/${crypto.randomUUID()}.jpg`, `page ${index + 1}`),
        width: 353,
        height: 500,
      }),
      closePdf: async () => {},
    },
    HtmlToPdf: {
      /** The PDF is the page's pictures, one after another. */
      async convert({html, baseURL, fileName}) {
        if (system === 'android' && (html.length * 4) / 3 > LONGEST_DATA_URL) throw failure({code: 'PDF_TIMEOUT'});
        const pictures = [...html.matchAll(/<img[^>]* src="([^"]+)"/g)].map(([, source]) => source);
        const readable = pictures.filter(source => source.startsWith(baseURL)).map(storage.read);
        return {filePath: pathOf(leaveCopy(`${storage.temporary}/${fileName}.pdf`, Buffer.concat(readable)))};
      },
    },
  };

  const libraries = {
    'react-native-nitro-image': () => ({
      Images: {
        loadFromFileAsync: async path => imageOf(storage.read(path)),
        createBlankImageAsync: async () => imageOf(),
      },
    }),
  };
  return {shared, modules, libraries};
}
