const {execFileSync} = require('node:child_process');

/** Taps what opens the file chooser, and answers it. */
async function choose(app, id, files) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(id)]);
  await chooser.setFiles(files);
}

const storedPictures = page =>
  page.evaluate(async () =>
    Promise.all(
      (await (await caches.open('pictures')).matchAll()).map(async stored => {
        const blob = await stored.blob();
        const {width, height} = await createImageBitmap(blob);
        return {width, height, text: await blob.text()};
      }),
    ),
  );

/** A picture file of equal bands from top to bottom, each a `[red, green, blue]`. */
async function bandedPicture(page, colours, size = {width: 700, height: 990}) {
  const bytes = await page.evaluate(
    async ({bands, width, height}) => {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d');
      for (const [index, colour] of bands.entries()) {
        pen.fillStyle = `rgb(${colour})`;
        pen.fillRect(0, (index * height) / bands.length, width, height);
      }
      return [...(await (await canvas.convertToBlob()).bytes())];
    },
    {bands: colours, ...size},
  );
  return {name: 'page.png', mimeType: 'image/png', buffer: Buffer.from(bytes)};
}

const noneOrFull = channels => Array.from(channels, channel => Math.round(channel / 255) * 255);

/** The `colour` in the middle of a PDF's page, and how many `millimetres` wide it runs there. */
function printedMiddle(path, number) {
  const row = ['-r', 25.4, '-y', 148, '-W', 210, '-H', 1];
  const pixels = execFileSync('pdftoppm', ['-f', number, '-l', number, ...row, path].map(String)).subarray(-210 * 3);
  const colours = Array.from({length: 210}, (_, x) => noneOrFull(pixels.subarray(x * 3, x * 3 + 3)));
  return {colour: colours[105], millimetres: colours.filter(one => `${one}` === `${colours[105]}`).length};
}

/** The colour that the screen shows in the middle of each element, with every channel rounded to none or full. */
async function coloursShown(elements) {
  const colours = [];
  for (const element of await elements.all()) {
    const shot = [...(await element.screenshot())];
    const middle = await element.evaluate(async (_, bytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
      const pen = new OffscreenCanvas(1, 1).getContext('2d');
      pen.drawImage(image, -image.width / 2, -image.height / 2);
      return [...pen.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    }, shot);
    colours.push(noneOrFull(middle));
  }
  return colours;
}

module.exports = {bandedPicture, choose, coloursShown, printedMiddle, storedPictures};
