const WIDTH = 1000;
const HEIGHT = 1414;
const MARGIN = 110;

const TEXTS = {
  en: [
    'Radiology practice',
    'MRI of head and spine',
    'Compared with the images of the year before.',
    'Head: known lesions, unchanged in number and size.',
    'Spine: one new lesion in the thoracic cord.',
    'This page is a sample. It describes no real person.',
  ],
  de: [
    'Praxis für Radiologie',
    'MRT von Kopf und Wirbelsäule',
    'Verglichen mit den Aufnahmen des Vorjahres.',
    'Kopf: bekannte Läsionen, in Zahl und Größe unverändert.',
    'Wirbelsäule: eine neue Läsion im Brustmark.',
    'Diese Seite ist ein Beispiel. Sie beschreibt keine echte Person.',
  ],
};

/** The page of the sample's document, as the bytes of a JPEG. */
export async function drawLetter(language) {
  const [sender, subject, ...lines] = TEXTS[language];
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d');
  pen.fillStyle = '#f7f6f2';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  pen.fillStyle = '#222222';
  pen.fillRect(MARGIN, 190, WIDTH - 2 * MARGIN, 3);
  pen.font = 'bold 44px serif';
  pen.fillText(sender, MARGIN, 165);
  pen.font = 'bold 32px serif';
  pen.fillText(subject, MARGIN, 340);
  pen.font = '28px serif';
  lines.forEach((line, index) => pen.fillText(line, MARGIN, 430 + 64 * index));
  const picture = await canvas.convertToBlob({type: 'image/jpeg'});
  return new Uint8Array(await picture.arrayBuffer());
}
