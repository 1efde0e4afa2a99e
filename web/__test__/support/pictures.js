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

/** A picture file in one `[red, green, blue]`. */
async function plainPicture(page, colour) {
  const bytes = await page.evaluate(async fillStyle => {
    const canvas = new OffscreenCanvas(700, 990);
    Object.assign(canvas.getContext('2d'), {fillStyle}).fillRect(0, 0, canvas.width, canvas.height);
    return [...(await (await canvas.convertToBlob()).bytes())];
  }, `rgb(${colour})`);
  return {name: 'page.png', mimeType: 'image/png', buffer: Buffer.from(bytes)};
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
    colours.push(middle.map(channel => Math.round(channel / 255) * 255));
  }
  return colours;
}

module.exports = {choose, coloursShown, plainPicture, storedPictures};
