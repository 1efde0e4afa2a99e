import {drawingSize, JPEG_QUALITY} from '../Pictures/pageSize';

async function draw(page) {
  const natural = page.getViewport({scale: 1});
  const {width, height} = drawingSize(natural);
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  await page.render({canvas, viewport: page.getViewport({scale: width / natural.width})}).promise;
  // The library leaves out a picture that it cannot decode, which would make a damaged scan a blank page.
  if ([...page.objs].some(([, picture]) => picture === null)) throw new Error('A picture cannot be decoded');
  page.cleanup();
  const jpeg = await new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const pdfReader = {
  async open(file) {
    // Its other build runs only in the very newest browsers.
    const {getDocument, GlobalWorkerOptions, VerbosityLevel, version} = await import('pdfjs-dist/legacy/build/pdf.mjs');
    // webpack.config.js copies these files into the build.
    const served = name => new URL(`pdfjs-${version}/${name}`, document.baseURI).href;
    GlobalWorkerOptions.workerSrc = served('worker.js');
    const task = getDocument({
      data: await file.read(0, file.size),
      cMapUrl: served('cmaps/'),
      iccUrl: served('iccs/'),
      standardFontDataUrl: served('standard_fonts/'),
      wasmUrl: served('wasm/'),
      useSystemFonts: false,
      // Its warnings quote from the file.
      verbosity: VerbosityLevel.ERRORS,
    });
    try {
      const pdf = await task.promise;
      return {pageCount: pdf.numPages, draw: index => pdf.getPage(index + 1).then(draw), close: () => task.destroy()};
    } catch (error) {
      await task.destroy();
      if (error.name === 'PasswordException') return null;
      throw error;
    }
  },
};
